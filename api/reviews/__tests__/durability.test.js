import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../../sample/electives/random.js';
import { clientFor } from '../../__tests__/support/client.js';
import { scratchFolder, spawnServer } from '../../__tests__/support/commandLine.js';
import { createTestSchema, POSTGRES_URL } from '../../__tests__/support/testDatabase.js';
import { issueToken } from '../../accounts/tokens.js';
import { createUser } from '../../accounts/users.js';
import { openDatabase } from '../../db/database.js';
import { A_REVIEW, everyPage, importElectives } from '../../electives/__tests__/support.js';
import { assertRatingsMatchReviews } from './recount.js';

// Each kill costs a server start, so the everyday run makes few. KILLS=50 is the full check.
const KILLS = Number(process.env.KILLS ?? 5);
const AUTHORS = 8;
const COURSES = 12;

async function prepare(where) {
  const db = await openDatabase(where);
  const ids = await importElectives(db, Array(COURSES).fill({}));
  const authors = [];
  while (authors.length < AUTHORS) {
    const { user } = await createUser(db, { username: `author-${authors.length}` });
    // `acknowledged` holds each course's last confirmed advice; `unanswered` is the write that a kill cut short.
    authors.push({ token: await issueToken(db, user.id), acknowledged: new Map(), unanswered: null });
  }
  await db.destroy();
  return { ids, authors };
}

async function writeUntilCutOff(url, author, { ids, random, onAcknowledged }) {
  for (;;) {
    const [id, advice] = [random.pick(ids), `Advice ${crypto.randomUUID()}`];
    const review = { ...A_REVIEW, advice, overall: 1 + random.below(5), grading: 1 + random.below(5) };
    author.unanswered = { id, advice };
    const answer = await clientFor(url, author.token)
      .put(`/electives/${id}/review`, review)
      .catch(() => null);
    if (!answer) return;
    assert.equal(answer.status, 200);
    author.acknowledged.set(id, advice);
    onAcknowledged();
  }
}

async function assertNothingLost(url, author) {
  const reviews = await everyPage(clientFor(url, author.token), '/account/reviews?limit=100');
  const stored = new Map(reviews.map(({ electiveId, advice }) => [electiveId, advice]));
  // A write that got no answer may have been saved or not; both are right.
  const { id, advice } = author.unanswered ?? {};
  if (id && stored.get(id) === advice) author.acknowledged.set(id, advice);
  assert.deepEqual(stored, author.acknowledged);
}

test(`every acknowledged review, and the averages, survive ${KILLS} SIGKILLs during writes`, async (t) => {
  const schema = POSTGRES_URL && (await createTestSchema());
  const dataDir = scratchFolder(t);
  const { ids, authors } = await prepare({ url: schema?.url, dataDir });
  const random = seededRandom(KILLS);
  const start = () => spawnServer(['--data', dataDir], { DATABASE_URL: schema?.url });
  let server = await start();
  let acknowledged = 0;
  t.after(() => server.stop().then(schema?.drop));

  for (let kills = 0; kills < KILLS; kills++) {
    // The kill follows an answer after a few milliseconds, so it lands somewhere inside the writes under way.
    const killAt = acknowledged + 5 + random.below(30);
    const onAcknowledged = () => ++acknowledged === killAt && sleep(random.below(4)).then(() => server.stop('SIGKILL'));
    await Promise.all(authors.map((author) => writeUntilCutOff(server.url, author, { ids, random, onAcknowledged })));
    assert.ok(acknowledged >= killAt, 'the server stopped before it was killed');

    server = await start();
    for (const author of authors) await assertNothingLost(server.url, author);
    await assertRatingsMatchReviews(clientFor(server.url), ids);
  }
  t.diagnostic(`${acknowledged} writes were acknowledged`);
});
