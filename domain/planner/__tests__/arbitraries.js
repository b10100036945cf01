// Random timetables and plans, and a minute-by-minute account of a day to check the planner's rules against.
import fc from 'fast-check';
import { clockTimeOf, momentOf } from '../../time/clock.js';
import { plusDays } from '../../time/dates.js';
import { classesOn } from '../../timetable/classesOn.js';
import { range } from '../../timetable/numbers.js';

export const MONDAY = '2026-03-02';
export const SEEDED = { seed: 20260302, numRuns: 300 };
export const DATES = range(0, 9).map((days) => plusDays(MONDAY, days));

// Period 1 is 08:00-08:45, and one starts every 70 minutes until 20:50-21:35.
const bells = range(0, 11).map((i) => ({ start: clockTimeOf(480 + i * 70), end: clockTimeOf(525 + i * 70) }));

export const session = (weekday, startPeriod, endPeriod, rest) => ({
  ...{ name: 'Optics', type: 'theory', location: 'Hall 2', weeks: [1, 2] },
  ...{ weekday, startPeriod, endPeriod, ...rest },
});

export const calendarOf = (sessions, shifts = []) => ({
  semesters: [{ startMonday: MONDAY, weekCount: 20, bells, sessions, unscheduled: [] }],
  shifts,
});

export const item = (id, start, end, { date = MONDAY, ...rest } = {}) => ({
  ...{ id, title: id, category: 'study', reminderMin: null, parentTaskId: null, done: false, order: 0 },
  ...{ start: momentOf(date, start), end: momentOf(date, end), ...rest },
});

const between = (min, max) => fc.integer({ min, max });
export const anyDate = fc.constantFrom(...DATES);
const anyMoment = fc.tuple(anyDate, between(0, 1439)).map(([date, minute]) => momentOf(date, clockTimeOf(minute)));

const anySession = fc
  .tuple(between(1, 7), between(1, 12), between(0, 3), fc.constantFrom([1], [2], [1, 2]))
  .map(([weekday, start, extra, weeks]) => session(weekday, start, Math.min(12, start + extra), { weeks }));
const anyShift = fc.record({ fromDate: anyDate, toDate: fc.option(anyDate) });

export const anyCalendar = fc
  .tuple(fc.array(anySession, { maxLength: 25, size: 'max' }), fc.array(anyShift, { maxLength: 2 }))
  .map(([sessions, shifts]) => calendarOf(sessions, shifts));

export const anyItems = (dates = anyDate, maxLength = 30) =>
  fc
    .array(fc.tuple(dates, between(360, 1380), between(5, 150)), { maxLength, size: 'max' })
    .map((rows) =>
      rows.map(([date, from, length], index) =>
        item(`item ${index}`, clockTimeOf(from), clockTimeOf(Math.min(1439, from + length)), { date }),
      ),
    );

export const anySchedule = fc.record({ calendar: anyCalendar, items: anyItems(), now: anyMoment });

export const anyTask = (schedule) =>
  fc.record({
    deadline: anyMoment.filter((deadline) => deadline.slice(0, 10) >= schedule.now.slice(0, 10)),
    totalMin: between(1, 1500),
    chunkMin: between(15, 240),
  });

export const classMoments = (calendar, date) =>
  classesOn(calendar, date).map(({ start, end }) => ({ start: momentOf(date, start), end: momentOf(date, end) }));

export const clash = (a, b) => a.start < b.end && b.start < a.end;

export const minutesIn = ({ start, end }) => (Date.parse(`${end}Z`) - Date.parse(`${start}Z`)) / 60_000;
