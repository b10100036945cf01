// Rules for single values, shared by every schema.
import * as v from 'valibot';
import { datePart, isClockTime, timePart } from '../time/clock.js';
import { isCalendarDate } from '../time/dates.js';
import { say } from './validate.js';

// PostgreSQL cannot store NUL, and nobody types it.
const printable = v.check((text) => !text.includes('\0'));

// A field's length limit can cut an emoji in two, and neither database can store the half that is left.
const wholeCharacters = v.transform((text) => text.replace(/[\ud800-\udfff]/gu, ''));

export const text = (max) => v.pipe(v.string(), wholeCharacters, v.trim(), v.maxLength(max), printable);

export const requiredText = (max) => v.pipe(text(max), v.nonEmpty());

export const optionalText = (max) => v.nullish(text(max), '');

export const wholeNumber = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const calendarDate = v.pipe(v.string(), v.check(isCalendarDate, say('Choose a date')));

export const clockTime = v.pipe(v.string(), v.check(isClockTime, say('Choose a time')));

export const moment = v.pipe(
  v.string(),
  v.check(
    (value) =>
      value.length === 16 && value[10] === 'T' && isCalendarDate(datePart(value)) && isClockTime(timePart(value)),
    say('Choose a date and a time'),
  ),
);

/** Any ISO 8601 date or instant, as the UTC instant that the server stores. */
export const instant = v.pipe(
  v.string(),
  v.check(
    (value) => isCalendarDate(datePart(value)) && /^[12].{9}(T|$)/.test(value) && !isNaN(Date.parse(value)),
    say('Choose a date'),
  ),
  v.transform((value) => new Date(value).toISOString()),
);

export const termKey = v.pipe(v.string(), v.regex(/^\d{4}-\d{4}-[1-3]$/, say('Choose a term')));

/** A rule over several fields that reports at the last one named. It is tried once those fields are right themselves. */
export const across = (fields, holds, message) =>
  v.forward(
    // v.partialCheck would also try values of the right type that broke their own rules.
    v.rawCheck(({ dataset: { value, issues = [] }, addIssue }) => {
      const isReady = issues.every(({ path }) => path && !fields.includes(path[0].key));
      if (isReady && !holds(value)) addIssue({ message });
    }),
    [fields.at(-1)],
  );
