import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** A saved file's bytes as text. The bytes decide, since a page's own charset tag can lie. */
export const decodeText = (bytes) => iconv.decode(bytes, detect(bytes));
