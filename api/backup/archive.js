// A backup is a gzipped tar of a manifest and a snapshot of the database, which holds the media too.
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import * as tar from 'tar';
import { DATABASE_FILE, openDatabase } from '../db/database.js';
import { nowIso } from '../db/instants.js';
import { VERSION } from '../version.js';

const FORMAT = 1;
const MANIFEST = 'campus-planner-backup.json';
const CONTENTS = [MANIFEST, DATABASE_FILE];

// Work is done beside its destination and renamed into place, so that a failure leaves no half-written file.
async function inScratchFolder(parent, work) {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  const folder = mkdtempSync(join(parent, '.campus-planner-'));
  try {
    await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Reaches the disk first, or a power cut could leave an empty file where the last good backup was. */
function moveIntoPlace(finished, destination) {
  writeFileSync(finished, '', { flag: 'a', flush: true });
  renameSync(finished, destination);
}

function withSqlite(file, work) {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

async function mayReplace(file) {
  if (!existsSync(file) || statSync(file).size === 0) return true;
  const names = [];
  await tar.list({ file, onReadEntry: (entry) => names.push(entry.path) }).catch(() => {});
  return names.includes(MANIFEST);
}

/** Safe while a server writes: VACUUM INTO copies the database as it stood at one instant. */
export async function writeBackup(dataDir, file) {
  const source = join(dataDir, DATABASE_FILE);
  if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}.`);
  if (!(await mayReplace(file))) throw new Error(`${file} exists and is not a backup. Choose another name.`);
  await inScratchFolder(dirname(file), async (folder) => {
    withSqlite(source, (sqlite) => sqlite.prepare('vacuum into ?').run(join(folder, DATABASE_FILE)));
    writeFileSync(join(folder, MANIFEST), JSON.stringify({ format: FORMAT, version: VERSION, createdAt: nowIso() }));
    const archive = join(folder, 'archive');
    await tar.create({ file: archive, cwd: folder, gzip: { level: 1 }, portable: true, mode: 0o600 }, CONTENTS);
    moveIntoPlace(archive, file);
  });
}

/** Gives the backup's format. */
async function unpack(file, folder) {
  try {
    const filter = (path, entry) => CONTENTS.includes(path) && entry.type === 'File';
    await tar.extract({ file, cwd: folder, strict: true, preserveOwner: false, filter });
    const { format } = JSON.parse(readFileSync(join(folder, MANIFEST)));
    if (format > FORMAT) return format;
    const verdict = withSqlite(join(folder, DATABASE_FILE), (sqlite) => sqlite.pragma('quick_check', { simple: true }));
    if (verdict !== 'ok') throw new Error(verdict);
    return format;
  } catch (error) {
    if (error.code === 'ENOSPC') throw error;
    throw new Error(`${file} is damaged, or is not a campus-planner backup.`, { cause: error });
  }
}

// A new disk comes with lost+found, and a restore that was killed leaves its hidden scratch folder.
const isData = (name) => name !== 'lost+found' && !name.startsWith('.');

export async function restoreBackup(file, dataDir) {
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  if (existsSync(dataDir) && readdirSync(dataDir).some(isData)) {
    throw new Error(`${dataDir} already holds data. Restore into an empty folder with --data.`);
  }
  await inScratchFolder(dataDir, async (folder) => {
    if ((await unpack(file, folder)) > FORMAT) throw new Error(`${file} was written by a newer campus-planner.`);
    // Opening it migrates it, or refuses it, before it takes its place.
    await (await openDatabase({ dataDir: folder })).destroy();
    moveIntoPlace(join(folder, DATABASE_FILE), join(dataDir, DATABASE_FILE));
  });
}
