// A meeting has a weekday, weeks (none where the catalogue states none) and either periods or clock times.
import { periodTimes } from '../timetable/bells.js';
import { range } from '../timetable/numbers.js';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'];

const NOON = '12:00';
const DUSK = '17:30';

export const hasPeriods = (meeting) => meeting.startPeriod != null;

/** Judged by when the meeting starts. A period past the end of the bell table is a late one. */
export function timeOfDayOf(meeting, bells) {
  const start = hasPeriods(meeting) ? (bells[meeting.startPeriod - 1]?.start ?? DUSK) : meeting.start;
  if (start < NOON) return 'morning';
  return start < DUSK ? 'afternoon' : 'evening';
}

export const overlapInTime = (a, b) => a.start < b.end && b.start < a.end;

/** The periods that a meeting takes, or null where its clock times touch none. */
export function periodsOf(meeting, bells) {
  if (hasPeriods(meeting)) return { startPeriod: meeting.startPeriod, endPeriod: meeting.endPeriod };
  const touched = range(1, bells.length).filter((period) =>
    overlapInTime(meeting, periodTimes(bells, { startPeriod: period, endPeriod: period })),
  );
  return touched.length > 0 ? { startPeriod: touched[0], endPeriod: touched.at(-1) } : null;
}

/** An offering with no term stands for every term. */
export const isInTerm = (offering, termKey) => !offering.term || offering.term === termKey;
