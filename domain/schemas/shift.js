import * as v from 'valibot';
import { across, calendarDate, optionalText } from './fields.js';
import { say } from './validate.js';

const dateOrDayOff = v.pipe(
  v.nullish(v.string(), null),
  v.transform((date) => date || null),
  v.nullable(calendarDate),
);

/** The classes of `fromDate` move to `toDate`. With no `toDate` it is a day off. */
export const shiftSchema = v.pipe(
  v.object({ fromDate: calendarDate, toDate: dateOrDayOff, note: optionalText(200) }),
  across(['fromDate', 'toDate'], ({ fromDate, toDate }) => fromDate !== toDate, say('Choose a different date')),
);
