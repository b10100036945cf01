// The only bridge between instants (epoch milliseconds) and the campus's wall clock.
import { minutesBetween } from './clock.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const TWO = '2-digit';
const FIELDS = { year: 'numeric', month: TWO, day: TWO, hour: TWO, minute: TWO, hourCycle: 'h23' };
const formats = new Map();

/** What the campus's clocks show at an instant. */
export function campusMoment(instant, timeZone) {
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone }));
  const [month, day, year, hour, minute] = formats.get(timeZone).format(instant).match(/\d+/g);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** When the campus's clocks show a moment. A repeated time takes its first showing; a skipped one moves forward. */
export function instantOf(moment, timeZone) {
  const asUtc = Date.parse(`${moment}:00Z`);
  const [before, after] = [asUtc - DAY_MS, asUtc + DAY_MS].map(
    (probe) => probe + minutesBetween(campusMoment(probe, timeZone), moment) * MINUTE_MS,
  );
  return [before, after].find((instant) => campusMoment(instant, timeZone) === moment) ?? before;
}
