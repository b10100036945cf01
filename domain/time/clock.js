// A clock time is `HH:mm`. A moment is `YYYY-MM-DDTHH:mm` on the campus's wall clock. Both sort as text.
import { daysBetween, plusDays, twoDigits } from './dates.js';

export const MINUTES_PER_DAY = 24 * 60;

export const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const minutesOf = (time) => time.slice(0, 2) * 60 + +time.slice(3, 5);

export const clockTimeOf = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const momentOf = (date, time) => `${date}T${time}`;

export const datePart = (moment) => moment.slice(0, 10);

export const timePart = (moment) => moment.slice(11, 16);

export const minutesBetween = (from, to) =>
  daysBetween(from, to) * MINUTES_PER_DAY + minutesOf(timePart(to)) - minutesOf(timePart(from));

export function plusMinutes(moment, minutes) {
  const total = minutesOf(timePart(moment)) + minutes;
  const days = Math.floor(total / MINUTES_PER_DAY);
  return momentOf(plusDays(moment, days), clockTimeOf(total - days * MINUTES_PER_DAY));
}
