import * as v from 'valibot';
import { FEEDBACK_STATUSES, feedbackSchema } from '../../domain/schemas/feedback.js';
import { nowIso } from '../db/instants.js';
import { ApiError, notFound } from '../http/errors.js';
import { pageFields, pageOf } from '../http/paging.js';
import * as shapes from '../http/shapes.js';

// The sender is stored only so that deleting the account removes the message.
const SHOWN = ['id', 'text', 'status', 'createdAt'];
const status = v.picklist(FEEDBACK_STATUSES);

async function receive(db, userId, { id, text }) {
  await db('feedback').insert({ id, userId, text, status: 'new', createdAt: nowIso() }).onConflict('id').ignore();
  const kept = await db('feedback').where({ id, userId }).first(SHOWN);
  if (!kept) throw new ApiError(409, 'conflict', 'That id is already in use');
  return kept;
}

export const feedbackRoutes = ({ db }) => [
  {
    method: 'post',
    path: '/feedback',
    summary: 'Send feedback; repeating an id changes nothing',
    access: 'user',
    body: feedbackSchema,
    status: 201,
    answer: shapes.feedback,
    handle: ({ user, body }) => receive(db, user.id, body),
  },
  {
    method: 'get',
    path: '/admin/feedback',
    summary: 'The feedback inbox, newest first',
    access: 'admin',
    query: v.object({ status: v.optional(status), ...pageFields() }),
    answer: shapes.listOf(shapes.feedback),
    handle: ({ query: { limit, cursor, ...match } }) =>
      pageOf(db('feedback').where(match).select(SHOWN), { limit, cursor }, { columns: ['createdAt', 'id'] }),
  },
  {
    method: 'patch',
    path: '/admin/feedback/:id',
    summary: 'Mark feedback as read or new',
    access: 'admin',
    body: v.object({ status }),
    answer: shapes.feedback,
    async handle({ params, body }) {
      const [changed] = await db('feedback').where('id', params.id).update(body).returning(SHOWN);
      if (!changed) throw notFound('feedback');
      return changed;
    },
  },
];
