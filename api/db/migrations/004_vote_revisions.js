// Votes reorder a course's reviews without changing its rating, so phones need not hear of them but page caches must.

export const up = (db) =>
  db.schema.alterTable('ratings', (table) => table.integer('votesRevision').notNullable().defaultTo(0).index());

export const down = (db) => db.schema.alterTable('ratings', (table) => table.dropColumn('votesRevision'));
