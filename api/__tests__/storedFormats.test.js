// stored/ holds a database and a backup from each release, made with support/populate.js. They are never regenerated.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { restoreBackup } from '../backup/archive.js';
import { DATABASE_FILE, openDatabase } from '../db/database.js';
import { clientFor } from './support/client.js';
import { scratchFolder } from './support/commandLine.js';
import { standInFor } from './support/standIn.js';

const STORED = fileURLToPath(new URL('./stored', import.meta.url));

const FORMATS = {
  'database.sqlite.gz': (file, dataDir) => writeFileSync(join(dataDir, DATABASE_FILE), gunzipSync(readFileSync(file))),
  'backup.tgz': restoreBackup,
};

async function checkContents(api) {
  const first = async (client, path) => (await client.get(path)).body.items[0];
  const signIn = async (username) => {
    const { body } = await api.post('/auth/signin', { username, password: 'correct horse battery' });
    return clientFor(api.url, body.token);
  };
  const [mei, bo, dean] = await Promise.all(['mei', 'bo', 'dean'].map(signIn));

  const elective = await first(api, '/electives?q=yinyue');
  assert.deepEqual([elective.name, elective.avgOverall, elective.reviewCount], ['音乐鉴赏', 5, 1]);
  const review = await first(api, `/electives/${elective.id}/reviews`);
  assert.deepEqual([review.advice, review.helpfulCount], ['Start the essay early.', 1]);
  const seenByBo = await first(bo, `/electives/${elective.id}/reviews`);
  assert.deepEqual([seenByBo.voted, seenByBo.reported], [true, true]);
  assert.match((await first(dean, '/admin/reviews')).updatedAt, /^\d{4}-\d\d-\d\dT12:00/);
  const article = await first(api, '/news');
  assert.equal(article.title, 'Library hours');
  assert.equal((await api.get(`/media/${article.imageKeys[0]}`)).body.toString('latin1', 8, 12), 'WEBP');
  assert.equal((await first(api, '/shifts')).toDate, '2026-10-11');
  const { code } = await first(mei, '/shares');
  assert.equal((await dean.get(`/shares/${code}`)).body.sessions[0].name, '线性代数');
  assert.equal((await first(dean, '/admin/feedback')).text, 'Please add exam dates');
  assert.equal((await first(dean, '/admin/invites')).maxUses, 100);
  assert.equal((await mei.delete('/account')).status, 204);
}

for (const release of readdirSync(STORED)) {
  for (const [name, unpack] of Object.entries(FORMATS)) {
    test(`${name} from ${release} opens, with all that it held`, async (t) => {
      const dataDir = scratchFolder(t);
      await unpack(join(STORED, release, name), dataDir);
      const db = await openDatabase({ dataDir });
      t.after(() => db.destroy());
      await checkContents(await standInFor(t, { db }));
    });
  }
}
