// Calendar dates within a text, as registrars write them.
import { halfWidth } from '../notation/spelling.js';
import { daysBetween, isCalendarDate, plusDays, twoDigits } from '../time/dates.js';

export const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const MONTH = `\\b(?:${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?(?![a-z])`;
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const FORMS = [
  '(?:20\\d\\d年)?\\d\\d?月\\d\\d?[日号]',
  '20\\d\\d(?:-\\d\\d?-|/\\d\\d?/|\\.\\d\\d?\\.)\\d\\d?',
  '\\d\\d?[-/.]\\d\\d?[-/.]20\\d\\d',
  // Among Chinese words, `3/4` is periods.
  '(?<![\\u4e00-\\u9fa5] ?)\\d\\d?/\\d\\d?(?:/\\d\\d)?(?![/节周])',
  `${MONTH}\\.? ?${DAY}(?:,? 20\\d\\d)?`,
  `${DAY}[ -]${MONTH}(?! \\d\\d?\\b(?!:))(?:[ -]20\\d\\d|-\\d\\d)?`,
];
const DATE = `(?<![\\w:/.])(?:${FORMS.join('|')})(?![\\d:])`;
const SPAN = new RegExp(`(${DATE})(?: ?(?:[-–—~～至到]{1,2}|to) ?(${DATE}|\\d\\d?(?![\\w:.节周-])[日号]?))?`, 'gi');
// Any leap year lets a span without one be measured.
const NO_YEAR = 2000;
const SPREADSHEET_EPOCH = '1899-12-30';

/** True of `25/12/2026`, which shows that its file puts the day before the month. */
export const provesDayFirst = (cell) => /(?<![\d:/.])(1[3-9]|[23]\d)[-/.](0?[1-9]|1[0-2])([-/.]20|\/)\d\d/.test(cell);

function partsOf(text, isDayFirst) {
  const numbers = text.match(/\d+/g).map(Number);
  const named = MONTHS.indexOf(/[a-z]{3}/i.exec(text)?.[0].toLowerCase()) + 1;
  if (named) return [numbers[1], named, numbers[0]];
  if (numbers[0] > NO_YEAR) return numbers;
  const [a, b, year] = numbers;
  if (b === undefined) return [undefined, undefined, a];
  return !text.includes('月') && (isDayFirst || a > 12 || text.includes('.')) ? [year, b, a] : [year, a, b];
}

function spanOf([, from, to = from], isDayFirst) {
  const [firstYear, firstMonth, firstDay] = partsOf(from, isDayFirst);
  const [lastYear, lastMonth = firstMonth, lastDay] = partsOf(to, isDayFirst);
  const turn = Number(lastMonth < firstMonth);
  const year = firstYear ?? (lastYear ? lastYear - turn : NO_YEAR);
  const write = (inYear, month, day) => `20${twoDigits(inYear % 100)}-${twoDigits(month)}-${twoDigits(day)}`;
  const [first, last] = [write(year, firstMonth, firstDay), write(lastYear ?? year + turn, lastMonth, lastDay)];
  const isSound = isCalendarDate(first) && isCalendarDate(last) && first <= last;
  return isSound ? { first, last, days: daysBetween(first, last) + 1, hasYear: year !== NO_YEAR } : null;
}

/** Each date or range of dates as `{ first, last, days, hasYear }`, or null where it is none of the calendar's. */
export const spansIn = (text, isDayFirst) => [...text.matchAll(SPAN)].map((match) => spanOf(match, isDayFirst));

export const withoutDates = (text) => text.replace(SPAN, ' ');

/** Only the dates of a cell, which may go on to a time of day or be written `20261214` or as a spreadsheet's `46370`. */
export const datesOfCell = (cell) =>
  halfWidth(cell)
    .replace(/^[45]\d{4}(?=$|\.\d+$)/, (serial) => plusDays(SPREADSHEET_EPOCH, +serial))
    .replace(/^(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3')
    .match(SPAN)
    ?.join(', ') ?? '';
