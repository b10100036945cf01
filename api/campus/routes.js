import { ApiError } from '../http/errors.js';

export const campusRoutes = ({ db, campus }) => [
  {
    method: 'get',
    path: '/campus',
    summary: "The university's name, time zone, bell times and portal",
    access: 'public',
    handle: () => campus,
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the database answers',
    access: 'public',
    async handle() {
      await db.raw('select 1').catch(() => {
        throw new ApiError(503, 'unavailable', 'The database does not answer');
      });
      return { status: 'ok' };
    },
  },
];
