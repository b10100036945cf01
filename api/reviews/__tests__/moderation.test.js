import assert from 'node:assert/strict';
import { test } from 'node:test';
import { campusWith, everyPage, ok, refusal, reviewedBy, write } from '../../electives/__tests__/support.js';

const REASON = 'Names a classmate';

/** One course with a review for each overall score given, by which the tests tell them apart. */
async function moderated(t, scores) {
  const { api, id } = await campusWith(t);
  const admin = await api.signedIn('admin');
  const overalls = (reviews) => reviews.map(({ overall }) => overall);
  return {
    api,
    id,
    admin,
    reviews: await reviewedBy(
      api,
      id,
      scores.map((overall) => ({ overall })),
    ),
    settle: (review, verdict) => ok(admin.post(`/admin/reviews/${review.id}/${verdict}`, { reason: REASON })),
    queue: async (view) => overalls(await everyPage(admin, `/admin/reviews?limit=2&view=${view}`)),
    shownTo: async (reader) => overalls((await ok(reader.get(`/electives/${id}/reviews`))).items),
    average: async () => (await ok(api.get('/electives'))).items[0].avgOverall,
  };
}

const report = (reader, review, reason = 'spam') => reader.put(`/reviews/${review.id}/report`, { reason });

test('a hidden review counts for nothing and shows only to its author, until it is restored', async (t) => {
  const { api, id, admin, reviews, settle, shownTo, average } = await moderated(t, [1, 5]);
  const [bad, good] = reviews;
  assert.deepEqual(await refusal(admin.post(`/admin/reviews/${bad.id}/hide`, { reason: ' ' })), [400, 'invalid']);
  await settle(bad, 'hide');
  assert.equal(await average(), 5);
  assert.deepEqual(await Promise.all([api, admin, good.author, bad.author].map(shownTo)), [[5], [5], [5], [5, 1]]);
  const { review } = await ok(bad.author.get(`/electives/${id}/review`));
  assert.deepEqual([review.status, review.hiddenReason], ['hidden', REASON]);
  assert.deepEqual(await refusal(good.author.put(`/reviews/${bad.id}/vote`)), [404, 'notFound']);
  assert.deepEqual(await refusal(report(good.author, bad)), [404, 'notFound']);

  const restored = await settle(bad, 'restore');
  assert.deepEqual([restored.status, restored.hiddenReason, await average()], ['visible', null, 3]);
  assert.deepEqual(await refusal(admin.post('/admin/reviews/unknown/restore')), [404, 'notFound']);
});

test('editing a hidden review, or deleting and rewriting it, only sends it back to the queue', async (t) => {
  const { api, id, reviews, settle, queue, shownTo, average } = await moderated(t, [1]);
  const [{ author }] = reviews;
  const rewrite = () => ok(author.delete(`/electives/${id}/review`));
  await settle(reviews[0], 'hide');

  for (const [overall, first] of [[2], [3, rewrite], [4, rewrite]]) {
    assert.deepEqual(await queue('waiting'), []);
    await first?.();
    const review = await write(author, id, { overall });
    assert.deepEqual([review.status, review.hiddenReason], ['hidden', REASON]);
    assert.deepEqual([await shownTo(api), await average(), await queue('waiting')], [[], null, [overall]]);
    assert.equal((await settle(review, 'dismiss')).status, 'hidden');
  }

  await settle(await write(author, id), 'restore');
  await rewrite();
  assert.equal((await write(author, id)).status, 'visible');
});

test('the queue has the most reported first, then revised ones, then the latest day first', async (t) => {
  const { api, id, admin, reviews, settle, queue, shownTo } = await moderated(t, [1, 2, 3, 4, 5]);
  const [a, b, c, d, e] = reviews;
  for (const [reader, review] of [
    [d, a],
    [e, a],
    [d, b],
    [d, b],
    [d, b],
  ])
    await ok(report(reader.author, review));
  await api.db('reviews').where({ id: d.id }).update({ updatedOn: '2020-01-15' });
  await settle(c, 'hide');
  await write(c.author, id, { overall: 3, advice: 'Rewritten without names.' });

  assert.deepEqual(await Promise.all(['all', 'waiting', 'hidden'].map(queue)), [[1, 2, 3, 5, 4], [1, 2, 3], [3]]);
  const { items, waiting } = await ok(admin.get('/admin/reviews?limit=3'));
  assert.deepEqual(
    items.map(({ reports, revised }) => [reports.length, revised]),
    [
      [2, false],
      [1, false],
      [0, true],
    ],
  );
  assert.deepEqual([waiting, items[1].reports, items[1].elective.code], [3, [{ reason: 'spam', note: '' }], 'E1']);
  assert.deepEqual(await shownTo(api), [5, 4, 2, 1], 'reports alone hide nothing');
});

test('a dismissed report can be made again only after the review changes', async (t) => {
  const { api, id, reviews, settle, queue } = await moderated(t, [1]);
  const [review] = reviews;
  const reader = await api.signedIn();
  assert.deepEqual(await refusal(report(review.author, review)), [409, 'ownReview']);
  assert.deepEqual(await refusal(report(reader, review, 'boring')), [400, 'invalid']);
  await ok(report(reader, review));
  await settle(review, 'dismiss');
  await ok(report(reader, review, 'abusive'));
  assert.deepEqual(await queue('waiting'), []);

  await write(review.author, id, { overall: 2 });
  await ok(report(reader, review));
  assert.deepEqual(await queue('waiting'), [2]);
});

test('a deleted account takes its reviews, votes, reports and hidden marks with it', async (t) => {
  const { api, id, reviews, settle, queue, average } = await moderated(t, [1, 2, 5]);
  const [leaver, hidden, kept] = reviews;
  await ok(leaver.author.put(`/reviews/${kept.id}/vote`));
  await ok(kept.author.put(`/reviews/${leaver.id}/vote`));
  await ok(report(leaver.author, kept));
  await settle(hidden, 'hide');
  await ok(hidden.author.delete(`/electives/${id}/review`));

  for (const { author } of [leaver, hidden]) await ok(author.delete('/account'));
  assert.deepEqual([await average(), await queue('all'), await queue('waiting')], [5, [5], []]);
  assert.equal((await ok(api.get(`/electives/${id}/reviews`))).items[0].helpfulCount, 0);
  for (const table of ['votes', 'reports', 'hiddenMarks']) assert.deepEqual(await api.db(table), [], table);
});
