// See electives/revisions.js.

export const up = (db) =>
  db.schema.createTable('pastEpochs', (table) => {
    table.text('epoch').primary();
    table.integer('ratings').notNullable();
  });

export const down = (db) => db.schema.dropTable('pastEpochs');
