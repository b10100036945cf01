import { router } from 'expo-router';
import { useEffect } from 'react';
import { onNotificationTap } from '@/services/notifications/notifications';
import { followReminders } from '@/services/reminders/reminders';
import { useSnapshot } from '@/services/widgets/useSnapshot';
import { publishSnapshot } from '@/widgets/homeScreen';

/** Keeps reminders and widgets current and opens tapped notifications. Mount it once the stores have loaded. */
export function PlannerBackground() {
  const snapshot = useSnapshot();
  useEffect(() => {
    publishSnapshot(snapshot).catch((error) => console.warn('The widgets could not be updated', error));
  }, [snapshot]);
  useEffect(followReminders, []);
  useEffect(() => onNotificationTap((url) => router.navigate(url)), []);
  return null;
}
