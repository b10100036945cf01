import { runsOf } from '../timetable/numbers.js';
import { numbersIn, plainNotation } from './spelling.js';

const HIGHEST_PERIOD = 30;
const NOT_PERIODS = /\d{1,2}:\d\d(?::\d\d)?(?:-(?=\d))?|\{[^{}]*\}|\d{1,2}(?:-\d{1,2})? ?周/g;
const DOUBLE_PERIODS = /(\d{1,2})(?:[-,](\d{1,2}))? ?大节/g;

/** The periods that text such as `3-4`, `第3,4,5节`, `第九十节` or `0102` names, ascending. Empty if unreadable. */
export function parsePeriods(text) {
  if (!text) return [];
  const plain = plainNotation(text).replace(NOT_PERIODS, ' ');
  // A 大节 is two periods, unless the label goes on to list them.
  const listed = plain.replace(DOUBLE_PERIODS, ' ');
  const spans = (/\d/.test(listed) ? listed : plain.replace(DOUBLE_PERIODS, doubled))
    .replace(/(\d{1,2})节连续(\d{1,2})节/, (_, first, count) => `${first}-${+first + +count - 1}`)
    .replace(/\b(?:[01]\d){2,16}\b/g, (packed) => packed.match(/../g).join())
    .match(/\d+(?:-\d+)*/g);
  return numbersIn(
    (spans ?? []).map((span) => ({ text: span })),
    HIGHEST_PERIOD,
  );
}

const doubled = (_, first, last = first) => `${first * 2 - 1}-${last * 2}`;

/** Each unbroken run of periods as a session's `{ startPeriod, endPeriod }`. */
export const periodRuns = (periods) => runsOf(periods).map(([startPeriod, endPeriod]) => ({ startPeriod, endPeriod }));
