import { parseTermKey } from '../../domain/notation/term.js';
import { isCalendarDate, mondayOf, plusDays, twoDigits, weekdayOf } from '../../domain/time/dates.js';
import { MAX_WEEKS } from '../../domain/timetable/limits.js';
import { findAll, hasTag, selectedOption } from '../html/query.js';
import { squeeze, textOf } from '../html/text.js';

const TERM_NAME = /20\d\d ?[-－—~] ?20\d\d ?学年度? ?第? ?[一二三1-3上下春夏秋]季? ?学期/;
const LONGEST_TERM_NAME = 40;

/** `{ key, name }` for a term's name or code, or null. */
export function termOf(text) {
  const name = squeeze(String(text ?? ''));
  const key = name.length <= LONGEST_TERM_NAME && parseTermKey(name);
  return key ? { key, name } : null;
}

export const termOfYear = (years, number) => termOf(`${years}学年第${number}学期`);

export const termNamedIn = (text) => termOf(TERM_NAME.exec(text)?.[0]);

/** The term that a page names in its text, else the one chosen in a selector. */
export function termOfPage(page) {
  const named = TERM_NAME.test(page.text) && termNamedIn(textOf(page.root));
  if (named) return named;
  const chosen = findAll(page.root, hasTag('select')).map((select) => termOf(textOf(selectedOption(select))));
  return chosen.find(Boolean) ?? null;
}

/** The term's first Monday, from any date whose teaching week is known. */
export function firstMondayFrom(dateText, week) {
  const [, year, month, day] = /(20\d\d)\D(\d{1,2})\D(\d{1,2})/.exec(dateText) ?? [];
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const number = Number(week);
  if (!isCalendarDate(date) || !Number.isInteger(number) || number < 1 || number > MAX_WEEKS) return null;
  return plusDays(mondayOf(date), (1 - number) * 7);
}

/** The same from a week's first day, which at some universities is the Sunday before. */
export function firstMondayFromStart(dateText, week) {
  const date = /20\d\d-\d\d-\d\d/.exec(dateText)?.[0];
  const isSunday = isCalendarDate(date) && weekdayOf(date) === 7;
  return firstMondayFrom(isSunday ? plusDays(date, 1) : dateText, week);
}
