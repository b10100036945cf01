import { Buffer } from 'buffer';
import { decodeText } from '../../domain/text/decodeText.js';
import { MAX_PAGE_BYTES, PageRefused } from '../limits.js';
import { readPages } from '../readPages.js';

const MAX_PAGES = 40;
const MAX_BATCH_LENGTH = MAX_PAGE_BYTES * 3;

const textOf = (page) => page.html ?? decodeText(Buffer.from(page.base64, 'base64'));

/** The pages that the script is handing over. They stay in memory only until they are read. */
export function pageBatch() {
  let pages = [];
  let length = 0;
  const isOverfull = () => pages.length > MAX_PAGES || length > MAX_BATCH_LENGTH;

  function drop() {
    pages = [];
    length = 0;
  }

  function add(page) {
    if (isOverfull()) return;
    pages.push(page);
    length += (page.html ?? page.base64).length;
  }

  /** Gives `{result}` from the readers, or `{refusal}`: a code that says why they gave none. */
  function read() {
    try {
      return isOverfull() ? { refusal: 'tooLarge' } : { result: readPages(pages.map(textOf)) };
    } catch (error) {
      // Not rethrown or logged: an error's message could quote the page.
      return { refusal: error instanceof PageRefused ? error.code : 'unreadable' };
    } finally {
      drop();
    }
  }

  return { add, read, drop };
}
