import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { campusMoment } from '@/domain/time/campusTime';
import { datePart } from '@/domain/time/clock';
import { getCampus, useCampusStore } from './campusStore';

const MINUTE_MS = 60_000;
let latest = {};

/** The campus's wall clock, as `YYYY-MM-DDTHH:mm`. */
export function getNow() {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  const { timeZone } = getCampus();
  if (latest.minute !== minute || latest.timeZone !== timeZone) {
    latest = { minute, timeZone, moment: campusMoment(minute * MINUTE_MS, timeZone) };
  }
  return latest.moment;
}

export const getToday = () => datePart(getNow());

/** A server's timestamp on the campus's wall clock. */
export const momentAt = (timestamp) => campusMoment(Date.parse(timestamp), getCampus().timeZone);

function onEachMinute(notify) {
  let timer;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    notify();
  };
  tick();
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener('change', tick);
  const leaveCampus = useCampusStore.subscribe(notify);
  return () => {
    clearTimeout(timer);
    foreground.remove();
    leaveCampus();
  };
}

export const useNow = () => useSyncExternalStore(onEachMinute, getNow);

export const useToday = () => useSyncExternalStore(onEachMinute, getToday);
