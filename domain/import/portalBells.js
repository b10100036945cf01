import { clockTimeOf, MINUTES_PER_DAY, minutesOf } from '../time/clock.js';

const BREAK_MINUTES = 10;

/**
 * The portal's bells, with null for periods that it says nothing of. Portals often stop at period 10, so the campus's
 * later periods are moved on where they would run into the portal's.
 */
export function portalBells(stated, campusBells) {
  const bells = [...stated];
  for (const { start, end } of campusBells.slice(stated.length)) {
    const last = bells.at(-1);
    if (!last || !bells.some((bell) => bell && bell.start < end && start < bell.end)) break;
    const from = minutesOf(last.end) + BREAK_MINUTES;
    const to = from + minutesOf(end) - minutesOf(start);
    if (to >= MINUTES_PER_DAY) break;
    bells.push({ start: clockTimeOf(from), end: clockTimeOf(to) });
  }
  return bells;
}
