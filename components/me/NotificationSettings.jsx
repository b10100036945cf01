import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { LectureAlertsCard } from '@/components/news/LectureAlertsCard';
import { ReminderSettings } from '@/components/planner/ReminderSettings';

export function NotificationSettings() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.notifications.title')}>
      <AppText color="muted">{t('me.notifications.text')}</AppText>
      <LectureAlertsCard />
      <ReminderSettings />
    </Screen>
  );
}
