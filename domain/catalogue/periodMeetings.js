// Meetings given by periods. The timetable's grammar reads them, once a registrar's shorthand is written out.
import { scanTimes } from '../notation/meetings.js';
import { periodRuns } from '../notation/periods.js';
import { halfWidth } from '../notation/spelling.js';

const WEEKDAY = '(?:星期|周|(?<![\\u4e00-\\u9fa5]))([一二三四五六日])';
const NUMBERS = '\\d{1,2}(?:(?:[,~]|--?)\\d{1,2}){0,16}';
// `三7-8`, `周三 7-8双周` and `周三7-8,周五…` name periods, where `周三 1-16周` and `周三 7:30` do not.
const SHORTHAND = new RegExp(
  `${WEEKDAY} ?(${NUMBERS})(?![\\d:.~-]|,\\d| ?[大小]?节|(?:\\([单双]\\))?\\(?周(?![一二三四五六日])|[单双]?周 ?第?${NUMBERS}节)`,
  'g',
);
const PARITY = /^\(?([单双])(?:周|(?![\u4e00-\u9fa5]))\)? ?/;

/** A 单 or 双 after the periods picks from the weeks. With no weeks to pick from, they are unknown: null. */
function weeksOf({ weeks = [], after }) {
  const [, parity] = PARITY.exec(after) ?? [];
  const picked = parity ? weeks.filter((week) => week % 2 === Number(parity === '单')) : weeks;
  return parity && picked.length === 0 ? null : picked;
}

const timesIn = (text) => scanTimes(halfWidth(text).replace(SHORTHAND, '周$1第$2节'));

/** Empty unless every time in the text is whole, since part of a schedule would pass for all of it. */
export function readPeriodMeetings(text) {
  const times = timesIn(text).map((time) => ({ ...time, weeks: weeksOf(time) }));
  if (!times.every(({ weekday, periods, weeks }) => weekday && periods?.length > 0 && weeks)) return [];
  return times.flatMap(({ weekday, periods, weeks }) => periodRuns(periods).map((run) => ({ weekday, ...run, weeks })));
}

/** A column of "time and place" has each room after its time. */
export function roomsIn(text) {
  const rooms = timesIn(text).map(({ after }) => after.replace(PARITY, ''));
  return [...new Set(rooms)].filter(Boolean).join(', ');
}
