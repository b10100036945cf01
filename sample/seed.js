import { seedElectives } from './electives/index.js';
import { seedNews } from './news.js';

/** Fills an empty database with the made-up campus, all or nothing. */
export const seedSample = (db, { today }) =>
  db.transaction(async (trx) => {
    if (await trx('users').first('id')) return;
    await seedNews(trx);
    await seedElectives(trx, { today });
  });
