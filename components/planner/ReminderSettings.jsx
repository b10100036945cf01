import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SettingCard } from '@/components/common/SettingCard';
import { openNotificationSettings } from '@/services/notifications/notifications';
import { allowReminders, useReminderPermission } from '@/services/reminders/reminders';

/** Says whether plan reminders can be shown, and leads to where they can be allowed. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const permission = useReminderPermission() ?? 'undetermined';
  const canAllow = permission === 'undetermined' || (permission === 'denied' && openNotificationSettings !== null);

  async function allow() {
    if (!(await allowReminders()) && permission === 'denied') await openNotificationSettings();
  }

  return (
    <SettingCard
      icon="alarm-outline"
      title={t('planner.reminders.title')}
      text={t(`planner.reminders.state.${permission}`)}
    >
      {canAllow && <Button kind="soft" compact label={t('planner.reminders.allow')} onPress={allow} />}
    </SettingCard>
  );
}
