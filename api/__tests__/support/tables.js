import { isPostgres } from '../../db/dialect.js';

const tableNames = (db) =>
  isPostgres(db)
    ? db('information_schema.tables').whereRaw('table_schema = current_schema()').pluck('table_name')
    : db('sqlite_master').where({ type: 'table' }).pluck('name');

/** Every row of every table, by table name. */
export async function everyRow(db) {
  const tables = {};
  for (const name of (await tableNames(db)).sort()) tables[name] = await db(name);
  return tables;
}

export async function tablesMentioning(db, text) {
  const tables = Object.entries(await everyRow(db));
  return tables.filter(([, rows]) => JSON.stringify(rows).includes(text)).map(([name]) => name);
}
