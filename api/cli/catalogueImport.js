import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkFileSize } from '../../domain/catalogue/ImportRefused.js';
import { describeOutcome, describeReading, describeRefusals } from '../catalogue/describeImport.js';
import { applyImport, checkImportable, previewImport } from '../catalogue/importCatalogue.js';
import { readCatalogueFile } from '../catalogue/readCatalogueFile.js';
import { withDatabase } from './withDatabase.js';

const print = (lines) => console.log(lines.join('\n'));

export async function catalogueImport(file, { data, dryRun, archiveMissing, map, only, term }) {
  const found = await stat(file).catch(() => null);
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${file}`);
  checkFileSize(found.size);
  const read = await readCatalogueFile(await readFile(file), { map, only, term, fileName: basename(file) });
  print(describeReading(read));
  if (read.unmapped.length > 0) print(['', ...read.unmapped.map((field) => `Add --map ${field}=COLUMN`)]);
  else if (read.courses.length === 0) print(describeRefusals(read.refused));
  checkImportable(read);
  const report = await withDatabase(data, (db) => (dryRun ? previewImport : applyImport)(db, read, { archiveMissing }));
  print([...describeOutcome(report), dryRun ? 'Dry run: nothing was saved.' : 'Imported.']);
}
