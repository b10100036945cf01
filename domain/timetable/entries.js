// An entry is a session or an unscheduled course. Only a session has a weekday.
import { COURSE_TYPES } from './limits.js';

export const entriesOf = ({ sessions, unscheduled }) => [...sessions, ...unscheduled];

export const splitEntries = (entries) => ({
  sessions: entries.filter((entry) => entry.weekday),
  unscheduled: entries.filter((entry) => !entry.weekday),
});

const placeInWeek = ({ weekday = 8, startPeriod = 0, weeks }) => weekday * 1e4 + startPeriod * 100 + (weeks[0] ?? 0);

/** The types in use, each with its entries in the order of the week. */
export const groupByType = (entries) =>
  COURSE_TYPES.map((type) => ({
    type,
    entries: entries.filter((entry) => entry.type === type).sort((a, b) => placeInWeek(a) - placeInWeek(b)),
  })).filter((group) => group.entries.length > 0);
