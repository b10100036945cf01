import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION, TIMETABLE } from '../../__tests__/support/examples.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { tablesMentioning } from '../../__tests__/support/tables.js';

async function shared(t, options) {
  const api = await standInFor(t, options);
  const [owner, friend] = [await api.signedIn(), await api.signedIn()];
  const sessions = [{ ...SESSION, id: 'local-id', notes: 'my private note' }];
  const { code } = (await owner.post('/shares', { ...TIMETABLE, sessions })).body;
  return { api, owner, friend, code };
}

test('a code in any case gives the classes and bell times, without notes or the owner', async (t) => {
  const { api, friend, code } = await shared(t);
  assert.match(code, /^[^01ILOU]{8}$/);
  const { body } = await friend.get(`/shares/${code.toLowerCase()}`);
  const bells = (await api.get('/campus')).body.bells.slice(0, 12);
  assert.deepEqual(body, {
    code,
    semester: { ...TIMETABLE.semester, bells },
    sessions: [SESSION],
    updatedAt: body.updatedAt,
  });
  assert.deepEqual(await tablesMentioning(api.db, 'private note'), []);
  assert.equal((await api.get(`/shares/${code}`)).status, 401);
});

test('a subscriber follows edits, which only the owner can make', async (t) => {
  const { api, owner, friend, code } = await shared(t);
  await friend.put(`/subscriptions/${code}`);
  assert.equal((await friend.put(`/shares/${code}`, { ...TIMETABLE, sessions: [] })).status, 404);
  assert.equal((await friend.delete(`/shares/${code}`)).status, 404);
  await owner.put(`/shares/${code}`, { ...TIMETABLE, sessions: [{ ...SESSION, location: 'B202' }] });
  assert.equal((await friend.put(`/subscriptions/${code}`)).body.sessions[0].location, 'B202');
  assert.equal((await api.db('subscriptions')).length, 1);
  await friend.delete(`/subscriptions/${code}`);
  assert.deepEqual(await api.db('subscriptions'), []);
});

test('deactivating erases the timetable for good and answers 410', async (t) => {
  const { api, owner, friend, code } = await shared(t);
  await friend.put(`/subscriptions/${code}`);
  assert.deepEqual(
    (await owner.get('/shares')).body.items.map((share) => share.code),
    [code],
  );
  assert.equal((await owner.delete(`/shares/${code}`)).status, 204);
  assert.equal((await owner.delete(`/shares/${code}`)).status, 204);
  const answers = [
    friend.get(`/shares/${code}`),
    friend.put(`/subscriptions/${code}`),
    owner.put(`/shares/${code}`, TIMETABLE),
  ];
  assert.deepEqual(
    (await Promise.all(answers)).map(({ status }) => status),
    [410, 410, 410],
  );
  assert.deepEqual(await tablesMentioning(api.db, SESSION.name), []);
  assert.deepEqual((await owner.get('/shares')).body.items, []);
});

test('guessing codes is limited across all routes that take one', async (t) => {
  const { owner, friend, code } = await shared(t, { limits: { codeGuesses: 3 } });
  assert.equal((await friend.get('/shares/AAAAAAAA')).status, 404);
  assert.equal((await friend.put('/subscriptions/BBBBBBBB')).status, 404);
  assert.equal((await friend.delete('/shares/CCCCCCCC')).status, 404);
  assert.equal((await friend.get(`/shares/${code}`)).status, 429);
  assert.equal((await owner.get(`/shares/${code}`)).status, 200);
});

test('classes outside the semester are refused, so that no subscriber gets one it cannot draw', async (t) => {
  const { api, owner } = await shared(t);
  const statusOf = async (session, bells) =>
    (
      await owner.post('/shares', {
        semester: { ...TIMETABLE.semester, bells },
        sessions: [{ ...SESSION, ...session }],
      })
    ).status;
  assert.equal(await statusOf({ weeks: [19] }), 400);
  assert.equal(await statusOf({ endPeriod: 13 }), 400);
  assert.equal(await statusOf({ endPeriod: 13 }, (await api.get('/campus')).body.bells), 201);
});

test('an account holds 20 active codes at most', async (t) => {
  const { owner, code } = await shared(t);
  for (let n = 1; n < 20; n++) await owner.post('/shares', TIMETABLE);
  assert.equal((await owner.post('/shares', TIMETABLE)).body.error.code, 'tooManyShares');
  await owner.delete(`/shares/${code}`);
  assert.equal((await owner.post('/shares', TIMETABLE)).status, 201);
});
