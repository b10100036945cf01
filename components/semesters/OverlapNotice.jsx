import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { semesterOn } from '@/domain/timetable/semester';
import { useToday } from '@/services/campus/now';
import { useSemesters } from '@/services/timetable/timetableStore';

/** Says so when `semester` is running but one that started later has today. */
export function OverlapNotice({ semester, style }) {
  const { t } = useTranslation();
  const today = useToday();
  const followed = semesterOn(useSemesters(), today);
  if (!followed || followed.id === semester.id || !semesterOn([semester], today)) return null;
  return (
    <Banner
      icon="warning"
      title={t('timetable.semester.overlap.title', { name: followed.name })}
      text={t('timetable.semester.overlap.text')}
      onPress={() => router.push('/semesters')}
      style={style}
    />
  );
}
