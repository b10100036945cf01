import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import { isPostgres, takeTurns } from './dialect.js';
import { SqliteClient } from './SqliteClient.js';

export const DATABASE_FILE = 'campus.sqlite';

const MIGRATIONS = fileURLToPath(new URL('./migrations', import.meta.url));
const COMMON = {
  migrations: { directory: MIGRATIONS },
  // An error's message would otherwise carry the query's values into the log.
  compileSqlOnError: false,
  // Knex would print the stack of each connection failure that it also throws.
  log: { warn() {} },
};

async function connectPostgres(url) {
  const { types } = await import('pg');
  // Counts and sums would otherwise arrive as text.
  for (const type of [types.builtins.INT8, types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const connection = { connectionString: url, connectionTimeoutMillis: 10_000 };
  return knex({ ...COMMON, client: 'pg', connection, pool: { min: 0, max: 10 } });
}

function connectSqlite(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const filename = dataDir ? join(dataDir, DATABASE_FILE) : ':memory:';
  return knex({ ...COMMON, client: SqliteClient, connection: { filename }, useNullAsDefault: true });
}

async function refuseNewerDatabase(db) {
  if (!(await db.schema.hasTable('knex_migrations'))) return;
  const known = readdirSync(MIGRATIONS);
  const applied = await db('knex_migrations').pluck('name');
  if (applied.some((name) => !known.includes(name))) {
    throw new Error('it was written by a newer campus-planner. Upgrade first.');
  }
}

async function migrate(db) {
  await refuseNewerDatabase(db);
  if (!isPostgres(db)) return db.migrate.latest();
  // Knex's own lock turns a second process away, where it should wait.
  return db.transaction(async (trx) => {
    await takeTurns(trx, 'migrations');
    await trx.migrate.latest();
  });
}

/** A migrated Knex: PostgreSQL at `url`, else SQLite in `dataDir`, else SQLite in memory. */
export async function openDatabase({ url, dataDir } = {}) {
  const db = url ? await connectPostgres(url) : connectSqlite(dataDir);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const where = url ? 'DATABASE_URL' : dataDir;
    throw new Error(`Cannot open the database at ${where}: ${error.message || error.code}`, { cause: error });
  }
}

/** Closes after queries that still wait for a connection, such as a rate limiter's after its request was answered. */
export async function closeDatabase(db) {
  while (db.client.pool?.numPendingAcquires() > 0) await sleep(5);
  await db.destroy();
}
