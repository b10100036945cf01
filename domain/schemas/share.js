import * as v from 'valibot';
import { MAX_SESSIONS, USUAL_PERIODS } from '../timetable/limits.js';
import { CODE_ALPHABET, plainCode } from './codes.js';
import { across, requiredText } from './fields.js';
import { bellTable, semesterFields, sessionSchema } from './timetable.js';
import { say } from './validate.js';

export const SHARE_CODE_LENGTH = 8;

const SHARE_CODE = new RegExp(`\\b[${CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}\\b`);

/** The code in pasted text: the whole of it however spaced, or a word of a longer message. */
export const shareCodeIn = (text) =>
  (text.match(SHARE_CODE) ?? plainCode(text).match(SHARE_CODE) ?? text.toUpperCase().match(SHARE_CODE))?.[0];

const withoutNotes = ({ notes, ...session }) => session;

const fitsIn =
  ({ weekCount, bells }) =>
  (session) =>
    session.weeks.at(-1) <= weekCount && session.endPeriod <= (bells?.length ?? USUAL_PERIODS);

/** All that sharing uploads. Its output has no notes, ids or other fields, whatever the input had. */
export const shareSchema = v.pipe(
  v.object({
    semester: v.object({ id: v.optional(requiredText(64)), ...semesterFields, bells: v.nullish(bellTable) }),
    sessions: v.array(v.pipe(sessionSchema(), v.transform(withoutNotes))),
  }),
  across(['sessions'], ({ sessions }) => sessions.length <= MAX_SESSIONS, say('This timetable has too many classes')),
  v.forward(
    v.check(({ semester, sessions }) => sessions.every(fitsIn(semester)), say('A class lies outside the semester')),
    ['sessions'],
  ),
);
