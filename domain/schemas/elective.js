import * as v from 'valibot';
import { MAX_PERIODS, MAX_WEEKS } from '../timetable/limits.js';
import { ascending } from '../timetable/numbers.js';
import { across, clockTime, optionalText, requiredText, termKey, wholeNumber } from './fields.js';
import { say } from './validate.js';

export const ASSESSMENTS = ['exam', 'paper', 'project', 'attendance', 'mixed'];
export const MAX_CREDIT = 100;
const MAX_OFFERINGS = 2000;
export const MAX_MEETINGS = 100;

/** The most characters that each text of an elective or an offering may have. */
export const MAX_LENGTHS = {
  code: 60,
  name: 300,
  altName: 300,
  department: 200,
  category: 300,
  description: 10_000,
  teacher: 1000,
  location: 1000,
  timeText: 2000,
};

const when = {
  weekday: wholeNumber(1, 7),
  // No weeks means that the catalogue does not state them.
  weeks: v.nullish(v.pipe(v.array(wholeNumber(1, MAX_WEEKS)), v.transform(ascending)), []),
};

const meetingByPeriods = v.pipe(
  v.object({ ...when, startPeriod: wholeNumber(1, MAX_PERIODS), endPeriod: wholeNumber(1, MAX_PERIODS) }),
  v.check(({ startPeriod, endPeriod }) => startPeriod <= endPeriod),
);

const meetingByClock = v.pipe(
  v.object({ ...when, start: clockTime, end: clockTime }),
  v.check(({ start, end }) => start < end),
);

export const meetingSchema = v.union([meetingByPeriods, meetingByClock], say('This is not a class time'));

/** Where `meetings` is left out, the server reads them from `timeText`. */
export const offeringSchema = v.object({
  term: v.nullish(termKey, null),
  teacher: optionalText(MAX_LENGTHS.teacher),
  location: optionalText(MAX_LENGTHS.location),
  timeText: optionalText(MAX_LENGTHS.timeText),
  meetings: v.optional(v.pipe(v.array(meetingSchema), v.maxLength(MAX_MEETINGS, say('There are too many times')))),
});

const credit = v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_CREDIT)), null);

const electiveFields = {
  code: requiredText(MAX_LENGTHS.code),
  name: requiredText(MAX_LENGTHS.name),
  altName: optionalText(MAX_LENGTHS.altName),
  credit,
  creditMax: credit,
  department: optionalText(MAX_LENGTHS.department),
  category: optionalText(MAX_LENGTHS.category),
  description: optionalText(MAX_LENGTHS.description),
  assessment: v.nullish(v.picklist(ASSESSMENTS), null),
  archived: v.optional(v.boolean(), false),
  offerings: v.optional(
    v.pipe(v.array(offeringSchema), v.maxLength(MAX_OFFERINGS, say('There are too many offerings'))),
    [],
  ),
};

export const ELECTIVE_FIELDS = Object.keys(electiveFields);

/** A whole elective. Only the code and the name are needed; `creditMax` comes out null unless there is a range. */
export const electiveSchema = v.pipe(
  v.object(electiveFields),
  across(
    ['credit', 'creditMax'],
    ({ credit, creditMax }) => creditMax === null || (credit !== null && credit <= creditMax),
    say('The highest credit cannot be below the lowest'),
  ),
  v.transform((elective) => (elective.creditMax === elective.credit ? { ...elective, creditMax: null } : elective)),
);

const withoutDefault = (field) => ('wrapped' in field ? v[field.type](field.wrapped) : v.optional(field));

/** An administrator's edit: only the fields named change. `release` hands entered values back to imports. */
export const electiveEditSchema = v.object({
  ...Object.fromEntries(Object.entries(electiveFields).map(([name, field]) => [name, withoutDefault(field)])),
  release: v.optional(v.array(v.string())),
});
