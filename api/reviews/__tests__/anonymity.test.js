import assert from 'node:assert/strict';
import { test } from 'node:test';
import { campusWith, ok, reviewedBy, write } from '../../electives/__tests__/support.js';

/** Every route that reads, with each of `ids` in place of its parameter, and a page small enough to give a cursor. */
const readingPaths = (api, ids) =>
  api.app.locals.routes
    .filter(({ method }) => method === 'get')
    .flatMap(({ path }) => ids.map((id) => path.replace(/:\w+/g, id)))
    .flatMap((path) => [path, `${path}?limit=1`, `${path}?limit=1&sort=newest`]);

const wholeText = ({ headers, body }) =>
  JSON.stringify([[...headers], body, Buffer.from(body.nextCursor ?? '', 'base64url').toString()]);

test('no answer to anyone else names an author or a reporter, or says exactly when they wrote', async (t) => {
  const { api, ids } = await campusWith(t, [{}, {}]);
  const [author, reporter, student, admin] = await Promise.all(
    ['student', 'student', 'student', 'admin'].map((role) => api.signedIn(role)),
  );
  await write(student, ids[0]);
  const reviews = [await write(author, ids[0], { advice: 'A remark to trace.' }), await write(author, ids[1])];
  await ok(reporter.put(`/reviews/${reviews[0].id}/report`, { reason: 'untrue', note: 'A note to trace.' }));
  await ok(reporter.put(`/reviews/${reviews[0].id}/vote`));
  const moderate = (verdict) => admin.post(`/admin/reviews/${reviews[1].id}/${verdict}`, { reason: 'Off topic' });

  const answers = [await student.put(`/reviews/${reviews[0].id}/vote`)];
  for (const verdict of ['dismiss', 'restore', 'hide']) answers.push(await moderate(verdict));
  for (const path of new Set(readingPaths(api, [...ids, ...reviews.map(({ id }) => id)]))) {
    answers.push(...(await Promise.all([api, student, admin].map((reader) => reader.get(path)))));
  }

  const seen = answers.map(wholeText).join('\n');
  assert.ok(seen.includes('A remark to trace.') && seen.includes('A note to trace.'));
  const secrets = [author, reporter].flatMap(({ user }) => [user.id, user.username]);
  for (const secret of [...secrets, ...reviews.map(({ updatedAt }) => updatedAt)])
    assert.ok(!seen.includes(secret), secret);
});

test('two reviews by one author share no more than two by different authors', async (t) => {
  const { api, ids } = await campusWith(t, [{}, {}, {}]);
  const [author, other, admin] = await Promise.all(['student', 'student', 'admin'].map((role) => api.signedIn(role)));
  for (const [n, writer] of [author, author, other].entries()) await write(writer, ids[n]);
  await api.db('reviews').update({ updatedAt: '2026-01-14T23:12:13.141Z', updatedOn: '2026-01-15' });

  const { items } = await ok(admin.get('/admin/reviews'));
  const queued = ids.map((id) => items.find(({ electiveId }) => electiveId === id));
  const listed = await Promise.all(ids.map(async (id) => (await ok(admin.get(`/electives/${id}/reviews`))).items[0]));
  const shared = (a, b) => Object.keys(a).filter((field) => JSON.stringify(a[field]) === JSON.stringify(b[field]));
  for (const [first, sameAuthor, otherAuthor] of [queued, listed]) {
    assert.deepEqual(shared(first, sameAuthor), shared(first, otherAuthor));
    assert.equal(first.updatedAt, '2026-01-15T12:00:00.000Z');
  }
});

test('neither cursors, the ratings nor the moderation queue tell the order in which courses were reviewed', async (t) => {
  const { api, ids } = await campusWith(t, Array(6).fill({}));
  const admin = await api.signedIn('admin');
  for (const id of ids.toReversed()) {
    await reviewedBy(api, id, [{}, {}]);
    await api.get('/ratings');
  }
  await api.db('reviews').update({ updatedOn: '2026-01-15' });

  const pages = await Promise.all(ids.map((id) => ok(api.get(`/electives/${id}/reviews?sort=newest&limit=1`))));
  assert.equal(new Set(pages.map(({ nextCursor }) => nextCursor)).size, 1);
  const idsIn = async (path) => (await ok(admin.get(path))).items.map(({ id }) => id);
  assert.deepEqual(await idsIn('/ratings'), ids);
  const queued = await idsIn('/admin/reviews');
  assert.deepEqual(queued, queued.toSorted().reverse());
});
