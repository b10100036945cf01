import { datePart } from '../time/clock.js';
import { itemSpan, lengthOf, momentsOf } from './spans.js';

// Each place in the sequence keeps the pause that came before it, so a slot's busy stretch starts and ends as it did.
function retime(before, after, room) {
  let cursor = before[0].from;
  const spans = after.map((item, index) => {
    const from = cursor + (index === 0 ? 0 : Math.max(0, before[index].from - before[index - 1].to));
    cursor = from + lengthOf(itemSpan(item));
    return { from, to: cursor };
  });
  // Items that overlapped each other now follow each other, and may have to start earlier to stay in the slot.
  let limit = room.to;
  for (const span of [...spans].reverse()) {
    const excess = Math.max(0, span.to - limit);
    span.from -= excess;
    span.to -= excess;
    limit = span.from;
  }
  return spans;
}

/**
 * Moves one of a slot's items to another place in its sequence. Every item keeps its length.
 * Gives the slot's `{ items }` with new times, or `{ refusal }`: 'noRoom' or 'pastDeadline'.
 */
export function reorderSlot(slot, fromIndex, toIndex, tasks) {
  const before = slot.items.map(itemSpan);
  const room = { from: Math.min(slot.from, before[0].from), to: Math.max(slot.to, ...before.map(({ to }) => to)) };
  const after = [...slot.items];
  after.splice(toIndex, 0, ...after.splice(fromIndex, 1));
  const spans = retime(before, after, room);
  if (spans[0].from < room.from) return { refusal: 'noRoom' };

  const items = after.map((item, index) => ({ ...item, ...momentsOf(datePart(item.start), spans[index]) }));
  const becomesLate = (item, index) => {
    const task = tasks.find(({ id }) => id === item.parentTaskId);
    return task && item.end > task.deadline && after[index].end <= task.deadline;
  };
  return items.some(becomesLate) ? { refusal: 'pastDeadline' } : { items };
}

/** Where row `index` of a list belongs once dragged by `distance`: past each neighbour that it has half covered. */
export function dropIndex(heights, index, distance) {
  const step = Math.sign(distance);
  let place = index;
  let left = Math.abs(distance);
  while (left > heights[place + step] / 2) {
    place += step;
    left -= heights[place];
  }
  return place;
}
