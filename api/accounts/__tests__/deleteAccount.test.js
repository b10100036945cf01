import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REVIEW, SESSION, TIMETABLE } from '../../__tests__/support/examples.js';
import { populate } from '../../__tests__/support/populate.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { everyRow, tablesMentioning } from '../../__tests__/support/tables.js';

const MARK = 'zq-leaver';

// Everything that the leaver types carries the mark.
async function campusWithLeaver(t) {
  const api = await standInFor(t);
  const campus = await populate(api);
  const { admin, elective, review, share, bo } = campus;
  const leaver = await api.signedIn('student', MARK);
  const written = { ...REVIEW, overall: 1, advice: `Advice from ${MARK}` };
  const own = (await leaver.put(`/electives/${elective.id}/review`, written)).body;
  await bo.put(`/reviews/${own.id}/vote`);
  await leaver.put(`/reviews/${review.id}/vote`);
  await leaver.put(`/reviews/${review.id}/report`, { reason: 'other', note: MARK });
  const other = (await admin.post('/admin/electives', { code: 'ART1', name: 'Drawing' })).body;
  const hidden = (await leaver.put(`/electives/${other.id}/review`, written)).body;
  await admin.post(`/admin/reviews/${hidden.id}/hide`, { reason: `About ${MARK}` });
  await leaver.delete(`/electives/${other.id}/review`);
  await leaver.post('/feedback', { id: MARK, text: MARK });
  await leaver.put(`/subscriptions/${share.code}`);
  const timetable = { semester: { ...TIMETABLE.semester, id: MARK }, sessions: [{ ...SESSION, name: MARK }] };
  const { code } = (await leaver.post('/shares', timetable)).body;
  await bo.put(`/subscriptions/${code}`);
  return { ...campus, api, leaver, code, own };
}

test('after deletion no table holds anything of the account, and the averages are right', async (t) => {
  const { api, leaver, bo, code, own, elective, share } = await campusWithLeaver(t);
  const holders = [
    'feedback',
    'hiddenMarks',
    'reports',
    'reviews',
    'shares',
    'subscriptions',
    'tokens',
    'users',
    'votes',
  ];
  assert.deepEqual(await tablesMentioning(api.db, leaver.user.id), holders);
  assert.equal((await api.get(`/electives/${elective.id}`)).body.avgOverall, 3);

  assert.equal((await leaver.delete('/account')).status, 204);
  for (const trace of [leaver.user.id, MARK, own.id]) assert.deepEqual(await tablesMentioning(api.db, trace), []);
  const { avgOverall, reviewCount } = (await api.get(`/electives/${elective.id}`)).body;
  assert.deepEqual([avgOverall, reviewCount], [5, 1]);
  assert.equal((await api.get(`/electives/${elective.id}/reviews`)).body.items[0].helpfulCount, 1);
  assert.equal((await leaver.get('/account')).status, 401);
  assert.deepEqual(
    [(await bo.get(`/shares/${code}`)).status, (await bo.get(`/shares/${share.code}`)).status],
    [410, 200],
  );
});

test('a deletion that fails at its last step removes nothing', async (t) => {
  const { api, leaver } = await campusWithLeaver(t);
  await api.db.schema.createTable('obstacle', (table) => table.text('userId').references('users.id'));
  await api.db('obstacle').insert({ userId: leaver.user.id });
  const { rateCounters: _counted, ...before } = await everyRow(api.db);
  assert.equal((await leaver.delete('/account')).status, 409);
  const { rateCounters: _recounted, ...after } = await everyRow(api.db);
  assert.deepEqual(after, before);
});

test('writes that race with the deletion leave nothing behind', async (t) => {
  const { api, leaver, elective, review, share } = await campusWithLeaver(t);
  const writes = (n) => [
    leaver.post('/feedback', { id: `late${n}`, text: MARK }),
    leaver.post('/shares', TIMETABLE),
    leaver.put(`/subscriptions/${share.code}`),
    leaver.put(`/electives/${elective.id}/review`, REVIEW),
    leaver.put(`/reviews/${review.id}/vote`),
  ];
  const [deletion, ...others] = await Promise.all([leaver.delete('/account'), ...[1, 2, 3].flatMap(writes)]);
  assert.equal(deletion.status, 204);
  assert.deepEqual(
    others.filter(({ status }) => status >= 500),
    [],
  );
  assert.deepEqual(await tablesMentioning(api.db, leaver.user.id), []);
});
