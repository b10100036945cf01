// Chrome on Android saves a page and its frames as one MHTML file: MIME parts between boundary lines.
import iconv from 'iconv-lite';
import quotedPrintable from 'quoted-printable';

const HEADER_BYTES = 4096;
const BOUNDARY = /^Content-Type: *multipart\/related;[^]{0,200}?boundary="([^"]{1,200})"/im;

function bodyOf(part) {
  const headerEnd = /\r?\n\r?\n/.exec(part);
  const header = part.slice(0, headerEnd?.index ?? 0);
  if (!/^Content-Type: *text\/html/im.test(header)) return [];
  const body = part.slice(headerEnd.index + headerEnd[0].length);
  // The decoder trims blanks before line ends in quadratic time, and a long run of them means nothing in HTML.
  return [/quoted-printable/i.test(header) ? quotedPrintable.decode(body.replace(/[ \t]{80,}/g, ' ')) : body];
}

/** The bytes of each HTML document in an MHTML file, or null if the file is something else. */
export function documentsOfArchive(bytes) {
  const boundary = BOUNDARY.exec(iconv.decode(bytes.subarray(0, HEADER_BYTES), 'latin1'))?.[1];
  if (!boundary) return null;
  const parts = iconv.decode(bytes, 'latin1').split(`--${boundary}`);
  return parts.flatMap(bodyOf).map((body) => iconv.encode(body, 'latin1'));
}
