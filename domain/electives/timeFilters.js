// The filters that read a course's offerings: weekday, time of day, and fitting the timetable.
import { listOf } from './filters.js';
import { isInTerm, timeOfDayOf } from './meetings.js';
import { taughtBy } from './namedTeachers.js';

const [UNJUDGED, DROPPED, KNOWN, UNKNOWN] = [0, 1, 2, 3];
const VERDICTS = { taking: KNOWN, fits: KNOWN, unknown: UNKNOWN, clashes: DROPPED };

/** Tests whether an offering meets on a chosen weekday at a chosen time of day; undefined if neither is chosen. */
export function offeringTest(query, bells, termKey) {
  const [weekdays, times] = [listOf(query.weekday), listOf(query.timeOfDay)];
  if (weekdays.length + times.length === 0) return undefined;
  const isChosen = (meeting) =>
    (weekdays.length === 0 || weekdays.includes(meeting.weekday)) &&
    (times.length === 0 || times.includes(timeOfDayOf(meeting, bells)));
  return (offering) => (!termKey || isInTerm(offering, termKey)) && offering.meetings.some(isChosen);
}

/** The verdicts reached so far under these choices. Offerings are slow to judge, and typing leaves the choices alone. */
function verdictsFor(index, { weekday, timeOfDay, fits }, checker) {
  const choices = JSON.stringify([weekday, timeOfDay, fits]);
  if (index.judged?.choices !== choices || index.judged.checker !== checker)
    index.judged = { choices, checker, verdicts: new Uint8Array(index.listed.length) };
  return index.judged.verdicts;
}

/** The positions that pass, as those whose time is `known` and, under `fits`, those whose time is `unknown`. */
export function splitByTime(index, query, positions, checker, teachersAt) {
  const isWanted = offeringTest(query, index.bells, checker?.termKey);
  const mustFit = query.fits && checker;
  if (!isWanted && !mustFit) return { known: positions, unknown: [] };

  function judge(position) {
    const { elective } = index.listed[position];
    const isAskedFor = taughtBy(teachersAt?.(position), isWanted);
    if (isWanted && !elective.offerings.some(isAskedFor)) return DROPPED;
    return mustFit ? VERDICTS[checker.placeOf(elective, isAskedFor).fit] : KNOWN;
  }
  // Verdicts on one teacher's classes hold for this text alone.
  const verdicts = teachersAt ? new Uint8Array(index.listed.length) : verdictsFor(index, query, checker);
  const [known, unknown] = [[], []];
  for (let i = 0, count = positions.length; i < count; i++) {
    const position = positions[i];
    if (verdicts[position] === UNJUDGED) verdicts[position] = judge(position);
    if (verdicts[position] === KNOWN) known.push(position);
    else if (verdicts[position] === UNKNOWN) unknown.push(position);
  }
  return { known, unknown };
}
