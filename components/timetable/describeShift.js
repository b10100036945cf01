import { plusDays } from '@/domain/time/dates';
import { formatDay } from '@/helpers/format';

/** What a shift does, in a sentence. Days off with a `lastDate` are a holiday. */
export function describeShift(t, { fromDate, toDate, lastDate }) {
  const from = formatDay(t, fromDate);
  if (toDate) return t('timetable.shift.moved', { from, to: formatDay(t, toDate) });
  if (lastDate) return t('timetable.shift.holiday', { from, to: formatDay(t, lastDate) });
  return t('timetable.shift.off', { from });
}

/** Joins days off that follow one another into one, with a `lastDate`. The shifts are in the order of their dates. */
export function joinDaysOff(shifts) {
  const joined = [];
  for (const { fromDate, toDate } of shifts) {
    const open = joined.findLast((shift) => !shift.toDate);
    if (!toDate && open && plusDays(open.lastDate ?? open.fromDate, 1) === fromDate) open.lastDate = fromDate;
    else joined.push({ fromDate, toDate });
  }
  return joined;
}
