// A sheet is `{ name, rows }`, each row a list of texts. A table is what lies under a sheet's header.
import { say } from '../schemas/validate.js';
import { countHeadings, squeeze } from './headings.js';
import { checkTextSize, ImportRefused } from './ImportRefused.js';

const HEADER_SEARCH_ROWS = 30;

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\ufeff]/gu;
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=[\d=+\-@])(.*)$/s;

/** A cell without padding, invisible characters or the wrappers that make a spreadsheet keep it as text. */
const tidy = (cell) => cell && cell.replace(CONTROL_CHARACTERS, '').trim().replace(KEPT_AS_TEXT, '$1$2');

const filledCount = (cells) => cells.filter(Boolean).length;

/** The row with the most known headings; in a file of unknown headings, the first of the widest rows. */
export function findHeader(rows) {
  let best = { index: 0, score: 0 };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((row, index) => {
    const cells = row.map(tidy);
    const known = countHeadings(cells);
    const score = known > 1 ? known * 1000 : filledCount(cells);
    if (score > best.score) best = { index, score };
  });
  return best;
}

/** Every column gets a name of its own, so that it can be mapped. */
function nameColumns(headings) {
  const names = new Set();
  headings.forEach((heading, index) => {
    let name = heading.replace(/\s+/g, ' ');
    while (!name || names.has(name)) name = `${name} #${index + 1}`.trim();
    names.add(name);
  });
  return [...names];
}

function splitAtHeader({ name, rows }) {
  const numbered = rows
    .map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (numbered.length === 0) return [];
  const { index, score } = findHeader(numbered.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells));
  const headings = numbered[index].cells;
  const key = headings.map(squeeze).join().replace(/,+$/, '');
  const isHeaderAgain = (cells) => headings.every((heading, column) => heading === (cells[column] ?? ''));
  const titles = numbered.slice(0, index).map(({ cells }) => cells.join(' '));
  const body = numbered.slice(index + 1).filter(({ cells }) => !isHeaderAgain(cells));
  return [{ name, score, headings, key, titles, body }];
}

/** Joins the sheets that share the best header. `skippedSheets` names the others. */
export function tableOf(sheets) {
  checkTextSize(sheets.flatMap(({ rows }) => rows));
  const parts = sheets.flatMap(splitAtHeader).filter(({ body }) => body.length > 0);
  if (parts.length === 0) throw new ImportRefused(say('The file has no rows under a header'));
  const best = parts.reduce((a, b) => (b.score > a.score ? b : a));
  const used = parts.filter(({ key }) => key === best.key);
  return {
    columns: nameColumns(best.headings),
    titles: best.titles,
    rows: used.flatMap(({ name, body }) => (parts.length > 1 ? body.map((row) => ({ ...row, sheet: name })) : body)),
    skippedSheets: parts.filter((part) => !used.includes(part)).map(({ name }) => name),
  };
}

/** The index of a column that the administrator named. */
export function columnIndex(columns, name) {
  const exact = columns.indexOf(name);
  const index = exact >= 0 ? exact : columns.findIndex((column) => squeeze(column) === squeeze(name));
  if (index < 0) throw new ImportRefused(say('The file has no such column'), name);
  return index;
}

/**
 * Keeps the rows that have one of the wanted values in each named column. A value that no cell
 * equals is taken as the start of one, so `公选课` finds `公选课(通识选修课)` while `1` does not find `10`.
 */
export function rowFilter({ columns, rows }, only) {
  const fold = (text = '') => text.normalize('NFKC').toLowerCase();
  const tests = only.map(({ column, values }) => {
    const index = columnIndex(columns, column);
    const present = [...new Set(rows.map(({ cells }) => cells[index]))];
    const accepted = values.map(fold).flatMap((value) => {
      const equal = present.filter((cell) => fold(cell) === value);
      return equal.length > 0 ? equal : present.filter((cell) => fold(cell).startsWith(value));
    });
    const wanted = new Set(accepted);
    return (cells) => wanted.has(cells[index]);
  });
  return (cells) => tests.every((test) => test(cells));
}

const MAX_LISTED_VALUES = 60;
const LONGEST_LISTED_VALUE = 80;

/** Each column's name and first value, with all its values where they are few enough to choose from. */
export function describeColumns({ columns, rows }) {
  return columns.map((name, index) => {
    const counts = new Map();
    for (const { cells } of rows) {
      if (cells[index]) counts.set(cells[index], (counts.get(cells[index]) ?? 0) + 1);
      if (counts.size > MAX_LISTED_VALUES) break;
    }
    const values = [...counts].map(([value, count]) => ({ value: value.slice(0, LONGEST_LISTED_VALUE), count }));
    const example = values[0]?.value ?? '';
    return { name, example, values: counts.size > MAX_LISTED_VALUES ? [] : values.sort((a, b) => b.count - a.count) };
  });
}
