import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyCalendar, anyDate, calendarOf, MONDAY, SEEDED, session } from '../../planner/__tests__/arbitraries.js';
import { plusDays } from '../../time/dates.js';
import { classesOn } from '../../timetable/classesOn.js';
import { nextClass } from '../../timetable/nextClass.js';
import { classesAhead, fitClasses, SNAPSHOT_DAYS, viewAt } from '../snapshot.js';

const hours = (classes) => classes.map(({ date, start, end }) => `${date} ${start}-${end}`);

test('days after it was written, a stored snapshot shows what the app would', () => {
  const anyTime = fc.constantFrom('00:00', '08:45', '12:30', '23:59');
  const property = fc.property(anyCalendar, anyDate, anyTime, (calendar, date, time) => {
    const stored = JSON.parse(JSON.stringify(classesAhead(calendar, MONDAY)));
    const { today, tomorrow, next } = viewAt(stored, `${date}T${time}`);
    assert.deepEqual(hours(today.classes), hours(classesOn(calendar, date)));
    assert.deepEqual(hours(tomorrow.classes), hours(classesOn(calendar, plusDays(date, 1))));
    assert.deepEqual(hours([next].filter(Boolean)), hours([nextClass(calendar, `${date}T${time}`)].filter(Boolean)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 100 });
});

test('a snapshot that has run out does not pass for a free day', () => {
  const snapshot = classesAhead(calendarOf([session(1, 1, 2)]), MONDAY);
  assert.deepEqual(viewAt(snapshot, `${plusDays(MONDAY, SNAPSHOT_DAYS - 1)}T09:00`).today.classes, []);
  assert.equal(viewAt(snapshot, `${plusDays(MONDAY, SNAPSHOT_DAYS)}T09:00`), null);
});

test('classes that are over give way to those still to come', () => {
  const classes = ['a', 'b', 'c', 'd', 'e'].map((name, index) => ({ name, over: index < 2 }));
  const fit = (rows) => {
    const { shown, more } = fitClasses(classes, rows);
    return `${shown.map(({ name }) => name).join('')}+${more}`;
  };
  assert.deepEqual([6, 4, 3, 2].map(fit), ['abcde+0', 'bcde+0', 'cde+0', 'cd+1']);
});
