import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clockTimeOf } from '../../time/clock.js';
import { moveChunk, splitTask } from '../splitTask.js';
import {
  anyDate,
  anySchedule,
  anyTask,
  calendarOf,
  clash,
  classMoments,
  DATES,
  item,
  minutesIn,
  MONDAY,
  SEEDED,
  session,
} from './arbitraries.js';

const anyCase = anySchedule.chain((schedule) => fc.tuple(fc.constant(schedule), anyTask(schedule)));
const times = (chunks) => chunks.map(({ start, end }) => `${start.slice(5)}-${end.slice(11)}`);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function assertPlacedWell({ calendar, items, now }, { deadline, totalMin }, chunks) {
  assert.equal(sum(chunks.map(minutesIn)), totalMin);
  for (const chunk of chunks) {
    const date = chunk.start.slice(0, 10);
    assert.ok(chunk.start >= `${date}T08:00` && chunk.end <= `${date}T22:00`, 'within planning hours');
    assert.ok(chunk.start >= now && chunk.end <= deadline, 'between now and the deadline');
    const others = [...classMoments(calendar, date), ...items, ...chunks.filter((other) => other !== chunk)];
    assert.ok(!others.some((other) => clash(chunk, other)), 'clear of classes, items and chunks');
  }
}

// Found minute by minute, with none of the interval arithmetic under test.
function unusedRuns({ calendar, items, now }, deadline, chunks) {
  const runs = [];
  let begun = false;
  for (const date of DATES) {
    const busy = [...classMoments(calendar, date), ...items, ...chunks].filter(({ start }) => start.startsWith(date));
    for (let minute = 480; minute < 1320; minute++) {
      const tick = { start: `${date}T${clockTimeOf(minute)}`, end: `${date}T${clockTimeOf(minute + 1)}` };
      begun ||= tick.start >= now && minute % 5 === 0;
      if (!begun || tick.end > deadline || busy.some((other) => clash(tick, other))) continue;
      if (runs.at(-1)?.end === tick.start) runs.at(-1).end = tick.end;
      else runs.push(tick);
    }
  }
  return runs;
}

test('chunks sum to the total and take only free planning hours between now and the deadline', () => {
  let placed = 0;
  const property = fc.property(anyCase, ([schedule, task]) => {
    const { chunks, shortfallMin } = splitTask(schedule, task);
    if (shortfallMin > 0) return assert.deepEqual(chunks, []);
    placed++;
    assertPlacedWell(schedule, task, chunks);
    const short = chunks.map(minutesIn).filter((minutes) => minutes !== task.chunkMin);
    assert.deepEqual(short, [task.totalMin % task.chunkMin].filter(Boolean));
  });
  fc.assert(property, SEEDED);
  assert.ok(placed > 100 && placed < SEEDED.numRuns, 'both outcomes were tried');
});

test('no chunk could have started earlier, and a shortfall is exactly what the free time cannot hold', () => {
  const property = fc.property(anyCase, ([schedule, task]) => {
    const { chunks, shortfallMin } = splitTask(schedule, task);
    const runs = unusedRuns(schedule, task.deadline, chunks);
    const full = chunks.filter((chunk) => minutesIn(chunk) === task.chunkMin);
    for (const chunk of full) {
      assert.ok(
        !runs.some((run) => run.end === chunk.start || (run.start < chunk.start && minutesIn(run) >= task.chunkMin)),
      );
    }
    if (shortfallMin === 0) return;
    let unplaced = task.totalMin;
    const leftovers = runs.map(minutesIn).map((minutes) => {
      const taken = Math.floor(Math.min(minutes, unplaced) / task.chunkMin) * task.chunkMin;
      unplaced -= taken;
      return minutes - taken;
    });
    const remainder = task.totalMin % task.chunkMin;
    assert.equal(shortfallMin, unplaced - (leftovers.some((minutes) => minutes >= remainder) ? remainder : 0));
  });
  fc.assert(property, { ...SEEDED, numRuns: 150 });
});

test('a moved chunk is refused or leaves the proposal as sound as it was', () => {
  const outcomes = new Set();
  const anyPlace = fc.record({ date: anyDate, from: fc.integer({ min: 400, max: 1400 }) });
  const property = fc.property(anyCase, anyPlace, fc.nat(), ([schedule, task], place, pick) => {
    const { chunks } = splitTask(schedule, task);
    if (chunks.length === 0) return;
    const moved = moveChunk(schedule, { ...task, chunks }, chunks[pick % chunks.length], place);
    outcomes.add(moved.refusal ?? 'moved');
    if (moved.chunks) assertPlacedWell(schedule, task, moved.chunks);
  });
  fc.assert(property, { ...SEEDED, numRuns: 600 });
  const expected = ['moved', 'outsideHours', 'pastDeadline', 'inThePast', 'overlapsClass', 'overlapsItem'];
  assert.deepEqual(outcomes, new Set(expected));
});

const morningClass = { calendar: calendarOf([session(1, 2, 3)]), items: [], now: `${MONDAY}T07:00` };

test('100 minutes in chunks of 60 are 60 and then 40', () => {
  const { chunks } = splitTask(morningClass, { deadline: `${MONDAY}T22:00`, totalMin: 100, chunkMin: 60 });
  assert.deepEqual(times(chunks), ['03-02T08:00-09:00', '03-02T11:05-11:45']);
});

test('the remainder takes an earlier, shorter gap only when nothing later holds it', () => {
  const task = { totalMin: 160, chunkMin: 120 };
  const until = (time) => times(splitTask(morningClass, { ...task, deadline: `${MONDAY}T${time}` }).chunks);
  assert.deepEqual(until('22:00'), ['03-02T11:05-13:05', '03-02T13:05-13:45']);
  assert.deepEqual(until('13:10'), ['03-02T08:00-08:40', '03-02T11:05-13:05']);
});

test('a make-up day is busy and the day that it replaces is free', () => {
  const calendar = calendarOf([session(5, 1, 12)], [{ fromDate: '2026-03-06', toDate: '2026-03-08' }]);
  const items = [item('trip', '08:00', '22:00', { date: '2026-03-07' })];
  const split = (totalMin) =>
    splitTask({ calendar, items, now: '2026-03-06T20:58' }, { deadline: '2026-03-08T22:00', totalMin, chunkMin: 60 });
  assert.deepEqual(times(split(60).chunks), ['03-06T21:00-22:00']);
  assert.deepEqual(split(180), { chunks: [], shortfallMin: 120 });
});
