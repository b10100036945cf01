// Keeps the device's pending notifications equal to what the plan asks for, so reminders follow every edit.
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { create } from 'zustand';
import { remindersToHold } from '@/domain/planner/reminders';
import { instantOf } from '@/domain/time/campusTime';
import { datePart, timePart } from '@/domain/time/clock';
import { formatMoment } from '@/helpers/format';
import { getCampus } from '@/services/campus/campusStore';
import { getNow } from '@/services/campus/now';
import { i18next } from '@/services/language';
import {
  askNotificationPermission,
  notificationPermission,
  replacePending,
} from '@/services/notifications/notifications';
import { usePlan } from '@/services/planner/planStore';

/** The notification permission, or null until it has been read. */
export const useReminderPermission = create(() => null);

const channel = () => ({ id: 'reminders', name: i18next.t('planner.reminders.title') });

const messageFor = ({ item, at }) => ({
  id: item.id,
  title: item.title,
  body: `${formatMoment(i18next.t, item.start)}–${timePart(item.end)}`,
  url: `/planner?date=${datePart(item.start)}`,
  at: instantOf(at, getCampus().timeZone),
});

async function schedule() {
  await usePlan.ready;
  useReminderPermission.setState(await notificationPermission(), true);
  await replacePending(channel(), remindersToHold(usePlan.getState().items, getNow()).map(messageFor));
}

// An older run could otherwise bring back a reminder that a newer one cancelled.
const inTurn = pLimit(1);

const syncReminders = () => inTurn(schedule).catch(() => toast.error(i18next.t('planner.reminders.failed')));

/** Asks for the permission if the system still allows asking. */
export async function allowReminders() {
  await askNotificationPermission(channel());
  await syncReminders();
}

/** Follows the plan and the language, and tops up on each return to the app. Gives a function to stop. */
export function followReminders() {
  syncReminders();
  const leavePlan = usePlan.subscribe(syncReminders);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && syncReminders());
  i18next.on('languageChanged', syncReminders);
  return () => {
    leavePlan();
    foreground.remove();
    i18next.off('languageChanged', syncReminders);
  };
}
