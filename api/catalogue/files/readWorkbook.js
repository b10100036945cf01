import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import readExcelFile from 'read-excel-file/node';
import { checkTableSize, ImportRefused } from '../../../domain/catalogue/ImportRefused.js';
import { bytesIn, MAX_UNPACKED_MEGABYTES } from '../../../domain/catalogue/limits.js';
import { DITTO } from '../../../domain/catalogue/mergedCells.js';
import { say } from '../../../domain/schemas/validate.js';

// Deflate expands by about 1,000 at most, so one step cannot pass the limit by much.
const STEP_BYTES = 8 * 1024;
const EXCEL_LAST_ROW = 1_048_576;
const ROW_NUMBER = /<(?:[^\s<>:]+:)?row\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<]*)/g;
const FILLED_CELL = /<(?:[^\s<>:]+:)?c\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<]*)["'][^<>]*(?<!\/)>(?!<\/)/g;
const MERGE = /mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"/g;
// The reader takes quadratic time over these.
const UNCLOSED_TAG = /<(?!!)[^<>]*</;
const DAMAGED = say('This is not a readable .xlsx workbook. Open it in a spreadsheet and save it as .xlsx or CSV');

/** The workbook's XML parts, counted as they inflate, because an archive can lie about their sizes. */
function unpack(bytes) {
  const parts = new Map();
  let size = 0;
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks = [];
    parts.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      if (size > bytesIn(MAX_UNPACKED_MEGABYTES)) {
        throw new ImportRefused(say('The workbook unpacks to more than the limit'), `${MAX_UNPACKED_MEGABYTES} MB`);
      }
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader pads each sheet out to its furthest cell, so a few bytes could ask for billions of cells. */
function checkExtent(parts) {
  let [rowCount, columnCount] = [0, 0];
  for (const part of Object.values(parts).filter((bytes) => bytes.includes('sheetData'))) {
    const xml = part.toString('latin1');
    if (UNCLOSED_TAG.test(xml)) throw new ImportRefused(DAMAGED);
    let lastRow = 0;
    for (const [, number] of xml.matchAll(ROW_NUMBER)) {
      if (!(number <= EXCEL_LAST_ROW)) throw new ImportRefused(DAMAGED);
    }
    for (const [, address] of xml.matchAll(FILLED_CELL)) {
      const [, letters, row] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
      if (!row) throw new ImportRefused(DAMAGED);
      lastRow = Math.max(lastRow, row);
      columnCount = Math.max(columnCount, columnNumber(letters));
    }
    rowCount += lastRow;
    checkTableSize(rowCount, columnCount);
  }
}

/** Each sheet's XML by its name, for the merged cells, of which the reader knows nothing. */
function sheetParts(parts) {
  const elementsOf = (path, name) =>
    DomUtils.findAll(
      (element) => element.name.split(':').at(-1) === name,
      parseDocument(String(parts[path]), { xmlMode: true }).children,
    );
  const links = elementsOf('xl/_rels/workbook.xml.rels', 'Relationship').map(({ attribs }) => attribs);
  return new Map(
    elementsOf('xl/workbook.xml', 'sheet').map(({ attribs }) => {
      const id = attribs[Object.keys(attribs).find((name) => name.endsWith(':id'))];
      return [attribs.name, parts[links.find(({ Id }) => Id === id)?.Target.replace(/^(\/xl\/)?/, 'xl/')]];
    }),
  );
}

/** Only the top of a merged cell has its text, so the cells under it are marked as repeating it. */
function markMerges(rows, part = '') {
  for (const [, letters, top, bottom] of part.toString('latin1').matchAll(MERGE)) {
    const column = columnNumber(letters) - 1;
    if (!rows[top - 1]?.[column]) continue;
    for (let row = +top; row < bottom && rows[row]?.[column] === ''; row += 1) rows[row][column] = DITTO;
  }
  return rows;
}

function cellText(value) {
  // Binary fractions leave tails such as 2.2999999999999998.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? '');
  // A time of day is stored as a moment on the calendar's first day.
  const moment = new Date(Math.round(value / 1000) * 1000).toJSON() ?? '';
  return value.getUTCFullYear() <= 1904 ? moment.slice(11, 16) : moment.slice(0, 10);
}

export async function readWorkbook(bytes) {
  try {
    const parts = unpack(bytes);
    checkExtent(parts);
    // Packed again, so that the reader sees only what was checked.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    const xml = sheetParts(parts);
    // A sheet that holds only a chart has no data.
    return sheets.map(({ sheet, data = [] }) => {
      const rows = data.map((cells) => cells.map(cellText));
      return { name: sheet, rows: markMerges(rows, xml.get(sheet)) };
    });
  } catch (error) {
    throw error instanceof ImportRefused ? error : new ImportRefused(DAMAGED);
  }
}
