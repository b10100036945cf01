import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockTimeOf } from '../../time/clock.js';
import { dayPlan } from '../dayPlan.js';
import { dropIndex, reorderSlot } from '../reorder.js';
import { suggestTimes } from '../suggestTimes.js';
import {
  anyCalendar,
  anyItems,
  calendarOf,
  clash,
  classMoments,
  item,
  minutesIn,
  MONDAY,
  SEEDED,
  session,
} from './arbitraries.js';

const calendar = calendarOf([session(1, 3, 4), session(1, 4, 5)]);
const mondayItems = anyItems(fc.constant(MONDAY), 8);
const firstSlot = (items) => dayPlan(calendar, items, MONDAY)[0];
const times = (items) => items.map(({ id, start, end }) => `${id} ${start.slice(11)}-${end.slice(11)}`);

test('a day lists classes, the slots around them, and the items that no slot holds', () => {
  const items = [
    item('run', '06:30', '07:15'),
    item('film', '21:00', '23:00'),
    item('call', '10:00', '10:30'),
    item('tomorrow', '09:00', '10:00', { date: '2026-03-03' }),
  ];
  const rows = dayPlan(calendar, items, MONDAY).map((row) => [
    `${row.kind} ${clockTimeOf(row.from)}-${clockTimeOf(row.to)}`,
    row.items?.map(({ id }) => id) ?? row.overlapsClass,
  ]);
  assert.deepEqual(rows, [
    ['item 06:30-07:15', false],
    ['slot 08:00-10:20', []],
    ['item 10:00-10:30', true],
    ['class 10:20-12:15', undefined],
    ['class 11:30-13:25', undefined],
    ['slot 13:25-22:00', ['film']],
  ]);
});

test('every item shows once, and is flagged exactly when it overlaps a class', () => {
  const property = fc.property(anyCalendar, mondayItems, (anyone, items) => {
    const rows = dayPlan(anyone, items, MONDAY);
    const shown = rows.flatMap((row) => row.items ?? row.item ?? []);
    assert.deepEqual(times(shown).sort(), times(items).sort());
    const clashing = items.filter((one) => classMoments(anyone, MONDAY).some((lesson) => clash(one, lesson)));
    assert.deepEqual(new Set(rows.filter((row) => row.overlapsClass).map((row) => row.item)), new Set(clashing));
  });
  fc.assert(property, SEEDED);
});

test('reordering keeps lengths and pauses', () => {
  const slot = firstSlot([item('a', '08:10', '08:40'), item('b', '08:50', '09:50'), item('c', '09:50', '10:05')]);
  assert.deepEqual(times(reorderSlot(slot, 2, 0, []).items), ['c 08:10-08:25', 'a 08:35-09:05', 'b 09:05-10:05']);
});

test('reordering gives the asked sequence, with no item on a class or on another', () => {
  let reordered = 0;
  const property = fc.property(anyCalendar, mondayItems, fc.nat(), fc.nat(), (anyone, items, pick, place) => {
    const slot = dayPlan(anyone, items, MONDAY).find((row) => row.items?.length > 1);
    if (!slot) return;
    const [from, to] = [pick % slot.items.length, place % slot.items.length];
    const result = reorderSlot(slot, from, to, []);
    if (result.refusal) return assert.ok(slot.items.some((one, i) => i > 0 && clash(one, slot.items[i - 1])));
    reordered++;
    assert.equal(result.items[to].id, slot.items[from].id);
    result.items.forEach((one, index) => {
      assert.equal(minutesIn(one), minutesIn(items.find(({ id }) => id === one.id)));
      assert.ok(index === 0 || result.items[index - 1].end <= one.start);
      assert.ok(!classMoments(anyone, MONDAY).some((lesson) => clash(one, lesson)));
    });
  });
  fc.assert(property, SEEDED);
  assert.ok(reordered > 50);
});

test('reordering refuses to overfill a slot or to push a chunk past its deadline', () => {
  const stacked = firstSlot([item('a', '08:00', '10:00'), item('b', '09:00', '10:00')]);
  assert.deepEqual(reorderSlot(stacked, 0, 1, []), { refusal: 'noRoom' });
  const due = firstSlot([item('a', '08:00', '09:00', { parentTaskId: 'essay' }), item('b', '09:00', '10:00')]);
  assert.deepEqual(reorderSlot(due, 0, 1, [{ id: 'essay', deadline: `${MONDAY}T09:30` }]), { refusal: 'pastDeadline' });
});

test('a new item is offered the first unused time that has not passed', () => {
  const items = [item('a', '08:00', '09:30')];
  const at = (time) => suggestTimes({ calendar, items, now: `${MONDAY}T${time}` }, MONDAY);
  assert.deepEqual(at('07:00'), { start: `${MONDAY}T09:30`, end: `${MONDAY}T10:20` });
  assert.deepEqual(at('15:02'), { start: `${MONDAY}T15:05`, end: `${MONDAY}T16:05` });
  assert.deepEqual(at('23:58'), { start: `${MONDAY}T08:00`, end: `${MONDAY}T09:00` });
});

test('a dragged row passes each neighbour that it has half covered, and stops at the ends', () => {
  const places = [0, 39, 41, 99, 101, 999, -29, -31, -999].map((distance) => dropIndex([60, 50, 80, 40], 1, distance));
  assert.deepEqual(places, [1, 1, 2, 2, 3, 3, 1, 0, 0]);
});
