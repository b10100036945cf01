import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { formatList } from './labels';

const NAMES_SHOWN = 2;

/** A quiet line that leads to the student's own courses, while any of them lacks their review. */
export function TakenPrompt({ courses, style }) {
  const { t } = useTranslation();
  const names = courses.map(({ elective }) => elective.name);
  if (names.length === 0) return null;
  const shown = formatList(t, names.slice(0, NAMES_SHOWN));
  return (
    <Banner
      tone="neutral"
      icon="create-outline"
      title={t('electives.taken.title')}
      text={
        names.length > NAMES_SHOWN
          ? t('electives.taken.andMore', { names: shown, count: names.length - NAMES_SHOWN })
          : shown
      }
      style={style}
      onPress={() => router.push('/taken')}
    />
  );
}
