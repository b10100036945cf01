// Calendar dates are `YYYY-MM-DD` strings, which sort and compare as text.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const twoDigits = (number) => String(number).padStart(2, '0');

/** A device-zone Date on that calendar day. Noon, because some zones skip midnight when the clocks change. */
const atNoon = (date) => new Date(+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10), 12);

const calendarDateOf = (local) =>
  `${local.getFullYear()}-${twoDigits(local.getMonth() + 1)}-${twoDigits(local.getDate())}`;

export const isCalendarDate = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && calendarDateOf(atNoon(text)) === text;

export const plusDays = (date, days) => calendarDateOf(addDays(atNoon(date), days));

export const daysBetween = (from, to) => differenceInCalendarDays(atNoon(to), atNoon(from));

/** Monday is 1, Sunday is 7. */
export const weekdayOf = (date) => getISODay(atNoon(date));

export const mondayOf = (date) => plusDays(date, 1 - weekdayOf(date));
