import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { importLink } from '@/components/timetable/links';
import { lastDayOf } from '@/domain/timetable/semester';
import { formatDate } from '@/helpers/format';

function reasonFor(t, semester, date) {
  const { name, startMonday, sessions } = semester;
  if (date > lastDayOf(semester)) {
    const action = { label: t('timetable.semester.add'), onPress: () => router.push('/semester') };
    return { text: t('timetable.today.ended', { name, date: formatDate(t, lastDayOf(semester)) }), action };
  }
  const isBlank = sessions.length === 0;
  const action = isBlank && { label: t('timetable.import'), onPress: () => router.push(importLink(semester.id)) };
  if (date < startMonday)
    return { text: t('timetable.today.notStarted', { name, date: formatDate(t, startMonday) }), action };
  return { text: isBlank && t('timetable.today.blank'), action };
}

export function NoClasses({ semester, date }) {
  const { t } = useTranslation();
  return <EmptyState icon="cafe-outline" title={t('timetable.today.none')} {...reasonFor(t, semester, date)} />;
}
