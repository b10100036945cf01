// Readers give bells as `{ period, start, end }`, in any order and with gaps.
import { groupsOf } from '../../domain/groupBy.js';
import { halfWidth } from '../../domain/notation/spelling.js';
import { clockTimeOf, isClockTime, minutesOf } from '../../domain/time/clock.js';
import { MAX_PERIODS } from '../../domain/timetable/limits.js';
import { ascending, range } from '../../domain/timetable/numbers.js';

const USUAL_MINUTES = 45;
const MINUTES_WITH_BREAK = 55;
const CLOCK_SPAN = /(\d{1,2}:\d\d)(?::\d\d)?[\s~至到-]{1,5}(\d{1,2}:\d\d)(?::\d\d)?/;

/** `08:05` from `8:05`, `08:05:00`, `0805` or the number 805. */
export function clockOf(value) {
  const [, hours, minutes] = /^(\d{1,2}):?(\d\d)(?::\d\d)?$/.exec(String(value).trim()) ?? [];
  const time = `${hours?.padStart(2, '0')}:${minutes}`;
  return isClockTime(time) ? time : null;
}

/** `{ start, end }` for two times in any of those forms, if the first is the earlier. */
export function clockSpanOf(from, to) {
  const [start, end] = [clockOf(from), clockOf(to)];
  return start && end && start < end ? { start, end } : undefined;
}

/** `{ start, end, rest }` for text that holds `08:00-09:40`. */
export function clockSpanIn(text) {
  const match = CLOCK_SPAN.exec(halfWidth(text));
  const span = match ? clockSpanOf(match[1], match[2]) : undefined;
  return span && { ...span, rest: text.slice(match.index + match[0].length).replace(/^[\s,，>)）]+/, '') };
}

export const bellOf = (period, start, end) => ({ period: Number(period), start: clockOf(start), end: clockOf(end) });

/** Where several periods share one pair of times, the breaks between them are estimated. */
function spread(periods, { start, end }) {
  const total = minutesOf(end) - minutesOf(start);
  const length = periods.length === 1 ? total : Math.min(USUAL_MINUTES, Math.floor(total / periods.length));
  return periods.map((period, index) => {
    const from = minutesOf(start) + Math.round(((total - length) * index) / Math.max(periods.length - 1, 1));
    return { period, start: clockTimeOf(from), end: clockTimeOf(from + length) };
  });
}

/** A label has a pair of times for each of its periods, or one for them all. */
function spansOfLabel({ periods, text }) {
  const spans = [];
  for (let span = clockSpanIn(text); span; span = clockSpanIn(span.rest)) spans.push(span);
  const isOwn = spans.length === periods.length && spans.every((span, i) => i === 0 || spans[i - 1].end <= span.start);
  return spans.length > 0 ? periods.map((period, index) => ({ period, ...spans[isOwn ? index : 0] })) : [];
}

/** The bells of labels, each `{ periods, text }`. Several rows may repeat the times of the class that they make up. */
export const bellsOfLabels = (labels) =>
  groupsOf(labels.flatMap(spansOfLabel), ({ start, end }) => start + end).flatMap((same) =>
    spread(ascending(same.map(({ period }) => period)), same[0]),
  );

/** `[{ start, end } | null]` by period, or null with no bells. The first bell given for a period holds. */
export function bellTable(bells) {
  const table = [];
  for (const { period, start, end } of bells) {
    const isPeriod = Number.isInteger(period) && period >= 1 && period <= MAX_PERIODS;
    if (isPeriod && start && end && start < end) table[period - 1] ??= { start, end };
  }
  return table.length > 0 ? Array.from(table, (bell) => bell ?? null) : null;
}

const lengthOf = ({ start, end }) => minutesOf(end) - minutesOf(start);

const countOf = (clock) => Math.min(clock.count || Math.round(lengthOf(clock) / MINUTES_WITH_BREAK) || 1, MAX_PERIODS);

/** Numbers the periods of a day from the clock times of its classes. Gives each start time's period, and the bells. */
export function inferPeriods(clocks) {
  const distinct = new Map(clocks.map((clock) => [`${clock.start} ${clock.end}`, clock]));
  const firstPeriods = new Map();
  const bells = [];
  for (const key of [...distinct.keys()].sort()) {
    const clock = distinct.get(key);
    // A class that starts while another runs shares that period's number.
    const running = bells.findIndex((bell) => bell.end > clock.start);
    const first = firstPeriods.get(clock.start) ?? (running < 0 ? bells.length : running) + 1;
    firstPeriods.set(clock.start, first);
    if (bells.length > MAX_PERIODS) continue;
    for (const bell of spread(range(first, first + countOf(clock) - 1), clock)) bells[bell.period - 1] ??= bell;
  }
  const periodsAt = (clock) => range(firstPeriods.get(clock.start), firstPeriods.get(clock.start) + countOf(clock) - 1);
  return { bells, periodsAt };
}

/** The periods of a known bell table that a class's clock times overlap. */
export const periodsDuring = (table, { start, end }) =>
  table.flatMap((bell, index) => (bell && bell.start < end && start < bell.end ? [index + 1] : []));
