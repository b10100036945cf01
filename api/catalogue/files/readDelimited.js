import { CsvError, parse } from 'csv-parse/sync';
import { checkTableSize, ImportRefused } from '../../../domain/catalogue/ImportRefused.js';
import { MAX_COLUMNS } from '../../../domain/catalogue/limits.js';
import { findHeader } from '../../../domain/catalogue/table.js';
import { say } from '../../../domain/schemas/validate.js';

const DELIMITERS = [',', '\t', ';', '|', '，'];
const OPENING_LENGTH = 16_000;
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // What lies past the limit stays one cell, so that a line of commas costs no more than its length.
  ignore_last_delimiters: MAX_COLUMNS + 1,
};

/** The delimiter under which the opening lines show the best header. */
function delimiterOf(text) {
  const opening = text.slice(0, OPENING_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    if (!opening.includes(delimiter)) return 0;
    const rows = parse(opening, { ...LENIENT, delimiter, skip_empty_lines: true, skip_records_with_error: true });
    return findHeader(rows).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** The rows of a CSV or TSV text, numbered as a spreadsheet would show them. */
export function readDelimited(text) {
  const rows = [];
  let filledRows = 0;
  const keep = (cells) => {
    const width = cells.findLastIndex((cell) => /[^\s,;]/.test(cell)) + 1;
    if (width > 0) filledRows += 1;
    // Spreadsheets pad a file with empty rows, so those count for a twentieth.
    checkTableSize(Math.max(filledRows, rows.length / 20), width);
    rows.push(cells.slice(0, width));
  };
  try {
    parse(text, { ...LENIENT, delimiter: delimiterOf(text), on_record: keep });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportRefused(say('A quotation mark is not closed properly in this row'), rows.length + 1);
  }
  return rows;
}
