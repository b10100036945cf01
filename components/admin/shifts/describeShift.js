import { formatDay } from '@/helpers/format';

/** What a shift does, in a sentence. */
export const describeShift = (t, { fromDate, toDate }) =>
  toDate
    ? t('admin.shifts.moves', { from: formatDay(t, fromDate), to: formatDay(t, toDate) })
    : t('admin.shifts.cancels', { from: formatDay(t, fromDate) });
