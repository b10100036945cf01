import { MAX_LENGTHS, MAX_MEETINGS, meetingSchema } from '../schemas/elective.js';
import { validate } from '../schemas/validate.js';
import { readClockMeetings } from './clockMeetings.js';
import { readPeriodMeetings } from './periodMeetings.js';

// `Mon 9-11` is more likely hours than periods, and stays text. `周一 9-11` is periods.
const MAY_NAME_PERIODS = /[\u4e00-\u9fa5]|\bperiod|\bp ?\d/i;

/** The meetings that a text states, or none if any of them could not be a class. */
export function readTimeText(text, is24Hour = false) {
  if (text.length > MAX_LENGTHS.timeText) return [];
  const byPeriods = MAY_NAME_PERIODS.test(text) ? readPeriodMeetings(text) : [];
  const meetings = byPeriods.length > 0 ? byPeriods : readClockMeetings(text, is24Hour);
  const isSound = meetings.length <= MAX_MEETINGS && meetings.every((one) => validate(meetingSchema, one).value);
  return isSound ? meetings : [];
}

/** True of a text that seems to state a time and gave no meeting, unlike `By arrangement`. */
export const isUnreadTime = ({ timeText, meetings }) => meetings.length === 0 && /\d|节/.test(timeText);
