import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { lastDayOf } from '@/domain/timetable/semester';
import { useSubscriptions } from '@/services/sharing/subscriptions';

/** Says that an overlay on the week of `monday` no longer follows its owner. */
export function EndedNotice({ monday, style }) {
  const { t } = useTranslation();
  const names = useSubscriptions()
    .filter(({ ended, semester }) => ended && semester.startMonday <= monday && monday <= lastDayOf(semester))
    .map(({ semester }) => semester.name);
  if (names.length === 0) return null;
  return (
    <Banner
      icon="unlink-outline"
      title={t('sharing.ended')}
      text={t('sharing.lastCopy', { name: names.join(', ') })}
      onPress={() => router.push('/subscribe')}
      style={style}
    />
  );
}
