import * as v from 'valibot';
import { plainCode } from '../../domain/schemas/codes.js';
import { shareSchema } from '../../domain/schemas/share.js';
import { USUAL_PERIODS } from '../../domain/timetable/limits.js';
import { pageFields, pageOf } from '../http/paging.js';
import * as shapes from '../http/shapes.js';
import { createShare, deactivateShare, readShare, syncSubscription, updateShare } from './queries.js';

const TIMETABLE = { body: shareSchema, maxBytes: 512 * 1024 };
// Every route that tells a real code from a made-up one draws on the same allowance.
const BY_CODE = { access: 'user', limits: ['codeGuesses'] };

const owned = ({ params, user }) => ({ code: plainCode(params.code), ownerId: user.id });
const subscribed = ({ params, user }) => ({ code: plainCode(params.code), subscriberId: user.id });

export function shareRoutes({ db, campus }) {
  const withBells = ({ semester, sessions }) => ({
    semester: { ...semester, bells: semester.bells ?? campus.bells.slice(0, USUAL_PERIODS) },
    sessions,
  });

  return [
    {
      method: 'get',
      path: '/shares',
      summary: "The caller's active codes",
      access: 'user',
      query: v.object(pageFields()),
      answer: shapes.listOf(shapes.ownShare),
      handle: ({ user, query }) =>
        pageOf(db('shares').where({ ownerId: user.id }).select('code', 'semesterId', 'updatedAt'), query, {
          columns: ['updatedAt', 'code'],
        }),
    },
    {
      method: 'post',
      path: '/shares',
      summary: 'Share a timetable under a new code',
      access: 'user',
      ...TIMETABLE,
      status: 201,
      answer: shapes.only('code'),
      handle: ({ user, body }) => createShare(db, user.id, withBells(body)),
    },
    {
      method: 'get',
      path: '/shares/:code',
      summary: 'A shared timetable; 410 once its code is deactivated',
      ...BY_CODE,
      answer: shapes.sharedTimetable,
      handle: ({ params }) => readShare(db, plainCode(params.code)),
    },
    {
      method: 'put',
      path: '/shares/:code',
      summary: "Replace the timetable under one of the caller's codes",
      ...BY_CODE,
      ...TIMETABLE,
      answer: shapes.only('code'),
      handle: (input) => updateShare(db, owned(input), withBells(input.body)),
    },
    {
      method: 'delete',
      path: '/shares/:code',
      summary: "Deactivate one of the caller's codes and erase its timetable",
      ...BY_CODE,
      handle: (input) => deactivateShare(db, owned(input)),
    },
    {
      method: 'put',
      path: '/subscriptions/:code',
      summary: 'Subscribe or refresh, giving the timetable; 410 once its code is deactivated',
      ...BY_CODE,
      answer: shapes.sharedTimetable,
      handle: (input) => syncSubscription(db, subscribed(input)),
    },
    {
      method: 'delete',
      path: '/subscriptions/:code',
      summary: 'Unsubscribe',
      access: 'user',
      async handle(input) {
        await db('subscriptions').where(subscribed(input)).delete();
      },
    },
  ];
}
