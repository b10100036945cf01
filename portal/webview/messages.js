// What the app accepts from the script in page/. Any frame of any page can post, so nothing is taken on trust.
import * as v from 'valibot';
import { MAX_PAGE_BYTES } from '../limits.js';

/** The steps of a route, in order. A route may skip some. */
export const STEPS = ['term', 'timetable', 'labs', 'dates'];

// Escaping doubles a page at most, and base64 adds a third.
const MAX_MESSAGE_LENGTH = MAX_PAGE_BYTES * 2;

const message = (type, fields) => v.strictObject({ runId: v.string(), type: v.literal(type), ...fields });

const messageSchema = v.variant('type', [
  message('phase', { phase: v.picklist(['signIn', 'fetching', 'browsing']) }),
  message('step', { step: v.picklist(STEPS) }),
  message('notice', { code: v.picklist(['signInFirst', 'signedOut', 'noRoute', 'noAnswer', 'tooLarge']) }),
  message('html', { html: v.string() }),
  message('bytes', { base64: v.string() }),
  message('end', { source: v.picklist(['route', 'seen', 'asked']), labsMissing: v.boolean() }),
]);

/** The message, or null where it is misshapen or belongs to another import. */
export function parseMessage(data, runId) {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) return null;
  // Checked before parsing, so that a page's own chatter costs nothing.
  if (!data.startsWith(`{"runId":${JSON.stringify(runId)},`)) return null;
  try {
    return v.parse(messageSchema, JSON.parse(data));
  } catch {
    return null;
  }
}
