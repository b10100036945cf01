// A chunk is `{ start, end }`. The `schedule` that chunks must fit is `{ calendar, items, now }`.
import { groupBy } from '../groupBy.js';
import { datePart } from '../time/clock.js';
import { plusDays } from '../time/dates.js';
import { classesOn } from '../timetable/classesOn.js';
import { itemsOn, overlapsClass } from './dayPlan.js';
import {
  classSpan,
  gapsIn,
  itemSpan,
  lengthOf,
  minuteOfDay,
  momentsOf,
  nextStep,
  overlap,
  PLANNING_HOURS,
} from './spans.js';

/** The part of a date's planning hours between now and the deadline. It is empty on dates outside them. */
export function openHours(date, now, deadline) {
  const [today, lastDay] = [datePart(now), datePart(deadline)];
  const { from, to } = PLANNING_HOURS;
  if (date < today || date > lastDay) return { from, to: from };
  return {
    from: date === today ? Math.max(from, nextStep(now)) : from,
    to: date === lastDay ? Math.min(to, minuteOfDay(deadline)) : to,
  };
}

function* unusedGaps({ calendar, items, now }, deadline) {
  const itemsByDate = groupBy(items, (item) => datePart(item.start));
  for (let date = datePart(now); date <= datePart(deadline); date = plusDays(date, 1)) {
    const busy = [...classesOn(calendar, date).map(classSpan), ...(itemsByDate.get(date) ?? []).map(itemSpan)];
    for (const gap of gapsIn(openHours(date, now, deadline), busy)) yield { date, ...gap };
  }
}

const inTimeOrder = (chunks) => chunks.sort((a, b) => (a.start < b.start ? -1 : 1));

/**
 * Fills the earliest unused time with a task's chunks. Gives `{ chunks, shortfallMin }`, and no chunks at all when
 * there is a shortfall. The remainder comes last, unless only an earlier gap can hold it.
 */
export function splitTask(schedule, { deadline, totalMin, chunkMin }) {
  const chunks = [];
  const remainder = totalMin % chunkMin;
  let unplaced = totalMin;
  let earlierGap;
  const place = (gap, minutes) => {
    chunks.push(momentsOf(gap.date, { from: gap.from, to: gap.from + minutes }));
    gap.from += minutes;
    unplaced -= minutes;
  };

  for (const gap of unusedGaps(schedule, deadline)) {
    while (unplaced >= chunkMin && lengthOf(gap) >= chunkMin) place(gap, chunkMin);
    if (remainder > 0 && lengthOf(gap) >= remainder) {
      if (unplaced === remainder) place(gap, remainder);
      else earlierGap ??= gap;
    }
    if (unplaced === 0) return { chunks, shortfallMin: 0 };
  }
  if (earlierGap) place(earlierGap, remainder);
  return { chunks: unplaced === 0 ? inTimeOrder(chunks) : [], shortfallMin: unplaced };
}

function refusalFor({ calendar, items, now }, deadline, date, span) {
  if (span.from < PLANNING_HOURS.from || span.to > PLANNING_HOURS.to) return 'outsideHours';
  const { start, end } = momentsOf(date, span);
  if (end > deadline) return 'pastDeadline';
  if (start < now) return 'inThePast';
  if (overlapsClass(classesOn(calendar, date), span)) return 'overlapsClass';
  return itemsOn(items, date).some((item) => overlap(itemSpan(item), span)) ? 'overlapsItem' : null;
}

/** Moves one proposed chunk to start at minute `from` of `date`. Gives all the `{ chunks }`, or `{ refusal }`. */
export function moveChunk(schedule, { deadline, chunks }, chunk, { date, from }) {
  const others = chunks.filter((other) => other !== chunk);
  const span = { from, to: from + lengthOf(itemSpan(chunk)) };
  const refusal = refusalFor({ ...schedule, items: [...schedule.items, ...others] }, deadline, date, span);
  return refusal ? { refusal } : { chunks: inTimeOrder([...others, momentsOf(date, span)]) };
}
