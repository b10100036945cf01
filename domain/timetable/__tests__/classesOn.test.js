import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodTimes } from '../bells.js';
import { classesOn, unscheduledIn } from '../classesOn.js';
import { nextClass } from '../nextClass.js';
import { nearestSemester } from '../semester.js';
import { BELLS, semester, session } from './builders.js';

const autumn = semester({
  sessions: [
    session({ name: 'Thursday', weekday: 4 }),
    session({ name: 'Friday', weekday: 5 }),
    session({ name: 'Odd Friday', weekday: 5, startPeriod: 3, endPeriod: 4, weeks: [1, 3, 5] }),
    session({ name: 'Sunday', weekday: 7 }),
  ],
});
const [THURSDAY, FRIDAY, SUNDAY, EVEN_SUNDAY] = ['2026-09-10', '2026-09-11', '2026-09-13', '2026-09-20'];
const shift = (fromDate, toDate) => ({ fromDate, toDate });
const namesOn = (date, shifts = [], semesters = [autumn]) =>
  classesOn({ semesters, shifts }, date).map((found) => found.session.name);

test('a session shows only in its weeks and inside the semester', () => {
  assert.deepEqual(namesOn(FRIDAY), ['Friday', 'Odd Friday']);
  assert.deepEqual(namesOn('2026-09-18'), ['Friday']);
  assert.deepEqual(namesOn('2026-09-04'), []);
  assert.deepEqual(namesOn('2026-09-18', [], [{ ...autumn, weekCount: 1 }]), []);
});

test('a shift empties one day and replaces the classes of the other', () => {
  assert.deepEqual(namesOn(FRIDAY, [shift(FRIDAY, SUNDAY)]), []);
  assert.deepEqual(namesOn(SUNDAY, [shift(FRIDAY, SUNDAY)]), ['Friday', 'Odd Friday']);
  assert.deepEqual(namesOn(FRIDAY, [shift(FRIDAY, null)]), []);
});

test('two days can swap', () => {
  const swap = [shift(THURSDAY, SUNDAY), shift(SUNDAY, THURSDAY)];
  assert.deepEqual([namesOn(THURSDAY, swap), namesOn(SUNDAY, swap)], [['Sunday'], ['Thursday']]);
});

test('in a chain each day moves once', () => {
  const chain = [shift(THURSDAY, FRIDAY), shift(FRIDAY, SUNDAY)];
  const days = [THURSDAY, FRIDAY, SUNDAY].map((date) => namesOn(date, chain));
  assert.deepEqual(days, [[], ['Thursday'], ['Friday', 'Odd Friday']]);
});

test('odd-week classes follow a shift into an even week, or out of the semester', () => {
  assert.deepEqual(namesOn(EVEN_SUNDAY, [shift(FRIDAY, EVEN_SUNDAY)]), ['Friday', 'Odd Friday']);
  assert.deepEqual(namesOn('2026-09-06', [shift(FRIDAY, '2026-09-06')]), ['Friday', 'Odd Friday']);
});

test('classes sort by the clock when a later period is earlier in the day', () => {
  const bells = BELLS.slice(0, 12).with(10, { start: '06:00', end: '06:45' });
  const sessions = [session({ name: 'First' }), session({ name: 'Dawn', startPeriod: 11, endPeriod: 11 })];
  assert.deepEqual(namesOn('2026-09-07', [], [semester({ bells, sessions })]), ['Dawn', 'First']);
  assert.deepEqual(periodTimes(bells, { startPeriod: 1, endPeriod: 2 }), { start: '07:00', end: '08:45' });
});

test('a later semester takes over the dates that it shares with an earlier one', () => {
  const winter = semester({ startMonday: '2026-09-14', sessions: [session({ name: 'Winter', weekday: 5 })] });
  assert.deepEqual(namesOn('2026-09-18', [], [winter, autumn]), ['Winter']);
  assert.equal(nearestSemester([winter, autumn], '2026-01-01'), autumn);
  assert.equal(nearestSemester([winter, autumn], '2028-01-01'), winter);
});

test('the next class is the one under way, else the next to start', () => {
  const nameAt = (now) => nextClass({ semesters: [autumn], shifts: [] }, now)?.session.name;
  assert.equal(nameAt(`${FRIDAY}T08:44`), 'Friday');
  assert.equal(nameAt(`${FRIDAY}T08:45`), 'Odd Friday');
  assert.equal(nameAt(`${FRIDAY}T20:00`), 'Sunday');
  assert.equal(nameAt('2027-06-01T08:00'), undefined);
});

test('an unscheduled course shows in its weeks until it is given a time there', () => {
  const unscheduled = [{ name: 'Metalwork', weeks: [3, 4] }];
  const sessions = [session({ name: 'Metalwork', weeks: [3], source: 'manual' })];
  const counts = [2, 3, 4].map((week) => unscheduledIn({ unscheduled, sessions }, week).length);
  assert.deepEqual(counts, [0, 0, 1]);
});
