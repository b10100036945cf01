import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { NO_REVIEWS } from '../../../domain/electives/ratings.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { inBatches } from '../../db/batches.js';
import { nextRevision } from '../revisions.js';
import { campusWith, importElectives, ok, reviewedBy, write } from './support.js';

test('the catalogue keeps its ETag through reviews and across servers, and loses it on an edit', async (t) => {
  const { api, id } = await campusWith(t, [{ name: '音乐鉴赏' }, { archived: true }]);
  const { body, headers } = await api.get('/catalogue');
  assert.equal(body.items[0].searchKeys.name, 'YinYueJianShang YinLeJianShang');
  assert.deepEqual(
    body.items.map(({ archived, entered }) => [archived, entered]),
    [
      [false, undefined],
      [true, undefined],
    ],
  );

  const ifChanged = (server) => server.get('/catalogue', { 'If-None-Match': headers.get('ETag') });
  const other = await standInFor(t, { db: api.db });
  await reviewedBy(api, id, [{}]);
  assert.deepEqual([(await ifChanged(api)).status, (await ifChanged(other)).status], [304, 304]);

  await ok((await api.signedIn('admin')).patch(`/admin/electives/${id}`, { name: '书法' }));
  assert.equal((await ok(ifChanged(other))).items[0].searchKeys.name, 'ShuFa');
});

test('the catalogue comes in the encoding that the caller takes', async (t) => {
  const { api } = await campusWith(t, Array(10).fill({}));
  for (const [accepted, sent] of [
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['identity', null],
  ]) {
    const { headers, body } = await api.get('/catalogue', { 'Accept-Encoding': accepted });
    assert.deepEqual([headers.get('Content-Encoding'), body.items[0].code], [sent, 'E1']);
  }
});

test('an empty campus has empty feeds', async (t) => {
  const api = await standInFor(t);
  for (const path of ['/catalogue', '/ratings', '/electives']) assert.deepEqual((await ok(api.get(path))).items, []);
});

test('ratings since a version are only those that changed, down to no reviews', async (t) => {
  const { api, ids } = await campusWith(t, [{}, {}, {}]);
  const [first] = await reviewedBy(api, ids[0], [{}]);
  const [second] = await reviewedBy(api, ids[1], [{}]);
  const all = await ok(api.get('/ratings'));
  assert.deepEqual([all.full, all.items.length], [true, 2]);

  await ok(second.author.put(`/reviews/${first.id}/vote`));
  await ok(second.author.delete(`/electives/${ids[1]}/review`));
  const changed = await ok(api.get(`/ratings?since=${all.version}`));
  const none = { reviewCount: 0, sumOverall: 0, sumGrading: 0, sumWorkload: 0, reportedAssessment: null };
  assert.deepEqual([changed.full, changed.items], [false, [{ id: ids[1], ...none }]]);
  assert.deepEqual((await ok(api.get(`/ratings?since=${changed.version}`))).items, []);
});

test('a version outlasts a restart, but not a restore to before it', async (t) => {
  const { api, ids } = await campusWith(t, [{}, {}, {}]);
  const versions = [];
  for (const id of ids) {
    await reviewedBy(api, id, [{}]);
    versions.push((await ok(api.get('/ratings'))).version);
  }
  async function sentSince(server, since) {
    const { full, items } = await ok(server.get(`/ratings?since=${since}`));
    return full
      ? `all ${items.length}`
      : items
          .map(({ id }) => ids.indexOf(id))
          .sort()
          .join();
  }
  const sentBy = (server) => Promise.all(versions.map((since) => sentSince(server, since)));

  // The database as a backup had it before the third review.
  for (const table of ['reviews', 'ratings']) await api.db(table).where({ electiveId: ids[2] }).delete();
  await api.db('revisions').decrement('ratings');
  const restored = await standInFor(t, { db: api.db });
  assert.deepEqual(await sentBy(restored), ['1', '', 'all 2']);
  await reviewedBy(restored, ids[0], [{}]);
  const restarted = await standInFor(t, { db: api.db });
  assert.deepEqual(await sentBy(restarted), ['0,1', '0', 'all 2']);

  const { version } = await ok(restarted.get('/ratings'));
  for (const since of [`${version}9`, version.replace(/^\d+/, '1'), '99999999999.1', 'yesterday'])
    assert.equal(await sentSince(restarted, since), 'all 2');
});

test('a busy server shows what another has just written', async (t) => {
  const { api, id } = await campusWith(t);
  const other = await standInFor(t, { db: api.db });
  const author = await api.signedIn();
  for (const overall of [1, 5, 2, 4, 3, 1, 5]) {
    const bystanders = Array.from({ length: 8 }, () => other.get('/electives'));
    await write(author, id, { overall });
    const [list, detail, ratings] = await Promise.all(
      ['/electives', `/electives/${id}`, '/ratings'].map((path) => ok(other.get(path))),
    );
    assert.deepEqual(
      [list.items[0].avgOverall, detail.avgOverall, ratings.items[0].sumOverall],
      Array(3).fill(overall),
    );
    await Promise.all(bystanders);
  }
  await importElectives(api.db, [{ code: 'NEW' }]);
  const { items } = await ok(other.get('/electives'));
  assert.deepEqual(
    items.map(({ code, reviewCount }) => [code, reviewCount]),
    [
      ['E1', 1],
      ['NEW', 0],
    ],
  );
});

test('a server recovers once the database answers again', async (t) => {
  const api = await standInFor(t, { log: pino({ level: 'silent' }) });
  await api.db.schema.renameTable('ratings', 'away');
  assert.equal((await api.get('/electives')).status, 500);
  await api.db.schema.renameTable('away', 'ratings');
  assert.equal((await api.get('/electives')).status, 200);
});

test('a caller who is over a thousand courses behind gets all the ratings', async (t) => {
  const { api, ids } = await campusWith(t, Array(1001).fill({}));
  const { version } = await ok(api.get('/ratings'));
  const revision = await nextRevision(api.db, 'ratings');
  await inBatches(ids, (batch) =>
    api.db('ratings').insert(batch.map((electiveId) => ({ electiveId, revision, ...NO_REVIEWS }))),
  );
  const { full, items } = await ok(api.get(`/ratings?since=${version}`));
  assert.deepEqual([full, items.length], [true, 1001]);
});
