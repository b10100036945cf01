import { decodeText } from '../domain/text/decodeText.js';
import { MAX_PAGE_BYTES, PageRefused } from './limits.js';
import { readPages } from './readPages.js';
import { documentsOfArchive } from './source/mhtml.js';

/**
 * Reads the bytes of a saved page, response, web archive or spreadsheet export, or of several that make one timetable.
 * Gives what `readPages` gives.
 */
export function readSavedFile(...files) {
  if (files.some((bytes) => bytes.length > MAX_PAGE_BYTES)) throw new PageRefused('tooLarge');
  return readPages(files.flatMap((bytes) => documentsOfArchive(bytes) ?? [bytes]).map(decodeText));
}
