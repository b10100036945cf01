// Dates, durations, weeks and periods in words. Each takes i18next's `t`.
import { timePart } from '@/domain/time/clock';
import { weekdayOf } from '@/domain/time/dates';
import { formatRun, summariseWeeks } from '@/domain/timetable/numbers';
import { lastDayOf } from '@/domain/timetable/semester';

export const weekdayName = (t, weekday) => t(`common.weekday.${weekday}`);

export const shortWeekday = (t, weekday) => t(`common.weekdayShort.${weekday}`);

export const dayOfMonth = (date) => +date.slice(8, 10);

export const monthName = (t, date) => t(`common.month.${+date.slice(5, 7)}`);

const dateParts = (t, date) => ({
  year: date.slice(0, 4),
  month: monthName(t, date),
  day: dayOfMonth(date),
  weekday: shortWeekday(t, weekdayOf(date)),
});

/** "Jan 2027" */
export const formatMonth = (t, date) => t('common.format.month', dateParts(t, date));

/** "Wed 6 Jan" */
export const formatDay = (t, date) => t('common.format.day', dateParts(t, date));

/** "6 Jan 2027" */
export const formatDate = (t, date) => t('common.format.date', dateParts(t, date));

/** "7 Sep 2026 – 24 Jan 2027" */
export const formatSemesterDates = (t, semester) =>
  `${formatDate(t, semester.startMonday)} – ${formatDate(t, lastDayOf(semester))}`;

/** "Wed 6 Jan, 14:30" */
export const formatMoment = (t, moment) =>
  t('common.format.moment', { day: formatDay(t, moment), time: timePart(moment) });

/** "1 h 20 min" */
export function formatDuration(t, total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hours) return t('common.format.minutes', { minutes });
  return t(minutes ? 'common.format.hoursMinutes' : 'common.format.hours', { hours, minutes });
}

/** "Weeks 1-8,10", "Odd weeks 1-15" */
export function formatWeeks(t, weeks) {
  if (weeks.length === 0) return t('common.format.noWeeks');
  const { text, parity } = summariseWeeks(weeks);
  return t(`common.format.${parity ?? (weeks.length === 1 ? 'week' : 'weeks')}`, { weeks: text });
}

/** "Periods 3-4" */
export const formatPeriods = (t, { startPeriod, endPeriod }) =>
  t(startPeriod === endPeriod ? 'common.format.period' : 'common.format.periods', {
    periods: formatRun(startPeriod, endPeriod),
  });

/** "Tue · Periods 3-4" */
export const formatSlot = (t, session) => joinFacts(shortWeekday(t, session.weekday), formatPeriods(t, session));

/** "2025-2026 term 1" for `2025-2026-1` */
/** `form` is 'termInColumn' where the name may take two lines. */
export const formatTerm = (t, key, form = 'term') =>
  t(`common.format.${form}`, { years: key.slice(0, 9), term: key.slice(10) });

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** Choices for a ChipGroup, named by the strings under `prefix`. */
export const optionsOf = (t, prefix, values) => values.map((value) => ({ value, label: t(`${prefix}.${value}`) }));

/** Translates one of `validate`'s problems. */
export const formatProblem = (t, { sentence, limit }) =>
  t(sentence, { ns: 'rules', keySeparator: false, nsSeparator: false, limit });
