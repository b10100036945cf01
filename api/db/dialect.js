// All that the queries need to know about the difference between SQLite and PostgreSQL.

export const isPostgres = (db) => db.client.dialect === 'postgresql';

/** Makes transactions that name the same lock take turns, in every process. SQLite's take turns anyway. */
export async function takeTurns(trx, lock) {
  if (isPostgres(trx)) await trx.raw('select pg_advisory_xact_lock(hashtext(current_schema() || ?))', [lock]);
}

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);

export const isMissingReference = ({ code }) => ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(code);
