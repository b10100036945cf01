import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const COMMAND = path.join(import.meta.dirname, '../../api/cli/main.js');
const PRINTED = {
  url: /Open (http:\S+?)\/?$/,
  studentPassword: /sample-student \/ (\S+)/,
  adminPassword: /sample-admin \/ (\S+)/,
  inviteCode: /Invitation code: (\S+)/,
};

async function readPrinted(output) {
  const found = {};
  for await (const line of createInterface(output)) {
    for (const [name, pattern] of Object.entries(PRINTED)) found[name] ??= line.match(pattern)?.[1];
    if (Object.values(found).every(Boolean)) return found;
  }
  throw new Error('The sample server stopped before it printed its address');
}

/** The real `campus-planner serve --sample`, on a free port with data of its own. */
export async function startSampleServer() {
  const data = await mkdtemp(path.join(os.tmpdir(), 'campus-e2e-'));
  const server = spawn(process.execPath, [COMMAND, 'serve', '--sample', '--port', '0', '--data', data], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { url, studentPassword, adminPassword, inviteCode } = await readPrinted(server.stdout);
  server.stdout.resume();

  /** Calls the API and gives its JSON. A refusal throws. */
  async function call(method, route, { token, body } = {}) {
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(url + route, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    url,
    inviteCode,
    student: { username: 'sample-student', password: studentPassword },
    admin: { username: 'sample-admin', password: adminPassword },
    call,
    tokenOf: async (account) => (await call('POST', '/auth/signin', { body: account })).token,
    async stop() {
      server.kill();
      await once(server, 'exit');
      await rm(data, { recursive: true });
    },
  };
}
