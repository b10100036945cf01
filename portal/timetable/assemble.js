// From what the readers found to one timetable. Every entry ends as a session, an unscheduled course or unread text.
import { MAX_NAME_LENGTH, MAX_PERIODS, MAX_SESSIONS, MAX_WEEKS } from '../../domain/timetable/limits.js';
import { WEEKDAYS } from '../../domain/time/dates.js';
import { squeeze } from '../html/text.js';
import { PageRefused } from '../limits.js';
import { bellTable, inferPeriods, periodsDuring } from './bells.js';
import { mergeSessions } from './merge.js';
import { tidyLocation, tidyName, tidyTeachers } from './tidy.js';
import { mergeUnscheduled } from './unscheduled.js';

const LONGEST_UNREAD = 300;

const tidied = (entry) => ({
  name: tidyName(entry.name),
  type: entry.type ?? null,
  weekday: entry.weekday,
  periods: entry.periods ?? [],
  weeks: entry.weeks ?? [],
  location: tidyLocation(entry.location),
  teachers: tidyTeachers(entry.teacher),
  clock: entry.clock,
  mayRepeat: entry.mayRepeat,
  text: entry.text,
});

/** Gives periods to the entries that have only clock times, from the portal's bells or else by their order. */
function numberPeriods(entries, statedBells) {
  const bells = bellTable(statedBells);
  const clocked = entries.filter((entry) => entry.clock && entry.periods.length === 0);
  if (bells || clocked.length === 0) {
    for (const entry of clocked) entry.periods = periodsDuring(bells, entry.clock);
    return { bells, bellsInferred: false };
  }
  const inferred = inferPeriods(clocked.map((entry) => entry.clock));
  for (const entry of clocked) entry.periods = inferred.periodsAt(entry.clock);
  return { bells: bellTable(inferred.bells), bellsInferred: true };
}

function sortEntries(entries) {
  const timed = [];
  const untimed = [];
  const unread = new Set();
  for (const entry of entries) {
    const { name, weekday, text } = entry;
    const weeks = entry.weeks.filter((week) => week <= MAX_WEEKS);
    const periods = entry.periods.filter((period) => period <= MAX_PERIODS);
    const isNamed = name && name.length <= MAX_NAME_LENGTH;
    const isTimed = isNamed && WEEKDAYS.includes(weekday) && periods.length > 0 && weeks.length > 0;
    const isUntimed = isNamed && !weekday && entry.periods.length === 0 && !entry.clock;
    if (isTimed) timed.push({ ...entry, periods, weeks });
    if (isUntimed) untimed.push({ ...entry, weeks });
    // What lies beyond the longest semester or day is reported, and the rest of the entry kept.
    const isWhole = weeks.length === entry.weeks.length && periods.length === entry.periods.length;
    if (!isWhole || !(isTimed || isUntimed)) unread.add(squeeze(text.slice(0, LONGEST_UNREAD)));
  }
  return { timed, untimed, unread: [...unread].filter(Boolean).map((text) => ({ text })) };
}

/** `{ sessions, unscheduled, unread, bells, bellsInferred, weeksAssumed }` from the entries and bells of all pages. */
export function assemble(found, statedBells) {
  const entries = found.map(tidied);
  const bells = numberPeriods(entries, statedBells);
  const { timed, untimed, unread } = sortEntries(entries);
  const sessions = mergeSessions(timed);
  const unscheduled = mergeUnscheduled(untimed, timed);
  if (sessions.length + unscheduled.length > MAX_SESSIONS) throw new PageRefused('tooMany');
  return { sessions, unscheduled, unread, ...bells, weeksAssumed: found.some((entry) => entry.weeksAssumed) };
}
