import * as v from 'valibot';
import { inviteSchema } from '../../domain/schemas/account.js';
import { plainCode } from '../../domain/schemas/codes.js';
import { notFound } from '../http/errors.js';
import { pageFields, pageOf } from '../http/paging.js';
import * as shapes from '../http/shapes.js';
import { createInvite } from './queries.js';

export const inviteRoutes = ({ db }) => [
  {
    method: 'get',
    path: '/admin/invites',
    summary: 'Invitation codes, newest first',
    access: 'admin',
    query: v.object(pageFields()),
    answer: shapes.listOf(shapes.invite),
    handle: ({ query }) => pageOf(db('invites'), query, { columns: ['createdAt', 'code'] }),
  },
  {
    method: 'post',
    path: '/admin/invites',
    summary: 'Issue an invitation code',
    access: 'admin',
    body: inviteSchema,
    status: 201,
    answer: shapes.invite,
    handle: ({ body }) => createInvite(db, body),
  },
  {
    method: 'delete',
    path: '/admin/invites/:code',
    summary: 'Revoke an invitation code',
    access: 'admin',
    async handle({ params }) {
      if (!(await db('invites').where('code', plainCode(params.code)).delete())) throw notFound('invitation code');
    },
  },
];
