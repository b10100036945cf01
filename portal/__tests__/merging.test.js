import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { range } from '../../domain/timetable/numbers.js';
import { linesOf, list, read } from './support/markup.js';

const HEADINGS = ['name', 'type', 'weekday', 'periods', 'weeks', 'room', 'teacher'];
const readRows = (...rows) => read(list(HEADINGS, ...rows.map((text) => text.split('|'))));
const merged = (...rows) => linesOf(readRows(...rows));

test('the same periods merge their weeks, and the same weeks their adjacent periods', () => {
  assert.deepEqual(merged('A||1|1-2|1-2|R|T', 'A||1|1-2|5|R|T', 'A||1|3|1-2,5|R|T'), ['1 1-3|A|theory|1-2,5|R|T']);
});

test('adjacent periods in different weeks stay apart', () => {
  assert.deepEqual(merged('A||1|1-2|1-4|R|T', 'A||1|3-4|1-2|R|T'), [
    '1 1-2|A|theory|1-4|R|T',
    '1 3-4|A|theory|1-2|R|T',
  ]);
});

test('another place in other weeks is another session of the same name', () => {
  assert.deepEqual(merged('A|practice|6|1-4|3|Shop|T', 'A|practice|6|1-4|7|Foundry|T'), [
    '6 1-4|A|practice|3|Shop|T',
    '6 1-4|A|practice|7|Foundry|T',
  ]);
});

test('one class in two rooms or under two teachers names both, for those weeks only', () => {
  assert.deepEqual(merged('A||1|1-2|1-4|R1|T', 'A||1|1-2|3-6|R2|U'), [
    '1 1-2|A|theory|1-2|R1|T',
    '1 1-2|A|theory|3-4|R1, R2|T,U',
    '1 1-2|A|theory|5-6|R2|U',
  ]);
});

test('a class that two sources describe takes the stated type and the fuller room', () => {
  assert.deepEqual(merged('A||1|1-2|1|R1|', 'A|lab|1|1-2|1|North R1|T'), ['1 1-2|A|lab|1|North R1|T']);
});

test('the type comes from the page, else the name, else the room', () => {
  const { sessions } = readRows(
    '物理实验|理论|1|1|1|机房|',
    '物理实验|必修|2|1|1|机房|',
    '编译课程设计||3|1|1|实验室|',
    '编译||4|1|1|机房|',
    '化学||5|1|1|化学实验室|',
    '化学||6|1|1|实验楼|',
  );
  assert.deepEqual(
    sessions.map((session) => session.type),
    ['theory', 'lab', 'practice', 'computer', 'lab', 'theory'],
  );
});

test('weeks and periods past the longest semester are reported, and the rest kept', () => {
  assert.deepEqual(merged('A||1|15-17|24-26||'), ['1 15-16|A|theory|24-25||', '?|A 1 15-17 24-26']);
});

test('a class with a weekday but no weeks is reported and not guessed', () => {
  const { kind, unread } = readRows('A||1|1-2|||');
  assert.deepEqual([kind, unread], ['not-a-timetable', [{ text: 'A 1 1-2' }]]);
});

test('merging keeps every meeting with its rooms, exactly once', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const entry = fc.record({
    name: fc.constantFrom('A', 'B'),
    periods: fc.tuple(upTo(4), upTo(3)).map(([first, count]) => range(first, first + count - 1)),
    weeks: fc.uniqueArray(upTo(5), { minLength: 1 }),
    room: fc.constantFrom('R1', 'R2', 'R3'),
  });
  const meetingsOf = (name, periods, weeks, rooms) =>
    periods.flatMap((period) => weeks.flatMap((week) => rooms.map((room) => `${name} ${period} ${week} ${room}`)));

  const keepsMeetings = fc.property(fc.array(entry, { minLength: 1, maxLength: 8 }), (entries) => {
    const { sessions } = readRows(...entries.map((e) => `${e.name}||1|${e.periods}|${e.weeks}|${e.room}|`));
    const found = (roomsOf) =>
      sessions.flatMap((s) => meetingsOf(s.name, range(s.startPeriod, s.endPeriod), s.weeks, roomsOf(s)));
    const wanted = new Set(entries.flatMap((e) => meetingsOf(e.name, e.periods, e.weeks, [e.room])));
    assert.deepEqual(found((session) => session.location.split(', ')).sort(), [...wanted].sort());
    const times = found(() => ['']);
    assert.equal(new Set(times).size, times.length, 'a course clashes with itself');
  });
  fc.assert(keepsMeetings, { seed: 2, numRuns: 200 });
});
