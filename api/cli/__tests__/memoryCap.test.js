import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../../__tests__/support/client.js';
import { runCommand, scratchFolder, spawnServer } from '../../__tests__/support/commandLine.js';
import { SESSION, TIMETABLE } from '../../__tests__/support/examples.js';

test('a server with a small heap refuses bodies that are too large, too deep or wrong throughout', async (t) => {
  const data = scratchFolder(t);
  const login = { username: 'dean', password: 'a long enough password' };
  await runCommand(['admin', 'create', login.username, '--data', data], { CAMPUS_ADMIN_PASSWORD: login.password });
  const server = await spawnServer(['--data', data], { NODE_OPTIONS: '--max-old-space-size=160' });
  t.after(() => server.stop());
  const admin = clientFor(server.url, (await clientFor(server.url).post('/auth/signin', login)).body.token);

  const bodies = [
    ['/shares', { ...TIMETABLE, sessions: Array(1000).fill(SESSION) }, 201],
    ['/shares', { ...TIMETABLE, sessions: Array(1001).fill(SESSION) }, 400],
    ['/shares', { ...TIMETABLE, sessions: Array(170_000).fill({}) }, 400],
    ['/shares', { ...TIMETABLE, sessions: [{ ...SESSION, weeks: Array(250_000).fill(0) }] }, 400],
    ['/shares', Buffer.from(`{"sessions":${'['.repeat(250_000)}${']'.repeat(250_000)}}`), 400],
    ['/shares', Buffer.alloc(20_000_000, ' '), 413],
    ['/admin/electives', { code: 'A1', name: 'Art', offerings: [{ meetings: Array(680_000).fill({}) }] }, 400],
  ];
  for (const [path, body, status] of bodies) assert.equal((await admin.post(path, body)).status, status);
  assert.equal((await admin.get('/health')).status, 200);
});
