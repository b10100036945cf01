import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SettingCard } from '@/components/common/SettingCard';
import { mayComeLate, openNotificationSettings } from '@/services/notifications/notifications';
import { allowReminders, useReminderPermission } from '@/services/reminders/reminders';

/** Says whether plan reminders can be shown, and leads to where they can be allowed. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const permission = useReminderPermission() ?? 'undetermined';
  const isInexact = permission === 'granted' && mayComeLate();
  return (
    <SettingCard
      icon="alarm-outline"
      title={t('planner.reminders.title')}
      text={t(`planner.reminders.state.${permission}`)}
    >
      {isInexact && <AppText variant="caption">{t('planner.reminders.inexact')}</AppText>}
      {permission === 'undetermined' && (
        <Button kind="soft" compact label={t('planner.reminders.allow')} onPress={allowReminders} />
      )}
      {(isInexact || permission === 'denied') && openNotificationSettings && (
        <Button kind="soft" compact label={t('planner.reminders.settings')} onPress={openNotificationSettings} />
      )}
    </SettingCard>
  );
}
