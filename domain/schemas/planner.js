import * as v from 'valibot';
import { overlapsClass } from '../planner/dayPlan.js';
import {
  CATEGORIES,
  MAX_CHUNK_MINUTES,
  MAX_DAYS_TO_DEADLINE,
  MAX_TASK_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_CHUNK_MINUTES,
  REMINDER_MINUTES,
} from '../planner/limits.js';
import { classSpan } from '../planner/spans.js';
import { momentOf } from '../time/clock.js';
import { daysBetween } from '../time/dates.js';
import { classesOn } from '../timetable/classesOn.js';
import { across, calendarDate, clockTime, requiredText, wholeNumber } from './fields.js';
import { say } from './validate.js';

const title = requiredText(MAX_TITLE_LENGTH);
const reminderMin = v.nullable(v.picklist(REMINDER_MINUTES));

/** The item form, which gives a plan item's own fields. An item lies within one day. */
export const planItemSchema = (calendar) =>
  v.pipe(
    v.object({
      title,
      category: v.picklist(CATEGORIES),
      date: calendarDate,
      start: clockTime,
      end: clockTime,
      reminderMin,
    }),
    across(['start', 'end'], ({ start, end }) => start < end, say('The end must be after the start')),
    across(
      ['date', 'end', 'start'],
      (form) => form.start >= form.end || !overlapsClass(classesOn(calendar, form.date), classSpan(form)),
      say('Overlaps a class'),
    ),
    v.transform(({ date, start, end, ...rest }) => ({
      ...rest,
      start: momentOf(date, start),
      end: momentOf(date, end),
    })),
  );

/** The split form, whose date and time give the deadline. */
export const splitTaskSchema = (now) =>
  v.pipe(
    v.object({
      title,
      date: v.pipe(
        calendarDate,
        v.check((date) => daysBetween(now, date) <= MAX_DAYS_TO_DEADLINE, say('Choose a deadline within a year')),
      ),
      time: clockTime,
      totalMin: wholeNumber(1, MAX_TASK_MINUTES),
      chunkMin: wholeNumber(MIN_CHUNK_MINUTES, MAX_CHUNK_MINUTES),
      reminderMin,
    }),
    across(['time', 'date'], ({ date, time }) => momentOf(date, time) > now, say('This deadline has passed')),
    v.transform(({ date, time, ...rest }) => ({ ...rest, deadline: momentOf(date, time) })),
  );

// Checks only what the app relies on, and cheaply, since every item is read at launch.
const storedMoment = v.pipe(v.string(), v.isoDateTime());

export const storedPlan = v.object({
  items: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      category: v.picklist(CATEGORIES),
      start: storedMoment,
      end: storedMoment,
      reminderMin: v.nullable(v.number()),
      parentTaskId: v.nullable(v.string()),
      done: v.boolean(),
      order: v.number(),
    }),
  ),
  tasks: v.array(v.object({ id: v.string(), title: v.string(), deadline: storedMoment })),
});

/** Where a proposed chunk should start instead. */
export const chunkStartSchema = v.object({ date: calendarDate, start: clockTime });
