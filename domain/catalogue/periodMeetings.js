// Meetings given by periods. The timetable's grammar reads them, once a registrar's shorthand is written out.
import { scanTimes } from '../notation/meetings.js';
import { periodRuns } from '../notation/periods.js';
import { halfWidth } from '../notation/spelling.js';
import { parseWeeks } from '../notation/weeks.js';
import { PARITY, pickWeeks } from './parity.js';

const DAY = '[一二三四五六日]';
const WEEKDAY = `(?:星期|周)(${DAY})`;
const BARE_WEEKDAY = new RegExp(`(?<![\\u4e00-\\u9fa5])${DAY}(?= ?第?\\d{1,2}(?![\\d:]))`, 'g');
const NUMBERS = '\\d{1,2}(?:(?:[,~]|--?)\\d{1,2}){0,16}';
// `三7-8`, `周三 7-8双周` and `周三7-8,周五…` name periods, where `周三 1-16周` and `周三 7:30` do not.
const SHORTHAND = new RegExp(
  `${WEEKDAY} ?(${NUMBERS})(?![\\d:.~-]|,\\d| ?[大小]?节|(?:\\([单双]\\))?\\(?周(?![一二三四五六日])|[单双]?周 ?第?${NUMBERS}节)`,
  'g',
);

// `3(6,7)` is Wednesday's periods 6 and 7.
const NUMBERED_DAY = new RegExp(`(?<=: ?|\\) )([1-7])\\((${NUMBERS})\\)`, 'g');
const NUMBERED_DAY_BY_CLOCK = / [1-7]\(\d\d?:\d\d/;
// `[1-5单 8 10-12]`
const SPACED_WEEKS = /(?<=节 ?\[)[\d单双-]{1,6}(?: [\d单双-]{1,6}){1,20}(?=\])/g;

const spelledWeeks = (list) =>
  list
    .split(' ')
    .map((part) => parseWeeks(part).join() || '0-0')
    .join();

const writtenOut = (text) =>
  halfWidth(text)
    .replace(NUMBERED_DAY, '星期$1第$2节')
    .replace(SPACED_WEEKS, spelledWeeks)
    .replace(BARE_WEEKDAY, '周$&')
    .replace(SHORTHAND, '周$1第$2节');

/** Lines that are whole are read apart, or the weeks that lead one would go to the last time of the line before. */
function timesIn(text) {
  const plain = writtenOut(text);
  const isWhole = (times) =>
    times.length > 0 && times.every(({ weekday, periods, weeks }) => weekday && periods && weeks);
  for (const separator of [/[;\n]/, '\n']) {
    const lines = plain
      .split(separator)
      .filter((line) => line.trim())
      .map(scanTimes);
    if (lines.length === 1 || lines.every(isWhole)) return lines.flat();
  }
  return scanTimes(plain);
}

/** Empty unless every time in the text is whole, since part of a schedule would pass for all of it. */
export function readPeriodMeetings(text) {
  if (NUMBERED_DAY_BY_CLOCK.test(text)) return [];
  const times = timesIn(text).map((time) => ({ ...time, weeks: pickWeeks(time.weeks, time.parity ?? time.after) }));
  if (!times.every(({ weekday, periods, weeks }) => weekday && periods?.length > 0 && weeks)) return [];
  // A time without weeks, among times that have them, may be an exam or may share its neighbour's.
  if (new Set(times.map(({ weeks }) => weeks.length > 0)).size > 1) return [];
  return times.flatMap(({ weekday, periods, weeks }) => periodRuns(periods).map((run) => ({ weekday, ...run, weeks })));
}

// A teacher with their staff number leads the next time.
const NOT_A_ROOM = /每周 ?|:$|(?:^| )\S+\(\d{5,}\)$/g;

/** A column of "time and place" has each room after its time. */
export function roomsIn(text) {
  const rooms = timesIn(text).map(({ after }) => after.replace(PARITY, '').replace(NOT_A_ROOM, ''));
  return [...new Set(rooms)].filter(Boolean).join(', ');
}
