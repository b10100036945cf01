// Whether an offering fits a semester's timetable. This runs on the device only.
import { periodTimes } from '../timetable/bells.js';
import { sharePeriods } from '../timetable/conflicts.js';
import { entriesOf } from '../timetable/entries.js';
import { hasPeriods, isInTerm, overlapInTime } from './meetings.js';
import { isSameCourse, nameKeyOf } from './sameCourse.js';

const UNKNOWN = { fit: 'unknown' };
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
  const entries = entriesOf(semester);
  const held = new Set(entries.map((entry) => entry.electiveId ?? nameKeyOf(entry)));
  const isTaking = (elective) =>
    (held.has(elective.id) || held.has(nameKeyOf(elective))) && entries.some((entry) => isSameCourse(elective, entry));

  const meetsDuring = (meeting, busy) =>
    (hasPeriods(meeting) ? sharePeriods(meeting, busy.session) : overlapInTime(meeting, busy.times)) &&
    (weekBits(meeting.weeks) & busy.weeks) !== 0;
  const isBusyAt = (meeting) => byWeekday[meeting.weekday].some((busy) => meetsDuring(meeting, busy));

  /** 'fits', 'clashes', or 'unknown' for an offering of another term or with no time. */
  function fitOfOffering(offering) {
    if (!isInTerm(offering, semester.termKey) || offering.meetings.length === 0) return 'unknown';
    return offering.meetings.some(isBusyAt) ? 'clashes' : 'fits';
  }

  function clashesOf(offering) {
    const clashing = offering.meetings.flatMap((meeting) =>
      byWeekday[meeting.weekday].filter((busy) => meetsDuring(meeting, busy)),
    );
    return [...new Set(clashing.map((busy) => busy.session))];
  }

  /**
   * `{ fit, offering }` for the best of an elective's offerings, or of those that `isWanted`. From best to worst the
   * fit is 'taking', 'fits', 'unknown' or 'clashes'; only the second and the last come with an offering.
   */
  function placeOf(elective, isWanted) {
    // A course that is already in the timetable would otherwise clash with itself.
    if (isTaking(elective)) return { fit: 'taking' };
    let best;
    for (const offering of elective.offerings) {
      if (!isInTerm(offering, semester.termKey) || (isWanted && !isWanted(offering))) continue;
      const fit = fitOfOffering(offering);
      if (fit === 'fits') return { fit, offering };
      if (!best || fit === 'unknown') best = fit === 'unknown' ? UNKNOWN : { fit, offering };
    }
    return best ?? UNKNOWN;
  }

  return { termKey: semester.termKey, placeOf, fitOfOffering, clashesOf };
}
