import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { listen } from '../server.js';
import { scratchFolder } from './support/commandLine.js';
import { standInFor } from './support/standIn.js';

// What Express itself will answer, not what the route list claims.
const mounted = (app) =>
  app.router.stack
    .filter(({ route }) => route && route.path !== '/')
    .map(({ route }) => ({ method: Object.keys(route.methods)[0], path: route.path }));

test('every /admin route, and uploading, is 401 without a token and 403 for a student', async (t) => {
  const api = await standInFor(t);
  const student = await api.signedIn();
  const guarded = mounted(api.app).filter(({ path }) => path.startsWith('/admin') || path === '/media');
  assert.ok(guarded.length > 15);
  for (const { method, path } of guarded) {
    const statusFor = async (client) => (await client.request(method.toUpperCase(), path)).status;
    assert.deepEqual([await statusFor(api), await statusFor(student)], [401, 403], `${method} ${path}`);
  }
});

test('the OpenAPI document lists exactly the mounted routes, and is right about which need a token', async (t) => {
  const api = await standInFor(t);
  const { paths } = (await api.get('/openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, entry]) => ({ method, path: path.replace(/{(\w+)}/g, ':$1'), ...entry })),
  );
  const names = (routes) => routes.map(({ method, path }) => `${method} ${path}`).sort();
  assert.deepEqual(names(documented), names(mounted(api.app)));
  for (const { method, path, summary, security } of documented) {
    const { status } = await api.request(method.toUpperCase(), path);
    assert.equal(status === 401, security.length === 1, `${method} ${path}`);
    assert.ok(summary, `${method} ${path}`);
  }
  const signIn = paths['/auth/signin'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(signIn.required, ['username', 'password']);
});

test('bad requests get a JSON error that names the cause', async (t) => {
  const api = await standInFor(t);
  const refusal = async (answer) => [(await answer).status, (await answer).body.error.code];
  assert.deepEqual(await refusal(api.post('/auth/signin', Buffer.from('{"username":'))), [400, 'invalid']);
  assert.deepEqual(await refusal(api.post('/auth/signin', { username: 'x'.repeat(40_000) })), [413, 'tooLarge']);
  assert.deepEqual(await refusal(api.get('/news/%E0%A4%A')), [400, 'invalid']);
  assert.deepEqual(await refusal(api.get('/news/a%00b')), [404, 'notFound']);
  assert.deepEqual(await refusal(api.get('/nowhere')), [404, 'notFound']);
  const { body } = await api.post('/auth/signup', { username: 'a b', password: 'short' });
  assert.deepEqual(body.error.fields, {
    username: 'Use only letters, digits and . _ - @',
    password: 'Use at least 8 characters',
    inviteCode: 'This is required',
  });
});

test('public answers are revalidated by ETag and compressed, and personal ones are not cached', async (t) => {
  const api = await standInFor(t);
  const { headers } = await api.get('/openapi.json', { 'Accept-Encoding': 'gzip' });
  assert.equal(headers.get('Content-Encoding'), 'gzip');
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  const again = await api.get('/openapi.json', { 'If-None-Match': headers.get('ETag'), 'Cache-Control': 'max-age=0' });
  assert.equal(again.status, 304);
  assert.equal((await (await api.signedIn()).get('/account')).headers.get('Cache-Control'), 'no-store');
});

test('the web app answers for its screens, and only its hashed files are cached for good', async (t) => {
  const webRoot = join(scratchFolder(t), '.hidden', 'web');
  mkdirSync(join(webRoot, '_expo/static'), { recursive: true });
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  writeFileSync(join(webRoot, '_expo/static/entry-1a2b.js'), 'the code');
  const api = await standInFor(t, { webRoot });
  const served = async (path) => {
    const { body, headers } = await api.get(path);
    return [String(body), headers.get('Cache-Control')];
  };
  assert.equal((await api.get('/')).headers.get('Location'), '/app/');
  assert.deepEqual(await served('/app/'), ['the page', 'no-cache']);
  assert.deepEqual(await served('/app/news/123'), ['the page', 'no-cache']);
  assert.deepEqual(await served('/app/_expo/static/entry-1a2b.js'), [
    'the code',
    'public, max-age=31536000, immutable',
  ]);
  assert.equal((await api.get('/app/_expo/static/entry-old.js')).status, 404);
});

test('the log has routes and failures, but nothing about the person', async (t) => {
  let logged = '';
  const api = await standInFor(t, { log: pino({ level: 'debug', base: null }, { write: (line) => (logged += line) }) });
  const student = await api.signedIn('student', 'mei-the-student');
  await student.get('/shares/SECRET23');
  await api.db.schema.dropTable('feedback');
  const { status, body } = await student.post('/feedback', { id: 'one', text: 'my private words' });
  assert.deepEqual([status, body.error], [500, { code: 'internal', message: 'The server could not do that' }]);
  assert.match(logged, /"route":"\/shares\/:code"/);
  assert.match(logged, /"route":"\/feedback".*"msg":"failed"/);
  for (const secret of ['SECRET23', 'private words', student.token, student.user.id, 'mei-the', '127.0.0.1']) {
    assert.ok(!logged.includes(secret), secret);
  }
});

test('health follows the database', async (t) => {
  const api = await standInFor(t);
  assert.equal((await api.get('/health')).status, 200);
  await api.db.destroy();
  assert.equal((await api.get('/health')).status, 503);
});

test('closing lets a request under way finish', async () => {
  let closed;
  const server = await listen((req, res) => {
    closed = server.close();
    setTimeout(() => res.end('finished'), 50);
  });
  assert.equal(await (await fetch(server.url)).text(), 'finished');
  await closed;
  await assert.rejects(fetch(server.url));
});

test('the stand-in refuses, intercepts and loses answers when told, then recovers', async (t) => {
  const api = await standInFor(t);
  const student = await api.signedIn();
  api.misbehave({ path: '/news', status: 410, delayMs: 5, times: 1 });
  api.misbehave({ path: '/shifts', wifiPage: true });
  api.misbehave({ method: 'POST', loseAnswer: true });
  assert.deepEqual([(await api.get('/news')).status, (await api.get('/news')).status], [410, 200]);
  assert.match(String((await api.get('/shifts')).body), /Wi-Fi/);
  await assert.rejects(student.post('/feedback', { id: 'one', text: 'Hello' }));
  assert.deepEqual(await api.db('feedback').pluck('id'), ['one']);
  api.behave();
  assert.deepEqual((await api.get('/shifts')).body.items, []);
});
