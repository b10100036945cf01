import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/SelectField';
import { REMINDER_MINUTES } from '@/domain/planner/limits';
import { formatDuration } from '@/helpers/format';
import { allowReminders, useReminderPermission } from '@/services/reminders/reminders';

export const useRemindersBlocked = () =>
  useReminderPermission((permission) => permission !== null && permission !== 'granted');

export function reminderLabel(t, minutes) {
  if (minutes === null) return t('planner.reminders.none');
  return minutes ? t('planner.reminders.before', { time: formatDuration(t, minutes) }) : t('planner.reminders.atStart');
}

/** Choosing a reminder is when the permission is first needed, so it is asked for here. */
export function ReminderField({ value, onChange, error }) {
  const { t } = useTranslation();
  const blocked = useRemindersBlocked();
  return (
    <SelectField
      label={t('planner.reminders.label')}
      options={[null, ...REMINDER_MINUTES].map((minutes) => ({ value: minutes, label: reminderLabel(t, minutes) }))}
      value={value}
      error={error}
      hint={value !== null && blocked ? t('planner.reminders.blocked') : undefined}
      onChange={(minutes) => {
        onChange(minutes);
        if (minutes !== null) allowReminders();
      }}
    />
  );
}
