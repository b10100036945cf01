// Meetings given by the clock, such as `MWF 9:00-9:50 AM; R 2-4pm` or `周三 18:30-20:05`.
import { distinct } from '../groupBy.js';
import { scanTimes } from '../notation/meetings.js';
import { halfWidth } from '../notation/spelling.js';
import { clockTimeOf } from '../time/clock.js';
import { pickWeeks } from './parity.js';
import { readWeekdays } from './weekdays.js';

const CLOCK = '(\\d{1,2})(?:[:.]?([0-5]\\d)(?::\\d\\d)?)? ?(?:([ap])(?:\\.?m\\.?)?(?![a-z]))?';
const CLOCK_RANGE = new RegExp(`(?<![\\d:-])${CLOCK} ?(?:[-~至]|to) ?${CLOCK}(?![\\d-])`, 'gi');
const NOON = 12 * 60;
// On a 12-hour clock without AM or PM, an hour before this one is in the afternoon.
const FIRST_MORNING_HOUR = 7;
const MAX_DAY_WORDS = 14;

function minutesOf(hour, minute = 0, half, is24Hour) {
  const isAfternoon = half ? /p/i.test(half) : !is24Hour && hour < FIRST_MORNING_HOUR;
  if (hour > 12 || (!half && !isAfternoon)) return hour * 60 + +minute;
  return (hour % 12) * 60 + +minute + (isAfternoon ? NOON : 0);
}

function readRange([, startHour, startMinute, startHalf, endHour, endMinute, endHalf], is24Hour) {
  // `3-4` could as well be periods or weeks.
  if (!endHalf && !(startMinute && endMinute)) return null;
  let start = minutesOf(startHour, startMinute, startHalf ?? endHalf, is24Hour || endHour > 12);
  let end = minutesOf(endHour, endMinute, endHalf, is24Hour);
  if (start >= end && !startHalf && endHalf) start -= NOON;
  if (start >= end && !is24Hour && !endHalf && endHour < 12) end += NOON;
  return start >= 0 && start < end && end < 2 * NOON ? { start: clockTimeOf(start), end: clockTimeOf(end) } : null;
}

const wordsOf = (text) => text.split(/[\s;:|()[\]]+|(?<=\d周)|(?=每周)|每/).filter(Boolean);

/** The days in the longest run of words that touches the clock range. */
function daysBeside(words, take) {
  for (let count = Math.min(words.length, MAX_DAY_WORDS); count > 0; count -= 1) {
    const days = readWeekdays(take(words, count).join(' '));
    if (days.length > 0) return days;
  }
  return [];
}

function meetingsOfLine(line, is24Hour) {
  const times = scanTimes(line);
  const otherWords = times.flatMap(({ before, parity, after }) => [before, parity, after]).join(' ');
  const [stated, other] = distinct(times.map((time) => time.weeks).filter(Boolean), String);
  // Of two lists of weeks in one line, it is not known which range has which.
  const weeks = other ? null : pickWeeks(stated, times.length > 0 ? otherWords : line);
  const ranges = [...line.matchAll(CLOCK_RANGE)].filter((range) => readRange(range, is24Hour));
  const gaps = [...ranges, { index: line.length }].map(({ index }, at) =>
    wordsOf(line.slice(at && ranges[at - 1].index + ranges[at - 1][0].length, index)),
  );
  let days = [];
  return ranges.flatMap((range, at) => {
    const before = daysBeside(gaps[at], (words, count) => words.slice(-count));
    if (before.length > 0) days = before;
    else if (ranges.length === 1) days = daysBeside(gaps[1], (words, count) => words.slice(0, count));
    // `M,F 8-9am/2-3pm` may be two meetings or four.
    else if (days.length > 1) return null;
    if (days.length === 0 || !weeks) return null;
    return days.map((weekday) => ({ weekday, ...readRange(range, is24Hour), weeks }));
  });
}

/** Empty if a range has no day or unknown weeks, since part of a schedule would pass for all of it. */
export function readClockMeetings(text, is24Hour) {
  const meetings = halfWidth(text)
    .split(/[;\n]/)
    .flatMap((line) => meetingsOfLine(line, is24Hour));
  return meetings.includes(null) ? [] : meetings;
}
