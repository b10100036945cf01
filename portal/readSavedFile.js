import { decodeText } from '../domain/text/decodeText.js';
import { MAX_PAGE_BYTES, PageRefused } from './limits.js';
import { readPages } from './readPages.js';
import { documentsOfArchive } from './source/mhtml.js';

/** Reads the bytes of a saved page, response, web archive or spreadsheet export. Gives what `readPages` gives. */
export function readSavedFile(bytes) {
  if (bytes.length > MAX_PAGE_BYTES) throw new PageRefused('tooLarge');
  return readPages((documentsOfArchive(bytes) ?? [bytes]).map(decodeText));
}
