// The rules for campus.json. Only the campus team reads these messages, on the command line.
import * as v from 'valibot';
import { MAX_PERIODS } from '../timetable/limits.js';
import { requiredText } from './fields.js';
import { portalSchema } from './portal.js';
import { bellTable } from './timetable.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const campusSchema = v.object({
  name: requiredText(100),
  backendUrl: v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'Give an address that starts with https://')),
  timeZone: v.pipe(v.string(), v.check(isTimeZone, 'Give a time zone such as Asia/Shanghai')),
  portal: v.nullish(portalSchema, null),
  bells: v.pipe(bellTable, v.length(MAX_PERIODS, `Give the times of all ${MAX_PERIODS} periods`)),
});
