import { checkFileSize, ImportRefused } from '../../../domain/catalogue/ImportRefused.js';
import { say } from '../../../domain/schemas/validate.js';
import { decodeText } from '../../../domain/text/decodeText.js';
import { readDelimited } from './readDelimited.js';
import { readJson } from './readJson.js';

const STRAY_NULS = 3;
const NOT_A_TABLE = say('This is not a CSV, TSV, .xlsx or JSON file');

function textOf(bytes) {
  try {
    return decodeText(bytes);
  } catch {
    throw new ImportRefused(NOT_A_TABLE);
  }
}

/** A file's sheets of text cells. Its content tells its format, since exports are often misnamed. */
export async function readSheets(bytes) {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportRefused(say('The file is empty'));
  const signature = bytes.toString('hex', 0, 4);
  // Loading the workbook libraries takes as long as parsing a usual CSV.
  if (signature === '504b0304') return (await import('./readWorkbook.js')).readWorkbook(bytes);
  if (signature === 'd0cf11e0') {
    throw new ImportRefused(say('This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV'));
  }
  const text = textOf(bytes);
  if (text.startsWith('%PDF') || text.slice(0, 1000).split('\0').length > STRAY_NULS)
    throw new ImportRefused(NOT_A_TABLE);
  if (/^\s*<[a-z!?]/i.test(text)) {
    throw new ImportRefused(say('This is a web page. Open it in a spreadsheet and save it as .xlsx or CSV'));
  }
  const isJson = /^\s*(\{|\[\s*[[\]{"])/.test(text);
  return [isJson ? readJson(text) : { name: '', rows: readDelimited(text) }];
}
