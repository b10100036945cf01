import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../../__tests__/support/standIn.js';
import { campusWith, everyPage, ok, refusal, reviewedBy, write } from '../../electives/__tests__/support.js';

test('reviews are ordered by helpfulness or date, and filtered by teacher or term', async (t) => {
  const { api, id } = await campusWith(t);
  const [a, b, c, d] = await reviewedBy(api, id, [
    { overall: 1, teacher: '王芳' },
    { overall: 2, teacher: '王芳', term: '2024-2025-2' },
    { overall: 3, teacher: '李强' },
    { overall: 4 },
  ]);
  for (const [voter, review] of [
    [c, b],
    [d, b],
    [d, a],
  ])
    await ok(voter.author.put(`/reviews/${review.id}/vote`));

  const expected = {
    '': '2143',
    'sort=newest': '4321',
    'teacher=王芳': '21',
    'term=2025-2026-1': '143',
    'teacher=王芳&term=2025-2026-1': '1',
    'teacher=王': '',
  };
  for (const reader of [api, d.author]) {
    for (const [query, order] of Object.entries(expected)) {
      const reviews = await everyPage(reader, `/electives/${id}/reviews?limit=1&${query}`);
      assert.equal(reviews.map(({ overall }) => overall).join(''), order, query);
    }
  }
});

test('a page keeps its place while reviews arrive, and its cursor fits no other order', async (t) => {
  const { api, id } = await campusWith(t);
  const [oldest] = await reviewedBy(api, id, [{}, {}]);
  const path = `/electives/${id}/reviews?limit=1`;
  const { nextCursor } = await ok(api.get(`${path}&sort=newest`));
  await reviewedBy(api, id, [{}]);
  assert.equal((await ok(api.get(`${path}&sort=newest&cursor=${nextCursor}`))).items[0].id, oldest.id);
  assert.deepEqual(await refusal(api.get(`${path}&sort=helpful&cursor=${nextCursor}`)), [400, 'invalid']);
});

test('a remembered page reads the same with and without gzip', async (t) => {
  const { api, id } = await campusWith(t);
  const advice = '作业不多，老师讲得很清楚。'.repeat(50);
  await reviewedBy(api, id, [{ advice }]);
  for (const encoding of ['identity', 'gzip', 'identity']) {
    const { headers, body } = await api.get(`/electives/${id}/reviews`, { 'Accept-Encoding': encoding });
    assert.deepEqual([headers.get('Content-Encoding') ?? 'identity', body.items[0].advice], [encoding, advice]);
  }
});

test('a reader has one vote on a review, and can take it back', async (t) => {
  const { api, id } = await campusWith(t);
  const [review] = await reviewedBy(api, id, [{}]);
  const [reader, other] = [await api.signedIn(), await api.signedIn()];
  const vote = `/reviews/${review.id}/vote`;
  await Promise.all([reader, reader, reader, other].map((voter) => ok(voter.put(vote))));
  assert.deepEqual(await ok(reader.put(vote)), { helpfulCount: 2, voted: true });
  await ok(other.delete(vote));
  assert.deepEqual(await ok(other.delete(vote)), { helpfulCount: 1, voted: false });
  assert.deepEqual(await refusal(review.author.put(vote)), [409, 'ownReview']);
  assert.deepEqual(await refusal(reader.put('/reviews/unknown/vote')), [404, 'notFound']);
});

test('each reader sees only their own marks', async (t) => {
  const { api, id } = await campusWith(t);
  const [review] = await reviewedBy(api, id, [{}]);
  const [voter, reporter] = [await api.signedIn(), await api.signedIn()];
  await ok(voter.put(`/reviews/${review.id}/vote`));
  await ok(reporter.put(`/reviews/${review.id}/report`, { reason: 'spam' }));
  const marksSeenBy = async (reader) => {
    const { items } = await ok(reader.get(`/electives/${id}/reviews`));
    return items.flatMap((item) => ['mine', 'voted', 'reported'].filter((mark) => item[mark]));
  };
  const seen = await Promise.all([api, review.author, voter, reporter].map(marksSeenBy));
  assert.deepEqual(seen, [[], ['mine'], ['voted'], ['reported']]);
});

test('a page that another server has already sent follows every kind of change', async (t) => {
  const { api, id } = await campusWith(t);
  const other = await standInFor(t, { db: api.db });
  const [review] = await reviewedBy(api, id, [{ advice: 'The first version.' }]);
  const [voter, admin] = [await api.signedIn(), await api.signedIn('admin')];
  const moderate = (verdict) => admin.post(`/admin/reviews/${review.id}/${verdict}`, { reason: 'Off topic' });
  async function shownAfter(change) {
    await change;
    const { items } = await ok(other.get(`/electives/${id}/reviews`));
    return items.map(({ advice, helpfulCount }) => `${advice} ${helpfulCount}`).join();
  }
  assert.equal(await shownAfter(), 'The first version. 0');
  assert.equal(await shownAfter(voter.put(`/reviews/${review.id}/vote`)), 'The first version. 1');
  assert.equal(await shownAfter(write(review.author, id, { advice: 'A second version.' })), 'A second version. 1');
  assert.equal(await shownAfter(moderate('hide')), '');
  assert.equal(await shownAfter(moderate('restore')), 'A second version. 1');
  assert.equal(await shownAfter(voter.delete('/account')), 'A second version. 0');
  assert.equal(await shownAfter(review.author.delete(`/electives/${id}/review`)), '');
});
