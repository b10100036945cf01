import * as v from 'valibot';
import { weekdayOf } from '../time/dates.js';
import {
  COURSE_TYPES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PERIODS,
  MAX_WEEKS,
  USUAL_PERIODS,
} from '../timetable/limits.js';
import { ascending } from '../timetable/numbers.js';
import { across, calendarDate, clockTime, optionalText, requiredText, wholeNumber } from './fields.js';
import { say } from './validate.js';

const bell = v.pipe(
  v.object({ start: clockTime, end: clockTime }),
  across(['start', 'end'], ({ start, end }) => start < end, say('The end must be after the start')),
);

export const bellTable = v.pipe(
  v.array(bell),
  v.check((bells) => bells.length >= USUAL_PERIODS && bells.length <= MAX_PERIODS, say('A day has 12 to 16 periods')),
);

export const semesterFields = {
  name: requiredText(60),
  startMonday: v.pipe(
    calendarDate,
    v.check((date) => weekdayOf(date) === 1, say('Choose a Monday')),
  ),
  weekCount: wholeNumber(1, MAX_WEEKS),
  bells: bellTable,
};

/** The semester form. A semester cannot shrink from under the sessions that it holds. */
export const semesterSchema = (sessions = []) =>
  v.pipe(
    v.object(semesterFields),
    across(
      ['weekCount'],
      ({ weekCount }) => sessions.every((session) => session.weeks.at(-1) <= weekCount),
      say('Some classes meet after that week'),
    ),
    across(
      ['bells'],
      ({ bells }) => sessions.every((session) => session.endPeriod <= bells.length),
      say('Some classes use a removed period'),
    ),
  );

/** A session within a semester's weeks and periods, or within the largest semester when none is given. */
export function sessionSchema({ weekCount = MAX_WEEKS, periodCount = MAX_PERIODS } = {}) {
  return v.pipe(
    v.object({
      name: requiredText(MAX_NAME_LENGTH),
      type: v.picklist(COURSE_TYPES),
      weekday: wholeNumber(1, 7),
      startPeriod: wholeNumber(1, periodCount),
      endPeriod: wholeNumber(1, periodCount),
      weeks: v.pipe(
        v.array(wholeNumber(1, weekCount)),
        v.nonEmpty(say('Choose at least one week')),
        v.transform(ascending),
      ),
      location: optionalText(MAX_NAME_LENGTH),
      teacher: optionalText(MAX_NAME_LENGTH),
      notes: optionalText(MAX_NOTES_LENGTH),
    }),
    across(
      ['startPeriod', 'endPeriod'],
      ({ startPeriod, endPeriod }) => startPeriod <= endPeriod,
      say('The end period cannot be before the start period'),
    ),
  );
}

/** A semester as the device keeps it: only what the screens would fail without is demanded. */
export const storedSemester = v.pipe(
  v.object({
    ...semesterFields,
    id: v.string(),
    sessions: v.array(sessionSchema()),
    unscheduled: v.array(v.object({ name: v.string(), type: v.picklist(COURSE_TYPES), weeks: v.array(v.number()) })),
  }),
  v.check(({ sessions, bells }) => sessions.every((session) => session.endPeriod <= bells.length)),
);
