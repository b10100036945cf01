import assert from 'node:assert/strict';
import { test } from 'node:test';
import { A_REVIEW, campusWith, everyPage, ok, refusal, reviewedBy, write } from '../../electives/__tests__/support.js';

test('a second review edits the first', async (t) => {
  const { api, id } = await campusWith(t);
  const author = await api.signedIn();
  assert.deepEqual(await ok(author.get(`/electives/${id}/review`)), { review: null });
  const first = await write(author, id, { overall: 2, teacher: '王芳' });
  const second = await write(author, id, { overall: 5 });
  assert.deepEqual([second.id, second.overall, second.teacher], [first.id, 5, '']);
  assert.deepEqual(await ok(author.get(`/electives/${id}/review`)), { review: second });
  const { reviewCount, avgOverall } = await ok(api.get(`/electives/${id}`));
  assert.deepEqual([reviewCount, avgOverall], [1, 5]);
});

test('sending the same review again changes nothing', async (t) => {
  const { api, id } = await campusWith(t);
  const [{ author, ...first }, second] = await reviewedBy(api, id, [{}, {}]);
  assert.deepEqual(await write(author, id), first);
  assert.equal((await ok(api.get(`/electives/${id}/reviews?sort=newest`))).items[0].id, second.id);
});

test('simultaneous requests leave one review for each author, and the right sum', async (t) => {
  const { api, id } = await campusWith(t);
  const authors = await Promise.all([1, 2, 3, 4].map(() => api.signedIn()));
  const answers = await Promise.all(
    authors.flatMap((author) => [1, 2, 3, 4, 5].map((overall) => write(author, id, { overall }))),
  );
  assert.equal(new Set(answers.map((review) => review.id)).size, 4);
  const reviews = (await ok(api.get(`/electives/${id}/reviews`))).items;
  const [listed] = (await ok(api.get('/electives'))).items;
  assert.deepEqual(
    [listed.reviewCount, listed.sumOverall],
    [4, reviews.reduce((sum, { overall }) => sum + overall, 0)],
  );
});

test('an account deleted in the middle of its own writes leaves no review behind', async (t) => {
  const { api, ids } = await campusWith(t, Array(6).fill({}));
  for (let round = 0; round < 5; round++) {
    const author = await api.signedIn();
    const sends = ids.map((id) => () => author.put(`/electives/${id}/review`, A_REVIEW));
    sends.splice(round, 0, () => author.delete('/account'));
    const statuses = (await Promise.all(sends.map((send) => send()))).map(({ status }) => status);
    assert.equal(statuses[round], 204);
    assert.deepEqual(
      statuses.filter((status) => status >= 500),
      [],
    );
  }
  assert.deepEqual(
    (await ok(api.get('/electives'))).items.map(({ reviewCount }) => reviewCount),
    Array(6).fill(0),
  );
});

test('a wrong review is refused at its field, and the stored one stays', async (t) => {
  const { api, id } = await campusWith(t);
  const [{ author, ...stored }] = await reviewedBy(api, id, [{}]);
  const wrong = {
    overall: [0, 6, 3.5, '4', null],
    advice: ['Too short', ' '.repeat(20), '长'.repeat(1001), 'With a \0 inside it'],
    term: ['', 'Autumn 2025'],
    assessment: ['quiz', undefined],
    teacher: [7, 'x'.repeat(201)],
  };
  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const { status, body } = await author.put(`/electives/${id}/review`, { ...A_REVIEW, [field]: value });
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
    }
  }
  assert.deepEqual((await ok(author.get(`/electives/${id}/review`))).review, stored);
});

test('advice is kept as it was typed, and fields that are not the author’s to set are ignored', async (t) => {
  const { api, id } = await campusWith(t);
  const texts = ['十个字刚刚好的建议啊', '长'.repeat(1000), `<b>"x"</b> '); -- ? :id \\ 😀\nSecond line`];
  await reviewedBy(
    api,
    id,
    texts.map((advice) => ({ advice, helpfulCount: 99, hiddenReason: 'x' })),
  );
  const { items } = await ok(api.get(`/electives/${id}/reviews`));
  assert.deepEqual(
    items.map(({ advice, helpfulCount }) => [advice, helpfulCount]).reverse(),
    texts.map((advice) => [advice, 0]),
  );
});

test('writing needs a token and a course', async (t) => {
  const { api, id } = await campusWith(t);
  const author = await api.signedIn();
  assert.deepEqual(await refusal(api.put(`/electives/${id}/review`, A_REVIEW)), [401, 'signInRequired']);
  const unknown = '/electives/unknown/review';
  for (const answer of [
    author.put(unknown, A_REVIEW),
    author.get(unknown),
    author.delete(unknown),
    api.get(`${unknown}s`),
  ]) {
    assert.deepEqual(await refusal(answer), [404, 'notFound']);
  }
});

test('my reviews lists only mine, newest first, until they are deleted', async (t) => {
  const { api, ids } = await campusWith(t, [{}, {}, {}]);
  const author = await api.signedIn();
  for (const id of ids) await write(author, id);
  await write(author, ids[0], { overall: 1 });
  await reviewedBy(api, ids[1], [{}]);
  const codes = async () => (await everyPage(author, '/account/reviews?limit=2')).map(({ elective }) => elective.code);
  assert.deepEqual(await codes(), ['E1', 'E3', 'E2']);

  for (let sent = 0; sent < 2; sent++) assert.equal((await author.delete(`/electives/${ids[1]}/review`)).status, 204);
  assert.deepEqual(await codes(), ['E1', 'E3']);
  assert.equal((await ok(api.get(`/electives/${ids[1]}`))).reviewCount, 1);
});

test('a term that no calendar has had is refused, and half an emoji is dropped', async (t) => {
  const { api, id } = await campusWith(t);
  const author = await api.signedIn();
  for (const term of ['2999-3000-1', '2025-1999-1']) {
    const { body } = await author.put(`/electives/${id}/review`, { ...A_REVIEW, term });
    assert.deepEqual(body.error.fields, { term: 'Choose a term' });
  }
  const { advice } = await write(author, id, { advice: 'Cut short 😀😀'.slice(0, -1) });
  assert.equal(advice, 'Cut short 😀');
});
