import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTICLE, plainImage, publish } from '../../__tests__/support/examples.js';
import { standInFor } from '../../__tests__/support/standIn.js';

const idsAt = async (client, path) => (await client.get(path)).body.items.map(({ id }) => id);

test('readers see an article only while it is published, and are told to drop it afterwards', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  const { id } = (await admin.post('/admin/news', { ...ARTICLE, body: '<b>1 < 2</b>' })).body;
  const seen = async () => [
    await idsAt(api, '/news'),
    (await api.get(`/news/${id}`)).status,
    await idsAt(api, '/news/withdrawn'),
  ];
  assert.deepEqual(await seen(), [[], 404, []]);
  const { publishedAt } = (await admin.post(`/admin/news/${id}/publish`)).body;
  assert.deepEqual(await seen(), [[id], 200, []]);
  assert.equal((await api.get(`/news/${id}`)).body.body, '<b>1 < 2</b>');
  await admin.post(`/admin/news/${id}/unpublish`);
  await admin.post(`/admin/news/${id}/unpublish`);
  assert.deepEqual(await seen(), [[], 404, [id]]);
  assert.deepEqual(await idsAt(admin, '/admin/news?status=withdrawn'), [id]);
  assert.equal((await admin.post(`/admin/news/${id}/publish`)).body.publishedAt, publishedAt);
  assert.deepEqual(await seen(), [[id], 200, []]);
  await admin.delete(`/admin/news/${id}`);
  assert.deepEqual(await seen(), [[], 404, [id]]);
});

test('the feed filters by category, and an empty filter is none', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  await publish(admin);
  const lecture = await publish(admin, { category: 'lecture' });
  assert.deepEqual(await idsAt(api, '/news?category=lecture'), [lecture.id]);
  assert.equal((await idsAt(api, '/news?category=&cursor=')).length, 2);
  for (const query of ['category=sport', 'limit=101', 'limit=0', 'cursor=nonsense']) {
    assert.equal((await api.get(`/news?${query}`)).status, 400, query);
  }
});

test('paging repeats and skips nothing, through equal dates and new arrivals', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  for (let n = 0; n < 5; n++) await publish(admin);
  await api.db('articles').update({ publishedAt: '2026-01-01T00:00:00.000Z' });
  const whole = await idsAt(api, '/news');
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await api.get(`/news?limit=2&cursor=${cursor}`);
    paged.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
    await publish(admin);
  }
  assert.equal(paged.length, 5);
  assert.deepEqual(paged, whole);
});

test('an image must exist, and goes when the last article that shows it lets it go', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  assert.ok((await admin.post('/admin/news', { ...ARTICLE, imageKeys: ['nope.webp'] })).body.error.fields.imageKeys);
  const { imageKey } = (await admin.post('/media', await plainImage().png().toBuffer())).body;
  const [first, second] = [
    await publish(admin, { imageKeys: [imageKey] }),
    await publish(admin, { imageKeys: [imageKey] }),
  ];
  const edited = await admin.put(`/admin/news/${first.id}`, { ...ARTICLE, title: 'Corrected' });
  assert.deepEqual(edited.body, { ...first, title: 'Corrected', imageKeys: [] });
  assert.equal((await api.get(`/media/${imageKey}`)).status, 200);
  await admin.delete(`/admin/news/${second.id}`);
  assert.equal((await api.get(`/media/${imageKey}`)).status, 404);
});
