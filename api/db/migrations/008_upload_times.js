// An image that no article took up is deleted some time after its upload.

export const up = (db) =>
  db.schema.alterTable('media', (table) => table.text('uploadedAt').notNullable().defaultTo('').index());

export const down = (db) => db.schema.alterTable('media', (table) => table.dropColumn('uploadedAt'));
