import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PillStrip } from '@/components/common/PillStrip';
import { mondayOf, plusDays, weekdayOf } from '@/domain/time/dates';
import { range } from '@/domain/timetable/numbers';
import { dayOfMonth, formatDay, shortWeekday } from '@/helpers/format';
import { useToday } from '@/services/campus/now';
import { chooseDay, useChosenDay } from '@/services/planner/chosenDay';

const pillsAround = (t, monday, today) =>
  range(-7, 13)
    .map((days) => plusDays(monday, days))
    .map((day) => ({
      value: day,
      text: dayOfMonth(day),
      caption: shortWeekday(t, weekdayOf(day)),
      label: formatDay(t, day),
      current: day === today,
    }));

/** The chosen day's week, and the one on either side of it. */
export function DayStrip() {
  const { t } = useTranslation();
  const today = useToday();
  const date = useChosenDay();
  const monday = mondayOf(date);
  const pills = useMemo(() => pillsAround(t, monday, today), [t, monday, today]);
  return <PillStrip label={t('planner.days')} pills={pills} value={date} onChange={chooseDay} />;
}
