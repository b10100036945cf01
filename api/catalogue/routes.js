import * as v from 'valibot';
import { IMPORT_FIELDS } from '../../domain/catalogue/headings.js';
import { ImportRefused } from '../../domain/catalogue/ImportRefused.js';
import { bytesIn, MAX_FILE_MEGABYTES } from '../../domain/catalogue/limits.js';
import { text } from '../../domain/schemas/fields.js';
import { ApiError } from '../http/errors.js';
import { querySwitch, repeated } from '../http/queryFields.js';
import * as shapes from '../http/shapes.js';
import { applyImport, previewImport } from './importCatalogue.js';
import { readCatalogueFile } from './readCatalogueFile.js';

const MAX_LISTED = 200;

const importQuery = v.object({
  map: repeated(text(500)),
  only: repeated(text(500)),
  term: v.optional(text(60)),
  fileName: v.optional(text(300)),
  archiveMissing: querySwitch,
});

function present({ lists, ...report }) {
  const shortened = Object.entries(lists).map(([name, all]) => [
    name,
    { count: all.length, items: all.slice(0, MAX_LISTED) },
  ]);
  return { ...report, fields: IMPORT_FIELDS, ...Object.fromEntries(shortened) };
}

export function catalogueImportRoutes({ db }) {
  const route = (path, summary, run) => ({
    method: 'post',
    path,
    summary,
    access: 'admin',
    query: importQuery,
    body: 'bytes',
    maxBytes: bytesIn(MAX_FILE_MEGABYTES),
    answer: shapes.importReport,
    async handle({ query, body }) {
      try {
        const read = await readCatalogueFile(body, query);
        return present(await run(db, read, { archiveMissing: query.archiveMissing }));
      } catch (error) {
        if (!(error instanceof ImportRefused)) throw error;
        throw new ApiError(422, 'importRefused', error.message, { file: error.sentence, detail: error.detail });
      }
    },
  });
  return [
    route('/admin/catalogue/preview', "What importing the registrar's file would change", previewImport),
    route('/admin/catalogue/import', "Import the registrar's file", applyImport),
  ];
}
