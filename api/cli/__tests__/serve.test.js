import assert from 'node:assert/strict';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientFor } from '../../__tests__/support/client.js';
import { runCommand, scratchFolder, spawnServer } from '../../__tests__/support/commandLine.js';
import { createTestSchema, POSTGRES_URL } from '../../__tests__/support/testDatabase.js';
import { readCampus } from '../../campus/readCampus.js';
import { openDatabase } from '../../db/database.js';

const ADMIN = { CAMPUS_ADMIN_PASSWORD: 'a long enough password' };

async function serving(t, args, env) {
  const server = await spawnServer(args, env);
  t.after(() => server.stop());
  return { ...server, ...clientFor(server.url) };
}

function printedLogin({ printed }, label) {
  const [, username, password] = printed.match(new RegExp(`^${label}: (\\S+) / (\\S+)$`, 'm'));
  return { username, password };
}

test('a real campus starts empty on loopback, and gets its first administrator from the command line', async (t) => {
  const data = scratchFolder(t);
  const campusFile = join(data, 'campus.json');
  writeFileSync(campusFile, `\uFEFF${JSON.stringify({ ...readCampus(), name: '青山理工大学' })}`);
  const server = await serving(t, ['--data', data, '--campus', campusFile]);
  assert.match(server.printed, /^Open http:\/\/127\.0\.0\.1:\d+\/\nThere is no administrator yet/);
  assert.equal((await server.get('/campus')).body.name, '青山理工大学');
  assert.deepEqual((await server.get('/news')).body.items, []);
  assert.equal((await server.get('/sample-portal/')).status, 404);

  assert.match((await runCommand(['admin', 'create', 'dean', '--data', data], ADMIN)).stdout, /Recovery code/);
  const { body } = await server.post('/auth/signin', { username: 'dean', password: ADMIN.CAMPUS_ADMIN_PASSWORD });
  assert.equal(body.user.role, 'admin');
  assert.match((await runCommand(['admin', 'create', 'Dean', '--data', data], ADMIN)).stderr, /username is taken/);
  assert.match((await runCommand(['serve', '--data', data, '--port', new URL(server.url).port])).stderr, /is in use/);
  assert.equal(statSync(join(data, 'campus.sqlite')).mode & 0o077, 0);
  assert.equal(await server.stop(), 0);
});

test('mistakes end with one line that names the cause', async (t) => {
  const data = scratchFolder(t);
  const campusFile = join(data, 'campus.json');
  writeFileSync(campusFile, JSON.stringify({ ...readCampus(), timeZone: 'Beijing' }));
  const db = await openDatabase({ dataDir: data });
  await db('knex_migrations').insert({ name: '999_from_the_future.js', batch: 2 });
  await db.destroy();
  const mistakes = [
    [['serve', '--campus', campusFile], {}, /timeZone: Give a time zone/],
    [['serve', '--campus', join(data, 'typo.json')], {}, /no file at .*typo/],
    [['serve'], { DATABASE_URL: `postgres:///real?host=${data}` }, /Cannot open the database at DATABASE_URL/],
    [['serve', '--port', 'eighty'], {}, /A port is a number/],
    [['serve', '--port', '0'], {}, /written by a newer campus-planner/],
    [['admin', 'create', 'dean'], {}, /Set CAMPUS_ADMIN_PASSWORD/],
    [['admin', 'create', 'dean'], { CAMPUS_ADMIN_PASSWORD: 'short' }, /password: Use at least 8/],
  ];
  for (const [args, env, message] of mistakes) {
    const { code, stdout, stderr } = await runCommand([...args, '--data', data], env);
    assert.equal(code, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stdout + stderr, /\n\s+at /);
  }
});

test('the sample prints working, generated logins and keeps away from real data', async (t) => {
  const data = scratchFolder(t);
  // Connecting to this would fail, since there is no such socket.
  const env = { DATABASE_URL: `postgres:///real?host=${data}` };
  const [first, elsewhere] = await Promise.all(
    [data, scratchFolder(t)].map((dir) => serving(t, ['--sample', '--data', dir], env)),
  );
  const student = printedLogin(first, 'Student');
  assert.notEqual(student.password, printedLogin(elsewhere, 'Student').password);
  assert.equal((await first.post('/auth/signin', printedLogin(first, 'Administrator'))).body.user.role, 'admin');
  const inviteCode = first.printed.match(/^Invitation code: (\S+)$/m)[1];
  assert.equal((await first.post('/auth/signup', { ...student, username: 'visitor', inviteCode })).status, 201);
  assert.equal((await first.get('/campus')).body.sample, true);
  assert.deepEqual(readdirSync(data), ['sample']);

  const news = (await first.get('/news')).body;
  assert.equal((await first.get(`/media/${news.items.flatMap(({ imageKeys }) => imageKeys)[0]}`)).status, 200);
  const { token } = (await first.post('/auth/signin', student)).body;
  assert.equal((await clientFor(first.url, token).delete('/account')).status, 204);
  await first.stop();
  const again = await serving(t, ['--sample', '--data', data], env);
  assert.deepEqual((await again.get('/news')).body, news);
  assert.equal((await again.post('/auth/signin', student)).status, 200);
});

test(
  'processes that start together on an empty PostgreSQL migrate once and share it',
  { skip: !POSTGRES_URL },
  async (t) => {
    const schema = await createTestSchema();
    const env = { ...ADMIN, DATABASE_URL: schema.url };
    const [first, second, third] = await Promise.all([1, 2, 3].map(() => serving(t, [], env)));
    t.after(schema.drop);
    await runCommand(['admin', 'create', 'dean'], env);
    const { token } = (await first.post('/auth/signin', { username: 'dean', password: ADMIN.CAMPUS_ADMIN_PASSWORD }))
      .body;
    assert.equal((await clientFor(second.url, token).post('/auth/signout')).status, 204);
    assert.equal((await clientFor(third.url, token).get('/account')).status, 401);
  },
);
