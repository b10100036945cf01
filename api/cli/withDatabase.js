import { closeDatabase, openDatabase } from '../db/database.js';

/** Runs `work` on the campus's real database: PostgreSQL if DATABASE_URL is set, else SQLite in `dataDir`. */
export async function withDatabase(dataDir, work) {
  const db = await openDatabase({ url: process.env.DATABASE_URL, dataDir });
  try {
    return await work(db);
  } finally {
    await closeDatabase(db);
  }
}
