import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PillStrip } from '@/components/common/PillStrip';
import { range } from '@/domain/timetable/numbers';
import { weekIndex } from '@/domain/timetable/semester';
import { formatWeeks } from '@/helpers/format';
import { useToday } from '@/services/campus/now';

export function WeekSwitcher({ semester, week, onChange }) {
  const { t } = useTranslation();
  const thisWeek = weekIndex(semester, useToday());
  const pills = useMemo(
    () =>
      range(1, semester.weekCount).map((value) => ({
        value,
        text: value,
        caption: t(value === thisWeek ? 'timetable.nowCaption' : 'timetable.weekCaption'),
        label: formatWeeks(t, [value]),
        current: value === thisWeek,
      })),
    [semester.weekCount, thisWeek, t],
  );
  return <PillStrip label={t('timetable.weeks')} pills={pills} value={week} onChange={onChange} />;
}
