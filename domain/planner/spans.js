// A span is `{ from, to }` in minutes after one day's midnight. It includes `from` and leaves out `to`.
import { clockTimeOf, minutesOf, momentOf, timePart } from '../time/clock.js';
import { STEP_MINUTES } from './limits.js';

export const PLANNING_HOURS = { from: 8 * 60, to: 22 * 60 };

export const lengthOf = ({ from, to }) => to - from;

export const overlap = (a, b) => a.from < b.to && b.from < a.to;

export const minuteOfDay = (moment) => minutesOf(timePart(moment));

/** The first round minute of the day that is not before `now`. */
export const nextStep = (now) => Math.ceil(minuteOfDay(now) / STEP_MINUTES) * STEP_MINUTES;

export const classSpan = ({ start, end }) => ({ from: minutesOf(start), to: minutesOf(end) });

export const itemSpan = ({ start, end }) => ({ from: minuteOfDay(start), to: minuteOfDay(end) });

export const momentsOf = (date, { from, to }) => ({
  start: momentOf(date, clockTimeOf(from)),
  end: momentOf(date, clockTimeOf(to)),
});

/** The parts of `window` that no busy span covers, earliest first. */
export function gapsIn(window, busy) {
  const gaps = [];
  let from = window.from;
  for (const span of [...busy].sort((a, b) => a.from - b.from)) {
    gaps.push({ from, to: Math.min(span.from, window.to) });
    from = Math.max(from, span.to);
  }
  return [...gaps, { from, to: window.to }].filter((gap) => lengthOf(gap) > 0);
}
