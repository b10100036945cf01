import { datePart, momentOf } from '../time/clock.js';
import { plusDays } from '../time/dates.js';
import { classesOn } from './classesOn.js';

const DAYS_AHEAD = 14;

/** The class that is under way at `now`, else the first to start within two weeks. */
export function nextClass(calendar, now) {
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const date = plusDays(datePart(now), ahead);
    const found = classesOn(calendar, date).find(({ end }) => momentOf(date, end) > now);
    if (found) return found;
  }
  return null;
}
