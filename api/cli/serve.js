import { once } from 'node:events';
import pino from 'pino';
import { createApp } from '../app.js';
import { readCampus } from '../campus/readCampus.js';
import { listen } from '../server.js';
import { withDatabase } from './withDatabase.js';

const proxySetting = (typed) => (/^\d+$/.test(typed) ? +typed : typed);

function explainBusyPort(error) {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new Error(`Port ${error.port} is in use. Choose another with --port or PORT.`);
}

async function serveUntilStopped({ port, host, trustProxy }, parts, notes) {
  const log = pino({ level: process.env.LOG_LEVEL ?? 'info', base: { pid: process.pid } }, process.stderr);
  const app = createApp({ ...parts, log, trustProxy: proxySetting(trustProxy) });
  await app.locals.warmUp();
  const server = await listen(app, { port, host }).catch(explainBusyPort);
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log([`Open ${server.url}/`, ...notes].join('\n'));
  await stopped;
  await server.close();
}

async function serveSample(options) {
  const { openSample } = await import('../../sample/index.js');
  const { logins, ...parts } = await openSample(options.data);
  await serveUntilStopped(options, parts, [
    `Student: ${logins.student.username} / ${logins.student.password}`,
    `Administrator: ${logins.admin.username} / ${logins.admin.password}`,
    `Invitation code: ${logins.inviteCode}`,
  ]).finally(() => parts.db.destroy());
}

async function serveCampus(options) {
  const campus = readCampus(options.campus);
  await withDatabase(options.data, async (db) => {
    const hasAdmin = await db('users').where({ role: 'admin' }).first('id');
    const notes = hasAdmin ? [] : ['There is no administrator yet. Make one with: campus-planner admin create NAME'];
    await serveUntilStopped(options, { db, campus }, notes);
  });
}

export const serve = (options) => (options.sample ? serveSample(options) : serveCampus(options));
