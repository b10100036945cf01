import fc from 'fast-check';
import { clockTimeOf } from '../../time/clock.js';
import { plusDays } from '../../time/dates.js';
import { COURSE_TYPES } from '../limits.js';
import { ascending, range } from '../numbers.js';

export const SEEDED = { seed: 20270106, numRuns: 200 };

export const BELLS = range(0, 15).map((hour) => ({
  start: clockTimeOf((7 + hour) * 60),
  end: clockTimeOf((7 + hour) * 60 + 45),
}));

export const session = (fields) => ({
  name: 'Algebra',
  type: 'theory',
  weekday: 1,
  startPeriod: 1,
  endPeriod: 2,
  weeks: range(1, 16),
  location: 'A101',
  teacher: 'Lin',
  ...fields,
});

/** Starts on 7 September 2026 unless told. */
export const semester = (fields) => ({
  id: 'autumn',
  name: 'Autumn',
  termKey: '2026-2027-1',
  startMonday: '2026-09-07',
  weekCount: 20,
  bells: BELLS.slice(0, 12),
  sessions: [],
  unscheduled: [],
  ...fields,
});

export const anyMonday = fc.integer({ min: 0, max: 800 }).map((weeks) => plusDays('2015-01-05', weeks * 7));

export const anySession = fc
  .record({
    name: fc.constantFrom('Algebra', 'Physics', 'Music'),
    type: fc.constantFrom(...COURSE_TYPES),
    weekday: fc.integer({ min: 1, max: 7 }),
    periods: fc.tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 12 })),
    weeks: fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }).map(ascending),
    location: fc.constantFrom('', 'A101', 'B202'),
  })
  .map(({ periods, ...rest }) =>
    session({ ...rest, startPeriod: Math.min(...periods), endPeriod: Math.max(...periods) }),
  );
