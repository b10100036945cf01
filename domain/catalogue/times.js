// A row's time columns become one text, which students can read and the grammar then parses.
import { parseMeetings } from '../notation/meetings.js';
import { parseWeekday } from '../notation/weekday.js';
import { parseWeeks, weeksOfBits } from '../notation/weeks.js';
import { MAX_LENGTHS, MAX_MEETINGS, meetingSchema } from '../schemas/elective.js';
import { validate } from '../schemas/validate.js';
import { formatRun, runsOf } from '../timetable/numbers.js';
import { readClockMeetings } from './clockMeetings.js';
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
// `Mon 9-11` is more likely hours than periods, and stays text. `周一 9-11` is periods.
const MAY_NAME_PERIODS = /[\u4e00-\u9fa5]|\bperiod|\bp ?\d/i;
const TICK = /^(y|yes|x|true|√|✓|是)$/i;
const NO_TICK = /^(n|no|false|0|否)?$/i;

/** The meetings that a text states, or none if any of them could not be a class. */
export function readTimeText(text) {
  if (text.length > MAX_LENGTHS.timeText) return [];
  const byPeriods = MAY_NAME_PERIODS.test(text) ? parseMeetings(text) : [];
  const meetings = byPeriods.length > 0 ? byPeriods : readClockMeetings(text);
  const isSound = meetings.length <= MAX_MEETINGS && meetings.every((one) => validate(meetingSchema, one).value);
  return isSound ? meetings : [];
}

function dayText(cell, wording) {
  const days = /^[1-7]([ ,，、]+[1-7])*$|^0[1-7]$/.test(cell)
    ? cell.match(/[1-7]/g).map(parseWeekday)
    : readWeekdays(cell);
  return days.length > 0 ? days.map((day) => wording.days[day - 1]).join(',') : cell;
}

const periodText = (cell, wording) => (BARE_NUMBERS.test(cell) ? wording.periods(cell) : cell);

function weekText(cell, wording) {
  const weeks = /^[01]{8,}$/.test(cell) ? weeksOfBits(cell, 1) : parseWeeks(cell);
  if (weeks.length === 0 || /周|week/i.test(cell.replace(/[单双全]周/, ''))) return weeks.length > 0 ? cell : '';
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
  const lists = cells.map((cell) => cell.split(/ ?[;；\n|] ?/));
  const length = Math.max(...lists.map((list) => list.length));
  if (lists.some((list) => list.length !== 1 && list.length !== length)) return [cells];
  return Array.from({ length }, (_, at) => lists.map((list) => list[at] ?? list[0]));
}

/** Gives `{ timeText, meetings }`. Weeks alone are no time, and a weeks column yields to weeks within the time. */
export function readTimes({ days, ...columns }, wording) {
  const { weekday, periods, start, end, time, weeks } = days.length > 0 ? withDays(columns, days, wording) : columns;
  const statesWeeks = readTimeText(time).some((meeting) => meeting.weeks.length > 0);
  if (statesWeeks) return { timeText: time, meetings: readTimeText(time) };
  const lines = inStep([weekday, periods, start, end, time, weeks]).map(([day, period, from, to, rest, week]) => {
    // Some exports mark a class with no time by the same start and end.
    const clock = period || from === to ? '' : [from, to].filter(Boolean).join('-');
    const when = spaced(
      dayText(day, wording),
      periodText(period, wording),
      clock,
      day && wording === WORDING.zh ? periodText(rest, wording) : rest,
    );
    return when && spaced(when, weekText(week, wording));
  });
  const timeText = lines.filter(Boolean).join('; ');
  return { timeText, meetings: readTimeText(timeText) };
}

function withDays(columns, days, wording) {
  const { weekday, time } = dayColumnTexts(days, wording);
  return { ...columns, weekday: columns.weekday || (weekday ?? ''), time: columns.time || (time ?? '') };
}
