import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestDatabase } from '../../__tests__/support/testDatabase.js';
import { fixedQuery } from '../fixedQuery.js';

const userNamed = fixedQuery((db, name, role) => db('users').where({ role, username: name }).first('id'));

test('a fixed query sees a write inside its transaction, and outside only once it is committed', async (t) => {
  const { db, close } = await openTestDatabase();
  t.after(close);
  const user = { id: 'one', username: 'mei', usernameKey: 'mei', role: 'student', passwordHash: '', recoveryHash: '' };
  const trx = await db.transaction();
  await trx('users').insert(user);
  assert.deepEqual(await userNamed(trx, 'mei', 'student'), { id: 'one' });
  const meanwhile = userNamed(db, 'mei', 'student');
  await trx.rollback();
  assert.equal(await meanwhile, undefined);

  await db('users').insert(user);
  assert.deepEqual(await userNamed(db, 'mei', 'student'), { id: 'one' });
});
