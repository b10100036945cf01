// Each takes i18next's `t`.
import { formatWhen } from '@/components/electives/labels';
import { range } from '@/domain/timetable/numbers';
import { formatDate, formatTerm, formatWeeks, joinFacts } from '@/helpers/format';
import { getToday, momentAt } from '@/services/campus/now';

/** The campus date of a server's timestamp. */
export const formatInstant = (t, instant) => formatDate(t, momentAt(instant));

export const termName = (t, term) => (term ? formatTerm(t, term) : t('admin.everyTerm'));

/** The terms around today, latest first, with `current` among them. */
export function termOptions(t, current) {
  const year = Number(getToday().slice(0, 4));
  const terms = range(year - 2, year).flatMap((start) => range(1, 3).map((term) => `${start}-${start + 1}-${term}`));
  const choices = [...new Set([...terms, current].filter(Boolean))].sort().reverse();
  return [...choices, null].map((value) => ({ value, label: termName(t, value) }));
}

export const fieldName = (t, { field, term }) =>
  field === 'offerings' ? t('admin.offeringsOf', { term: termName(t, term) }) : t(`admin.fields.${field}`);

export const describeMeetings = (t, meetings) =>
  meetings
    .map((meeting) => joinFacts(formatWhen(t, { meetings: [meeting] }), formatWeeks(t, meeting.weeks)))
    .join('; ');
