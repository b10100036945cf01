import { MAX_LENGTHS, MAX_MEETINGS, meetingSchema } from '../schemas/elective.js';
import { validate } from '../schemas/validate.js';
import { readClockMeetings } from './clockMeetings.js';
import { isOneOff, lastsATerm, placeMeetings } from './datedMeetings.js';
import { spansIn, withoutDates } from './dateSpans.js';
import { readPeriodMeetings } from './periodMeetings.js';

// `Mon 9-11` is more likely hours than periods, and stays text. `周一 9-11` is periods.
const MAY_NAME_PERIODS = /[\u4e00-\u9fa5]|\bperiod|\bp ?\d/i;
// Beside these, a date is not one on which the class meets.
const REMARK = /[起始除停]|开课|截止|\b(from|start|begin|end|until|thro?u|except|no )/i;

function readMeetings(text, is24Hour) {
  const byPeriods = MAY_NAME_PERIODS.test(text) ? readPeriodMeetings(text) : [];
  return byPeriods.length > 0 ? byPeriods : readClockMeetings(text, is24Hour);
}

/** Null where it is not known which dates go with which meeting. */
function datedLine({ line, spans }, is24Hour) {
  const meetings = readMeetings(withoutDates(line), is24Hour);
  if (spans.length === 0) return meetings.length > 0 || !/\d/.test(line) ? meetings : null;
  if (meetings.length === 0) return spans.every(lastsATerm) ? [] : null;
  const isRemark = REMARK.test(line) && spans.some((span) => span?.days === 1);
  if (meetings.every(({ weeks }) => weeks.length > 0)) {
    const isOneDayOfMany = !isRemark && spans.length === 1 && isOneOff(spans[0]) && meetings[0].weeks.length > 1;
    return isOneDayOfMany ? null : meetings;
  }
  if (isRemark || spans.includes(null) || (meetings.length > 1 && spans.length > 1)) return null;
  return meetings.flatMap((meeting) => spans.map((dates) => ({ ...meeting, dates })));
}

function readDatedLines(text, { is24Hour, isDayFirst }) {
  const lines = text.split(/[;；\n]/).map((line) => ({ line, spans: spansIn(line, isDayFirst) }));
  if (lines.every(({ spans }) => spans.length === 0)) return readMeetings(text, is24Hour);
  const meetings = lines.flatMap((line) => datedLine(line, is24Hour));
  if (meetings.includes(null)) return [];
  // A range at the end may hold for the lines before it too.
  const isShared = ({ dates }) => dates?.days > 1 && !lastsATerm(dates);
  return meetings.some(isShared) && meetings.some(({ dates, weeks }) => !dates && weeks.length === 0) ? [] : meetings;
}

/** The meetings that a text states, each with any `dates` of its own, or none if any of them could not be a class. */
export function readDatedMeetings(text, habits = {}) {
  if (text.length > MAX_LENGTHS.timeText) return [];
  const meetings = readDatedLines(text, habits);
  const isSound = meetings.length <= MAX_MEETINGS && meetings.every((one) => validate(meetingSchema, one).value);
  return isSound ? meetings : [];
}

/** The meetings of a text alone, with no file to tell when its term starts. */
export const readTimeText = (text) => placeMeetings(readDatedMeetings(text));

/** True of a text that seems to state a time and gave no meeting, unlike `By arrangement`. */
export const isUnreadTime = ({ timeText, meetings }) => meetings.length === 0 && /\d|节/.test(timeText);
