// A row's time columns become one text, which students can read and the grammar then parses.
import { parseWeekday } from '../notation/weekday.js';
import { parseWeeks, weeksOfBits } from '../notation/weeks.js';
import { ascending, formatRun, runsOf } from '../timetable/numbers.js';
import { datesOfCell, MONTHS } from './dateSpans.js';
import { readDatedMeetings } from './times.js';
import { readWeekdays } from './weekdays.js';

export const WORDING = {
  zh: {
    days: ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
    periods: (numbers) => `第${numbers}节`,
    weeks: (numbers) => `${numbers}周`,
  },
  en: {
    days: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    periods: (numbers) => `periods ${numbers}`,
    weeks: (numbers) => `weeks ${numbers}`,
  },
};

const BARE_NUMBERS = /^\d[\d ,，、~-]*$/;
const SEVERAL_RANGES = /-\d+节?[,，、] ?第?\d/;
const EMPTY_ENTRIES = /^(; )+|; (?=; |$)/g;
const TICK = /^(y|yes|x|true|√|✓|是)$/i;
const NO_TICK = /^(n|no|false|0|否)?$/i;

const DATE =
  /^(?:20\d\d[-/年])?(\d\d?)月(\d\d?)日$|^20\d\d[-/](\d\d?)[-/](\d\d?)$|^(\d\d?)-([a-z]{3})$|^([a-z]{3})-(\d\d)$/i;

/** A spreadsheet turns `3-4` into a date: `3月4日`, `4-Mar`, `Mar-04` or `2026-03-04`. A range can only run upward. */
function undated(cell) {
  const parts = DATE.exec(cell)?.slice(1).filter(Boolean) ?? [];
  const numbers = ascending(parts.map((part) => Number(part) || MONTHS.indexOf(part.toLowerCase()) + 1));
  return numbers.length === 2 && numbers[0] > 0 ? numbers.join('-') : cell;
}

function dayText(cell, wording) {
  const days = /^[1-7]([ ,，、]+[1-7])*$|^0[1-7]$/.test(cell)
    ? cell.match(/[1-7]/g).map(parseWeekday)
    : readWeekdays(cell);
  return days.length > 0 ? days.map((day) => wording.days[day - 1]).join(',') : cell;
}

function periodText(cell, wording, count) {
  const periods = undated(cell);
  if (count > 1 && /^\d+$/.test(periods)) return wording.periods(formatRun(+periods, +periods + +count - 1));
  return BARE_NUMBERS.test(periods) ? wording.periods(periods) : periods;
}

const MAY_LIMIT_WEEKS = /[\d一二三四五六七八九十半]|^[单双]周?$|^odd|^even/i;

// A column that marks odd and even weeks by a number has no agreed code.
const CODED_PARITY = /\d-\d+周?-[12]$/;

/** Null where the cell says something of the weeks that cannot be read. */
function weekText(cell, wording) {
  const text = undated(cell);
  const weeks = /^[01]{8,}$/.test(text) ? weeksOfBits(text, 1) : parseWeeks(text);
  if (weeks.length === 0 || DATE.test(text) || CODED_PARITY.test(text)) return MAY_LIMIT_WEEKS.test(text) ? null : '';
  if (/周|week/i.test(text.replace(/[单双全]周/, ''))) return text;
  const runs = runsOf(weeks).map((run) => formatRun(...run));
  return wording.weeks(runs.join(','));
}

/** With a column for each weekday, a cell either ticks the day or holds that day's periods. */
function dayColumnTexts(days, wording) {
  const held = days.filter(({ cell }) => !NO_TICK.test(cell));
  if (held.every(({ cell, weekday }) => TICK.test(cell) || cell === '1' || readWeekdays(cell)[0] === weekday)) {
    return { weekday: held.map(({ weekday }) => wording.days[weekday - 1]).join(',') };
  }
  return {
    time: held.map(({ cell, weekday }) => `${wording.days[weekday - 1]} ${periodText(cell, wording)}`).join('; '),
  };
}

const spaced = (...parts) => parts.filter(Boolean).join(' ');

/** Columns that list several meetings do so in step: `1;3` beside `1-2;5-6`. */
function inStep(cells) {
  // A bar in one column alone parts the days from their hours: `M W | 9:15 AM - 10:20 AM`.
  const separator = cells.filter((cell) => cell.includes('|')).length > 1 ? / ?[;；\n|] ?/ : / ?[;；\n] ?/;
  const lists = cells.map((cell) => cell.split(separator));
  const length = Math.max(...lists.map((list) => list.length));
  if (lists.some((list) => list.length !== 1 && list.length !== length)) return [cells];
  return Array.from({ length }, (_, at) => lists.map((list) => list[at] ?? list[0]));
}

/** Null where a date cannot be read. A range with one end says nothing. */
function dateText(cells) {
  const dates = cells.every((cell) => /\p{N}/u.test(cell)) ? cells.map(datesOfCell) : [];
  return dates.includes('') ? null : [...new Set(dates)].join(' ~ ');
}

function lineOf([day, period, count, from, to, rest, week, ...dateCells], wording) {
  // Some exports mark a class with no time by the same start and end.
  const clock = period || from === to ? '' : [from, to].filter(Boolean).join('-');
  // Beside a weekday, bare numbers are periods in Chinese and more likely hours in English.
  const namesPeriods = day && (wording === WORDING.zh || /\p{Script=Han}/u.test(day));
  const days = dayText(day, wording);
  const when = spaced(days, periodText(period, wording, count), clock, namesPeriods ? periodText(rest, wording) : rest);
  const weeks = weekText(week, wording);
  // `1,3` beside `1-2,5-6` may be two meetings or four.
  const mayPair = days.includes(',') && SEVERAL_RANGES.test(period || (namesPeriods ? rest : ''));
  const dates = dateText(dateCells);
  return {
    text: when && spaced(when, weeks ?? week, dates ?? spaced(...dateCells)),
    isDoubtful: Boolean(when) && (weeks === null || dates === null || mayPair),
  };
}

/** Gives `{ timeText, meetings }`. Weeks alone are no time, and a weeks column yields to weeks within the time. */
export function readTimes({ days, ...columns }, { wording, ...habits }) {
  const { weekday, periods, periodCount, start, end, time, weeks, dates } =
    days.length > 0 ? withDays(columns, days, wording) : columns;
  const stated = readDatedMeetings(time, habits);
  if (stated.some((meeting) => meeting.weeks.length > 0))
    return { timeText: time.replace(EMPTY_ENTRIES, ''), meetings: stated };
  const cells = [weekday, periods, periodCount, start, end, time, weeks, ...dates];
  const lines = inStep(cells).map((line) => lineOf(line, wording));
  const timeText = [...new Set(lines.map(({ text }) => text))].filter(Boolean).join('; ');
  return { timeText, meetings: lines.some((line) => line.isDoubtful) ? [] : readDatedMeetings(timeText, habits) };
}

function withDays(columns, days, wording) {
  const { weekday, time } = dayColumnTexts(days, wording);
  return { ...columns, weekday: columns.weekday || (weekday ?? ''), time: columns.time || (time ?? '') };
}
