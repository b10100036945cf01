// Some registrars write a digit for each period: `34`, `第34节`, or `一12 三567`.
import { MAX_PERIODS } from '../timetable/limits.js';
import { range } from '../timetable/numbers.js';

const ONLY_PERIODS = /^(?:第?\d{1,12}节?|(?:(?:星期|周)?[一二三四五六日] ?第?\d{1,12}节?[ ,;，；、]?){1,14})$/;

// `91011` is periods 9 to 11.
const RUNS = new Map(
  range(1, MAX_PERIODS).flatMap((first) =>
    range(first + 1, MAX_PERIODS).map((last) => [range(first, last).join(''), `${first}-${last}`]),
  ),
);

/** True of a cell that can be read in no other way. `12` alone could be the twelfth period. */
export const provesDigitPeriods = (cell = '') =>
  ONLY_PERIODS.test(cell) && cell.match(/\d+/g).some((digits) => digits !== '12' && RUNS.has(digits));

export const digitsAsRanges = (cell) =>
  ONLY_PERIODS.test(cell) ? cell.replace(/\d+/g, (digits) => RUNS.get(digits) ?? digits) : cell;
