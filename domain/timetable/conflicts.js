export const sharePeriods = (a, b) => a.startPeriod <= b.endPeriod && b.startPeriod <= a.endPeriod;

/** Two sessions conflict only where weekday, periods and weeks all intersect. */
export const conflict = (a, b) =>
  a.weekday === b.weekday && sharePeriods(a, b) && a.weeks.some((week) => b.weeks.includes(week));

/** The names of the other sessions that a session conflicts with. */
export const conflictsWith = (session, sessions) => [
  ...new Set(sessions.filter((other) => other.id !== session.id && conflict(session, other)).map(({ name }) => name)),
];
