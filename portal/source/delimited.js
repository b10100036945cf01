// The browser build needs no Node globals, so it runs on the phone too.
import { parse } from 'csv-parse/browser/esm/sync';
import { MAX_ELEMENTS, MAX_ENTRIES, PageRefused } from '../limits.js';

const DELIMITERS = ['\t', ',', ';'];
const SAMPLE_LENGTH = 2000;
const OPTIONS = { relax_column_count: true, relax_quotes: true, skip_records_with_error: true, to: MAX_ENTRIES + 1 };

/** Tabs if there are any, else whichever cuts the start of the text into more fields. */
function delimiterOf(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const present = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  return present[0] === '\t' ? '\t' : present.sort((a, b) => sample.split(b).length - sample.split(a).length)[0];
}

const cellOf = (text) => ({
  tag: 'td',
  attributes: {},
  children: text.split('\n').flatMap((line) => [line, { tag: 'br', attributes: {}, children: [] }]),
});

/** A table pasted as text or saved from a spreadsheet, in the shape that `parseHtml` gives. */
export function parseDelimited(text) {
  const delimiter = delimiterOf(text);
  if (delimiter && text.split(delimiter, MAX_ELEMENTS + 1).length > MAX_ELEMENTS) throw new PageRefused('tooMany');
  const records = delimiter ? parse(text.replace(/\r\n?/g, '\n'), { ...OPTIONS, delimiter }) : [];
  if (records.length > MAX_ENTRIES) throw new PageRefused('tooMany');
  const rows = records.map((record) => record.map(cellOf));
  const root = { tag: 'root', attributes: {}, children: rows.flat() };
  return { root, tables: [{ element: root, heading: '', rows }] };
}
