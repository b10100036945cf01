import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/common/DateField';
import { mondayOf } from '@/domain/time/dates';
import { weekIndex } from '@/domain/timetable/semester';
import { useToday } from '@/services/campus/now';

/** Any day of the first week gives its Monday. The hint names today's week, which is how students check the date. */
export function FirstMondayField({ value, onChange, weekCount, error }) {
  const { t } = useTranslation();
  const today = useToday();
  const week = value && weekIndex({ startMonday: value }, today);
  const standing = week < 1 ? 'ahead' : week > weekCount ? 'over' : 'running';
  return (
    <DateField
      label={t('timetable.semester.firstMonday')}
      hint={t(`timetable.semester.standing.${value ? standing : 'unknown'}`, { week })}
      error={error}
      value={value}
      onChange={(date) => onChange(mondayOf(date))}
    />
  );
}
