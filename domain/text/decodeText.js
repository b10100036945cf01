import { detect } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 256 * 1024;

/** chardet is slow, so of a large file it gets only the part around the first byte that is not ASCII. */
function sampleOf(bytes) {
  const start = Math.max(bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTES / 4, 0);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** A saved file's bytes as text. The bytes decide, since a page's own charset tag can lie. */
export const decodeText = (bytes) => iconv.decode(bytes, detect(sampleOf(bytes)));
