// SQLite takes at most 500 rows in one of Knex's inserts.
const BATCH_ROWS = 250;

/** Calls `work` on one slice of `rows` after another, each small enough for one statement. */
export async function inBatches(rows, work) {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) await work(rows.slice(start, start + BATCH_ROWS));
}
