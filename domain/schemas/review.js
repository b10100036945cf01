import * as v from 'valibot';
import { ASSESSMENTS } from './elective.js';
import { optionalText, requiredText, termKey, text, wholeNumber } from './fields.js';

export const SCORES = ['overall', 'grading', 'workload'];
export const MAX_SCORE = 5;
export const MIN_ADVICE_LENGTH = 10;
export const MAX_ADVICE_LENGTH = 1000;
export const MAX_TEACHER_LENGTH = 200;
const MAX_REASON_LENGTH = 300;
export const REPORT_REASONS = ['abusive', 'personal', 'untrue', 'spam', 'other'];
export const REVIEW_ORDERS = ['helpful', 'newest'];
export const MODERATION_VIEWS = ['all', 'waiting', 'hidden'];

const score = wholeNumber(1, MAX_SCORE);

// Scores are grouped by this text, so one name must not become two through its spacing.
const teacher = v.pipe(
  optionalText(MAX_TEACHER_LENGTH),
  v.transform((name) => name.replace(/\s+/g, ' ').replace(/([\u4e00-\u9fff]) (?=[\u4e00-\u9fff]$)/, '$1')),
);

const reviewFields = {
  term: termKey,
  overall: score,
  grading: score,
  workload: score,
  assessment: v.picklist(ASSESSMENTS),
  advice: v.pipe(text(MAX_ADVICE_LENGTH), v.minLength(MIN_ADVICE_LENGTH)),
  teacher,
};

export const REVIEW_FIELDS = Object.keys(reviewFields);

export const reviewSchema = v.object(reviewFields);

export const reportSchema = v.object({ reason: v.picklist(REPORT_REASONS), note: optionalText(MAX_REASON_LENGTH) });

export const hidingSchema = v.object({ reason: requiredText(MAX_REASON_LENGTH) });
