import { randomUUID } from 'node:crypto';
import knex from 'knex';
import { closeDatabase, openDatabase } from '../../db/database.js';

// Never DATABASE_URL: that one may hold a campus's real data.
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runAlone(sql, bindings) {
  const db = knex({ client: 'pg', connection: POSTGRES_URL });
  await db.raw(sql, bindings).finally(() => db.destroy());
}

/** An empty PostgreSQL schema. `url` selects it, so it can be a server process's DATABASE_URL. */
export async function createTestSchema() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runAlone('create schema ??', [schema]);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => runAlone('drop schema ?? cascade', [schema]) };
}

/** An empty, migrated database: a schema of its own where TEST_DATABASE_URL is set, else SQLite in memory. */
export async function openTestDatabase() {
  const schema = POSTGRES_URL ? await createTestSchema() : undefined;
  const db = await openDatabase({ url: schema?.url });
  async function close() {
    await closeDatabase(db);
    await schema?.drop();
  }
  return { db, url: schema?.url, close };
}
