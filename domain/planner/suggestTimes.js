import { clockTimeOf, datePart, MINUTES_PER_DAY, minutesOf } from '../time/clock.js';
import { dayPlan } from './dayPlan.js';
import { MIN_CHUNK_MINUTES } from './limits.js';
import { gapsIn, itemSpan, lengthOf, momentsOf, nextStep, PLANNING_HOURS } from './spans.js';

const USUAL_MINUTES = 60;

/** A new item's start and end: up to an hour of the first unused time in `slot`, or in the whole day without one. */
export function suggestTimes({ calendar, items, now }, date, slot) {
  const slots = slot ? [slot] : dayPlan(calendar, items, date).filter((row) => row.kind === 'slot');
  const past = { from: 0, to: date === datePart(now) ? nextStep(now) : 0 };
  const unused = slots.flatMap((free) => gapsIn(free, [past, ...free.items.map(itemSpan)]));
  const { from, to } = unused.find((gap) => lengthOf(gap) >= MIN_CHUNK_MINUTES) ?? slots[0] ?? PLANNING_HOURS;
  return momentsOf(date, { from, to: Math.min(to, from + USUAL_MINUTES) });
}

/** The clock time at which an item ends if it starts at `start` and keeps its length, as far as the day goes. */
export const endIfMoved = (item, start) =>
  clockTimeOf(Math.min(minutesOf(start) + lengthOf(itemSpan(item)), MINUTES_PER_DAY - 1));
