import { join } from 'node:path';
import { campusToday } from '../api/campus/today.js';
import { openDatabase } from '../api/db/database.js';
import { sampleLogins } from './accounts.js';
import { sampleCampus } from './campus.js';
import { samplePortal } from './portal/index.js';
import { seedSample } from './seed.js';
import { sampleTerm } from './term.js';

/**
 * The parts that `serve --sample` runs on. Its database is always SQLite in a folder of its own, so it cannot mix
 * with real data, and each term starts a new one, so its offerings are never stale.
 */
export async function openSample(dataDir) {
  const campus = sampleCampus();
  const today = () => campusToday(campus);
  const ownDir = join(dataDir, 'sample', sampleTerm(today()).key);
  const db = await openDatabase({ dataDir: ownDir });
  try {
    await seedSample(db, { today: today() });
    return { db, campus, samplePortal: samplePortal({ today }), logins: await sampleLogins(db, ownDir) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
