import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import * as tar from 'tar';
import { runCommand, scratchFolder } from '../../__tests__/support/commandLine.js';
import { REVIEW } from '../../__tests__/support/examples.js';
import { populate } from '../../__tests__/support/populate.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { everyRow } from '../../__tests__/support/tables.js';
import { openDatabase } from '../../db/database.js';

async function opened(t, dataDir) {
  const db = await openDatabase({ dataDir });
  t.after(() => db.destroy());
  return db;
}

async function runningCampus(t) {
  const folder = scratchFolder(t);
  const [data, archive, restored] = ['data', 'backups/campus.tgz', 'restored'].map((name) => join(folder, name));
  const api = await standInFor(t, { db: await opened(t, data), limits: { writes: 1e9 } });
  const backup = (file = archive, env) => runCommand(['backup', file, '--data', data], env);
  const restore = (file = archive, into = restored) => runCommand(['restore', file, '--data', into]);
  return { ...(await populate(api)), api, folder, data, archive, restored, backup, restore };
}

test('a restored backup has every row, media included, and may replace an older backup', async (t) => {
  const { api, mei, backup, restore, restored } = await runningCampus(t);
  await backup();
  await mei.post('/feedback', { id: 'later', text: 'Written after the first backup' });
  assert.equal((await backup()).code, 0);
  mkdirSync(join(restored, 'lost+found'), { recursive: true });
  assert.equal((await restore()).code, 0);
  assert.deepEqual(await everyRow(await opened(t, restored)), await everyRow(api.db));
});

test('a backup taken during writes is the data as it stood at one instant', async (t) => {
  const { mei, elective, backup, restore, restored } = await runningCampus(t);
  let acknowledged = 0;
  const write = async () => {
    const step = acknowledged + 1;
    await mei.put(`/electives/${elective.id}/review`, {
      ...REVIEW,
      overall: 1 + (step % 5),
      advice: `Written at step ${step}`,
    });
    await mei.post('/feedback', { id: `step ${step}`, text: 'Hello' });
    acknowledged = step;
  };
  await write();
  let finished;
  backup().then((result) => (finished = result));
  while (!finished) await write();
  assert.equal(finished.code, 0);

  await restore();
  const { reviews, ratings, feedback } = await everyRow(await opened(t, restored));
  const step = Number(reviews[0].advice.match(/\d+/));
  assert.ok(step > 1 && step <= acknowledged);
  assert.equal(ratings[0].sumOverall, 1 + (step % 5));
  assert.ok([step - 1, step].includes(feedback.filter(({ id }) => id.startsWith('step')).length));
});

test('nothing is overwritten, and a bad archive leaves nothing behind', async (t) => {
  const { api, folder, data, archive, restored, backup, restore } = await runningCampus(t);
  const refused = async (command, message) => {
    const { code, stderr } = await command;
    assert.equal(code, 1);
    assert.match(stderr, message);
  };
  await backup();
  const [cut, newer] = [join(folder, 'cut.tgz'), join(folder, 'newer.tgz')];
  writeFileSync(cut, readFileSync(archive).subarray(0, -500));
  writeFileSync(join(folder, 'campus-planner-backup.json'), '{"format": 2}');
  await tar.create({ file: newer, cwd: folder, gzip: true }, ['campus-planner-backup.json']);

  await Promise.all([
    refused(restore(archive, data), /already holds data/),
    refused(backup(join(data, 'campus.sqlite')), /exists and is not a backup/),
    refused(backup(archive, { DATABASE_URL: 'postgres:///campus' }), /Use pg_dump/),
    refused(runCommand(['backup', archive, '--data', join(folder, 'typo')]), /There is no database/),
    refused(restore(join(data, 'campus.sqlite'), join(folder, 'a')), /not a campus-planner backup/),
    refused(restore(newer, join(folder, 'b')), /newer campus-planner/),
    refused(restore(cut), /is damaged/),
  ]);
  assert.deepEqual(readdirSync(restored), []);
  assert.ok(!existsSync(join(folder, 'typo')));
  assert.equal((await api.get('/news')).body.items.length, 1);
});
