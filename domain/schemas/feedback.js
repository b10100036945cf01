import * as v from 'valibot';
import { requiredText } from './fields.js';

export const MAX_FEEDBACK_LENGTH = 1000;
export const FEEDBACK_STATUSES = ['new', 'read'];

export const feedbackFormSchema = v.object({ text: requiredText(MAX_FEEDBACK_LENGTH) });

/** The sender makes the id, so that a retry is harmless. */
export const feedbackSchema = v.object({ id: requiredText(64), ...feedbackFormSchema.entries });
