import { classesOn } from '../timetable/classesOn.js';
import { classSpan, gapsIn, itemSpan, minuteOfDay, overlap, PLANNING_HOURS } from './spans.js';

/** A date's items, earliest first. `order` settles those that start together. */
export const itemsOn = (items, date) =>
  items
    .filter((item) => item.start.startsWith(date))
    .sort((a, b) => minuteOfDay(a.start) - minuteOfDay(b.start) || a.order - b.order);

export const overlapsClass = (classes, span) => classes.some((lesson) => overlap(classSpan(lesson), span));

/**
 * A day in clock order. Each row is a span with a `kind`: a 'class' with its `lesson`, a free 'slot' with the `items`
 * in it, or an 'item' that no slot holds, because it lies outside planning hours or `overlapsClass`.
 */
export function dayPlan(calendar, items, date) {
  const classes = classesOn(calendar, date);
  const slots = gapsIn(PLANNING_HOURS, classes.map(classSpan)).map((gap) => ({ kind: 'slot', ...gap, items: [] }));
  const rows = [...classes.map((lesson) => ({ kind: 'class', ...classSpan(lesson), lesson })), ...slots];
  for (const item of itemsOn(items, date)) {
    const span = itemSpan(item);
    const clashes = overlapsClass(classes, span);
    const slot = !clashes && slots.find((free) => overlap(free, span));
    if (slot) slot.items.push(item);
    else rows.push({ kind: 'item', ...span, item, overlapsClass: clashes });
  }
  return rows.sort((a, b) => a.from - b.from);
}
