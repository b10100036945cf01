// Whether an offering fits a semester's timetable. This runs on the device only.
import { periodTimes } from '../timetable/bells.js';
import { sharePeriods } from '../timetable/conflicts.js';
import { hasPeriods, isInTerm, overlapInTime } from './meetings.js';
import { compactNameOf } from './text/words.js';

// From best to worst. An elective takes the best fit among its offerings.
const FITS = ['taking', 'fits', 'unknown', 'clashes'];
const EVERY_WEEK = -1;

/** Weeks as bits. A meeting that states no weeks may fall in any of them. */
function weekBits(weeks) {
  let bits = 0;
  for (let i = 0; i < weeks.length; i++) bits |= 1 << weeks[i];
  return bits || EVERY_WEEK;
}

/** Prepares a semester for many checks. Make a new one when the semester changes. */
export function createFitChecker(semester) {
  const byWeekday = Array.from({ length: 8 }, () => []);
  for (const session of semester.sessions) {
    const times = periodTimes(semester.bells, session);
    byWeekday[session.weekday].push({ session, times, weeks: weekBits(session.weeks) });
  }
  const taken = new Set([...semester.sessions, ...semester.unscheduled].map(compactNameOf));

  const meetsDuring = (meeting, busy) =>
    (hasPeriods(meeting) ? sharePeriods(meeting, busy.session) : overlapInTime(meeting, busy.times)) &&
    (weekBits(meeting.weeks) & busy.weeks) !== 0;
  const isBusyAt = (meeting) => byWeekday[meeting.weekday].some((busy) => meetsDuring(meeting, busy));

  /** 'fits', 'clashes', or 'unknown' for an offering of another term or with no time. */
  function fitOfOffering(offering) {
    if (!isInTerm(offering, semester.termKey) || offering.meetings.length === 0) return 'unknown';
    return offering.meetings.some(isBusyAt) ? 'clashes' : 'fits';
  }

  /** Also gives 'taking' for a course already in the timetable, which would otherwise clash with itself. */
  function fitOf(elective, offerings = elective.offerings) {
    if (taken.has(compactNameOf(elective))) return 'taking';
    const fits = offerings.filter((offering) => isInTerm(offering, semester.termKey)).map(fitOfOffering);
    return FITS.find((fit) => fits.includes(fit)) ?? 'unknown';
  }

  function clashesOf(offering) {
    const clashing = offering.meetings.flatMap((meeting) =>
      byWeekday[meeting.weekday].filter((busy) => meetsDuring(meeting, busy)),
    );
    return [...new Set(clashing.map((busy) => busy.session))];
  }

  const known = new WeakMap();
  const rememberedFitOf = (elective) => known.get(elective) ?? known.set(elective, fitOf(elective)).get(elective);

  /** The best fit among the offerings that `isWanted`. Rechecks only where that can change the answer. */
  function fitAmong(elective, isWanted) {
    const fit = rememberedFitOf(elective);
    if (!isWanted || fit === 'taking' || fit === 'clashes' || elective.offerings.length < 2) return fit;
    return fitOf(elective, elective.offerings.filter(isWanted));
  }

  return { termKey: semester.termKey, fitOf: fitAmong, fitOfOffering, clashesOf };
}
