import { campusSchema } from '../../domain/schemas/campus.js';
import { ApiError } from '../http/errors.js';
import * as shapes from '../http/shapes.js';

export const campusRoutes = ({ db, campus }) => [
  {
    method: 'get',
    path: '/campus',
    summary: "The university's name, time zone, bell times and portal",
    access: 'public',
    answer: campusSchema,
    handle: () => campus,
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the database answers',
    access: 'public',
    answer: shapes.only('status'),
    async handle() {
      await db.raw('select 1').catch(() => {
        throw new ApiError(503, 'unavailable', 'The database does not answer');
      });
      return { status: 'ok' };
    },
  },
];
