// The browser build needs no Node globals, so it runs on the phone too.
import { parse } from 'csv-parse/browser/esm/sync';
import { MAX_PASTED_TABLE_LENGTH, PageRefused } from '../limits.js';

const DELIMITERS = ['\t', ',', ';'];
const SAMPLE_LENGTH = 2000;
// A response that was cut short or edited has commas too.
const RESPONSE_FIELD = /\{\s{0,40}"\w{1,40}"\s?:/;

/** The delimiter that most of the first lines have, or undefined if none has any. */
function delimiterOf(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (RESPONSE_FIELD.test(sample)) return undefined;
  const lines = sample.split(/[\r\n]/);
  const counts = DELIMITERS.map((delimiter) => lines.filter((line) => line.includes(delimiter)).length);
  return Math.max(...counts) > 0 ? DELIMITERS[counts.indexOf(Math.max(...counts))] : undefined;
}

const cellOf = (text) => ({
  tag: 'td',
  attributes: {},
  children: text.split('\n').flatMap((line) => [line, { tag: 'br', attributes: {}, children: [] }]),
});

/** Spreadsheets quote their fields and browsers do not, so a quote that is never closed is only a character. */
function recordsOf(text, delimiter) {
  const options = { delimiter, relax_column_count: true, relax_quotes: true };
  try {
    return parse(text, options);
  } catch {
    return parse(text, { ...options, quote: false });
  }
}

/** A table pasted as text or saved from a spreadsheet, in the shape that `parseHtml` gives. */
export function parseDelimited(text) {
  const delimiter = delimiterOf(text);
  if (delimiter && text.length > MAX_PASTED_TABLE_LENGTH) throw new PageRefused('tooMany');
  const records = delimiter ? recordsOf(text.replace(/\r\n?/g, '\n'), delimiter) : [];
  const rows = records.filter((record) => record.some((value) => value.trim())).map((record) => record.map(cellOf));
  const root = { tag: 'root', attributes: {}, children: rows.flat() };
  return { root, tables: [{ element: root, heading: '', rows }] };
}
