import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../../__tests__/support/client.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { POSTGRES_URL } from '../../__tests__/support/testDatabase.js';
import { passwordMatches } from '../../accounts/secrets.js';

const onPostgres = { skip: !POSTGRES_URL && 'only PostgreSQL is shared between processes' };
const sendFeedback = (client, id) => client.post('/feedback', { id, text: 'Hello' });

async function statusesOf(attempts) {
  const statuses = [];
  for (const attempt of attempts) statuses.push((await attempt()).status);
  return statuses;
}

test('failed sign-ins lock that name at that address, and nobody else', async (t) => {
  const api = await standInFor(t, { limits: { failuresByName: 2, failuresByAddress: 4 }, trustProxy: 1 });
  const { password } = await api.signedIn('student', 'mei');
  await api.signedIn('student', 'bo');
  const signIn =
    (username, password, from = '192.0.2.1') =>
    () =>
      api.post('/auth/signin', { username, password }, { 'X-Forwarded-For': from });
  const attempts = [signIn('mei', 'a'), signIn('MEI', 'b'), ...Array(3).fill(signIn('mei', password))];
  assert.deepEqual(await statusesOf(attempts), [401, 401, 429, 429, 429]);
  assert.deepEqual(await statusesOf([signIn('bo', password), signIn('mei', password, '192.0.2.2')]), [200, 200]);
  assert.ok((await signIn('mei', password)()).headers.get('Retry-After') > 0);
});

test('failures under many names lock the address, which a forwarded header cannot change unless trusted', async (t) => {
  const api = await standInFor(t, { limits: { failuresByAddress: 2 } });
  const guess = (n) => () =>
    api.post(
      '/auth/signup',
      { username: `user${n}`, password: 'long enough', inviteCode: 'X' },
      { 'X-Forwarded-For': `192.0.2.${n}` },
    );
  assert.deepEqual(await statusesOf([1, 2, 3].map(guess)), [403, 403, 429]);
});

test('successful sign-ins are not counted', async (t) => {
  const api = await standInFor(t, { limits: { failuresByName: 2, failuresByAddress: 2 } });
  const { password } = await api.signedIn('student', 'mei');
  const signIn = () => api.post('/auth/signin', { username: 'mei', password });
  assert.deepEqual(await statusesOf(Array(4).fill(signIn)), [200, 200, 200, 200]);
});

test('writes are limited for each account, and reads are not', async (t) => {
  const api = await standInFor(t, { limits: { writes: 2 } });
  const [busy, other] = [await api.signedIn(), await api.signedIn()];
  assert.deepEqual(await statusesOf(['a', 'b', 'c'].map((id) => () => sendFeedback(busy, id))), [201, 201, 429]);
  assert.deepEqual(await statusesOf([() => busy.get('/account'), () => sendFeedback(other, 'd')]), [200, 201]);
});

test('two servers count together, and start afresh when the window ends', onPostgres, async (t) => {
  const first = await standInFor(t, { limits: { writes: 3 } });
  const second = await standInFor(t, { limits: { writes: 3 }, db: first.db });
  const here = await first.signedIn();
  const there = clientFor(second.url, here.token);
  const answers = await Promise.all(
    [here, there, here, there, here].map((client, n) => sendFeedback(client, `id${n}`)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 429, 429]);
  await first.db('rateCounters').update({ resetsAt: 0 });
  assert.equal((await sendFeedback(there, 'later')).status, 201);
});

test('a rush of password checks is refused past 300, and served again afterwards', async () => {
  const cheapHash = `scrypt$16$1$1$salt$${Buffer.alloc(32).toString('base64url')}`;
  const check = () => passwordMatches('a guess', cheapHash).catch(({ status }) => status);
  assert.deepEqual(await Promise.all(Array.from({ length: 302 }, check)), [...Array(300).fill(false), 429, 429]);
  assert.equal(await check(), false);
});
