import { say } from '../schemas/validate.js';
import { bytesIn, MAX_CELLS, MAX_CHARACTERS, MAX_COLUMNS, MAX_FILE_MEGABYTES, MAX_ROWS } from './limits.js';

/** The whole file cannot be imported. `detail` is the limit, line or name that the sentence speaks of. */
export class ImportRefused extends Error {
  constructor(sentence, detail = '') {
    super(detail === '' ? sentence : `${sentence}: ${detail}`);
    this.sentence = sentence;
    this.detail = String(detail);
  }
}

export function checkFileSize(size) {
  if (size > bytesIn(MAX_FILE_MEGABYTES)) {
    throw new ImportRefused(say('The file is larger than the limit'), `${MAX_FILE_MEGABYTES} MB`);
  }
}

export function checkTableSize(rowCount, columnCount) {
  if (rowCount > MAX_ROWS) throw new ImportRefused(say('The file has more rows than the limit'), MAX_ROWS);
  if (columnCount > MAX_COLUMNS) throw new ImportRefused(say('The file has more columns than the limit'), MAX_COLUMNS);
  if (rowCount * columnCount > MAX_CELLS) {
    throw new ImportRefused(say('The file has more cells than the limit'), MAX_CELLS);
  }
}

/** Merged cells, a workbook's shared strings and nested JSON all repeat text, so a small file can stand for a vast one. */
export function checkTextSize(rows) {
  const characters = rows.reduce((total, cells) => cells.reduce((sum, cell) => sum + (cell?.length ?? 0), total), 0);
  if (characters > MAX_CHARACTERS) {
    throw new ImportRefused(say('The file has more characters than the limit'), MAX_CHARACTERS);
  }
}
