import { useTranslation } from 'react-i18next';
import { PillStrip } from '@/components/common/PillStrip';
import { mondayOf, plusDays, weekdayOf } from '@/domain/time/dates';
import { range } from '@/domain/timetable/numbers';
import { dayOfMonth, formatDay, shortWeekday } from '@/helpers/format';

/** The days from the week before `date` to the second week after it. */
export function DayStrip({ date, today, onChange }) {
  const { t } = useTranslation();
  const monday = mondayOf(date);
  const pills = range(-7, 20)
    .map((days) => plusDays(monday, days))
    .map((day) => ({
      value: day,
      text: dayOfMonth(day),
      caption: shortWeekday(t, weekdayOf(day)),
      label: formatDay(t, day),
      current: day === today,
    }));
  return <PillStrip label={t('planner.days')} pills={pills} value={date} onChange={onChange} />;
}
