import { restoreBackup, writeBackup } from '../backup/archive.js';

function refuseOnPostgres(tool) {
  if (process.env.DATABASE_URL) throw new Error(`DATABASE_URL is set, so the data is in PostgreSQL. Use ${tool}.`);
}

export async function backup(file, { data }) {
  refuseOnPostgres('pg_dump');
  await writeBackup(data, file);
  console.log(`Backed up ${data} to ${file}`);
}

export async function restore(file, { data }) {
  refuseOnPostgres('pg_restore');
  await restoreBackup(file, data);
  console.log(`Restored ${file} into ${data}`);
}
