import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { formatSome } from './labels';

/** A quiet line that leads to the student's own courses, while any of them lacks their review. */
export function TakenPrompt({ courses, style }) {
  const { t } = useTranslation();
  const names = courses.map(({ elective }) => elective.name);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="create-outline"
      title={t('electives.taken.title')}
      text={formatSome(t, names, 'courses')}
      style={style}
      onPress={() => router.push('/taken')}
    />
  );
}
