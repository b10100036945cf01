import * as v from 'valibot';
import { instant } from '../../domain/schemas/fields.js';
import { shiftSchema } from '../../domain/schemas/shift.js';
import { pageFields } from '../http/paging.js';
import * as shapes from '../http/shapes.js';
import { changeShift, createShift, listShifts } from './queries.js';

export const shiftRoutes = ({ db }) => [
  {
    method: 'get',
    path: '/shifts',
    summary: 'Make-up days; with since, those added, edited or withdrawn after it',
    access: 'public',
    query: v.object({ since: v.optional(instant), ...pageFields() }),
    answer: shapes.listOf(shapes.shift),
    handle: ({ query }) => listShifts(db, query),
  },
  {
    method: 'post',
    path: '/admin/shifts',
    summary: 'Publish a make-up day or a day off',
    access: 'admin',
    body: shiftSchema,
    status: 201,
    answer: shapes.shift,
    handle: ({ body }) => createShift(db, body),
  },
  {
    method: 'put',
    path: '/admin/shifts/:id',
    summary: 'Edit a make-up day',
    access: 'admin',
    body: shiftSchema,
    answer: shapes.shift,
    handle: ({ params, body }) => changeShift(db, params.id, body),
  },
  {
    method: 'delete',
    path: '/admin/shifts/:id',
    summary: 'Withdraw a make-up day',
    access: 'admin',
    async handle({ params }) {
      await changeShift(db, params.id, { withdrawn: true });
    },
  },
];
