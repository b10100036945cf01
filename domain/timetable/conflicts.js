export const sharePeriods = (a, b) => a.startPeriod <= b.endPeriod && b.startPeriod <= a.endPeriod;

/** Two sessions conflict only where weekday, periods and weeks all intersect. */
export const conflict = (a, b) =>
  a.weekday === b.weekday && sharePeriods(a, b) && a.weeks.some((week) => b.weeks.includes(week));

export const conflictsWith = (session, sessions) =>
  sessions.filter((other) => other !== session && conflict(session, other));
