import { backend } from '@/services/backend/client';
import { useShifts } from '@/services/timetable/shiftStore';

let latestSync = 0;

async function liveShifts() {
  const byId = new Map();
  let cursor;
  do {
    const page = await backend.get('/shifts', { limit: 100, cursor }, { anonymous: true });
    for (const { id, fromDate, toDate, note } of page.items) byId.set(id, { id, fromDate, toDate, note });
    cursor = page.nextCursor;
  } while (cursor);
  return [...byId.values()];
}

/**
 * Makes the device's make-up days the backend's, or leaves them as they are if it cannot be reached.
 * A year has a dozen or so. Taking them all, unlike taking changes, is also right after the backend is restored.
 */
export async function syncShifts() {
  const sync = ++latestSync;
  const [shifts] = await Promise.all([liveShifts().catch(() => null), useShifts.ready]);
  if (!shifts || sync !== latestSync) return;
  // Widgets and reminders are rebuilt on every change, so an unchanged list is not one.
  if (JSON.stringify(shifts) !== JSON.stringify(useShifts.getState().shifts)) useShifts.setState({ shifts });
}
