import { randomUUID } from 'node:crypto';
import campus from '../../campus.json' with { type: 'json' };
import { campusMoment, instantOf } from '../../domain/time/campusTime.js';
import { datePart } from '../../domain/time/clock.js';
import { range } from '../../domain/timetable/numbers.js';
import { sampleTerm } from '../../sample/term.js';

export const campusToday = () => datePart(campusMoment(Date.now(), campus.timeZone));

/** Sets the page's clock to a moment of campus time. Timers keep running. */
export const setCampusTime = (page, moment) => page.clock.setFixedTime(instantOf(moment, campus.timeZone));

export const aSession = (fields) => ({
  id: randomUUID(),
  name: 'Linear Algebra',
  type: 'theory',
  weekday: 1,
  startPeriod: 1,
  endPeriod: 2,
  weeks: range(1, 16),
  location: 'A101',
  teacher: '',
  notes: '',
  source: 'manual',
  ...fields,
});

/** By default the sample campus's running term, which is in its fourth week. */
export function aSemester(fields) {
  const { key, startMonday, weekCount } = sampleTerm(campusToday());
  const empty = { bells: campus.bells.slice(0, 12), sessions: [], unscheduled: [] };
  return { id: randomUUID(), name: 'This term', termKey: key, startMonday, weekCount, ...empty, ...fields };
}

/** Gives the device stored states, by store name, before its first launch. What the app then saves survives reloads. */
export const seedDevice = (page, states) =>
  page.addInitScript((seeds) => {
    if (window !== window.top || sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'yes');
    for (const [name, state] of Object.entries(seeds)) {
      localStorage.setItem(`campus.${name}`, JSON.stringify({ version: 1, state }));
    }
  }, states);

export const seedSemester = (page, fields, others) =>
  seedDevice(page, { timetable: { semesters: [aSemester(fields)] }, ...others });
