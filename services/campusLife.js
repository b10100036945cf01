import { onBackOnline } from '@/services/backend/connection';
import { checkForLectures } from '@/services/push/lectureAlerts';
import { followSharing, syncSharing } from '@/services/sharing/syncSharing';
import { syncShifts } from '@/services/shifts/syncShifts';

function catchUp() {
  syncShifts();
  syncSharing();
  checkForLectures();
}

/** Brings make-up days, shared timetables and lecture alerts up to date, now and at each return. Gives a stop function. */
export function followCampusLife() {
  const stops = [onBackOnline(catchUp), followSharing()];
  catchUp();
  return () => stops.forEach((stop) => stop());
}
