import { plusMinutes } from '../time/clock.js';

// iOS keeps only 64 pending notifications, so the soonest are scheduled and the rest follow on a later open.
export const MAX_PENDING_REMINDERS = 60;

/**
 * The reminders to hold, soonest first, as `{ item, at }`. One whose time has passed stays until its item ends:
 * Android may deliver late, and opening the app must not cancel a reminder that is still on its way.
 */
export function remindersToHold(items, now) {
  const reminders = items
    .filter((item) => item.reminderMin !== null && !item.done && item.end > now)
    .map((item) => ({ item, at: plusMinutes(item.start, -item.reminderMin) }))
    .sort((a, b) => (a.at < b.at ? -1 : 1));
  return reminders.slice(0, reminders.filter(({ at }) => at <= now).length + MAX_PENDING_REMINDERS);
}
