// A sheet is `{ name, rows }`, each row a list of texts. A table is what lies under a sheet's header.
import { say } from '../schemas/validate.js';
import { countHeadings, squeeze } from './headings.js';
import { checkTableSize, checkTextSize, ImportRefused } from './ImportRefused.js';
import { recognise } from './mapping.js';
import { repeatDittos } from './mergedCells.js';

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
  const numbered = repeatDittos(rows.map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))).filter(
    ({ own }) => own.some(Boolean),
  );
  if (numbered.length === 0) return [];
  const { index, score } = findHeader(numbered.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells));
  // In a header of two tiers, most headings are merged down into the lower one, which has the details.
  const tiers = numbered.slice(index, index + 2).filter(({ cells, own }, at) => at === 0 || cells !== own);
  const width = Math.max(...tiers.map(({ cells }) => cells.length));
  const headings = Array.from({ length: width }, (_, at) => tiers.at(-1).cells[at] || (tiers[0].cells[at] ?? ''));
  const isHeader = (cells) => tiers.some((tier) => tier.cells.every((heading, at) => heading === (cells[at] ?? '')));
  const titles = [...numbered.slice(0, index).map(({ cells }) => cells.join(' ')), name];
  const body = numbered.slice(index + 1).filter(({ cells }) => !isHeader(cells));
  return [{ name, score, headings, titles, body }];
}

/** Each of a sheet's columns, with its name as headings are compared and the field that it holds, if any. */
function columnsOf({ headings, body }) {
  const names = nameColumns(headings);
  const columns = names.map((name, at) => ({ at, heading: headings[at], key: squeeze(name) }));
  for (const [field, indexes] of Object.entries(recognise({ columns: names, rows: body }))) {
    const found = indexes.filter((at) => at !== undefined);
    if (found.length === 1) columns[found[0]].field ??= field;
  }
  return columns;
}

const counterpartIn = (columns, { key, field }) =>
  columns.find((column) => column.key === key) ?? columns.find((column) => field && column.field === field);

/** True of a sheet with all the headings of the main one, or with its code, its name and half of its own in common. */
function isAlike({ columns }, main) {
  const shared = columns.filter((column) => counterpartIn(main.columns, column));
  const namesCourses = ['code', 'name'].every((needed) => shared.some(({ field }) => field === needed));
  return shared.length >= (namesCourses ? Math.min(columns.length / 2, main.columns.length) : main.columns.length);
}

/** Lays the other sheets' rows under the main one's columns, adding those that it lacks. */
function joinSheets(main, others) {
  const columns = [...main.columns];
  let rowCount = main.body.length;
  const aligned = others.map((sheet) => {
    columns.push(...sheet.columns.filter((column) => !counterpartIn(columns, column)));
    checkTableSize((rowCount += sheet.body.length), columns.length);
    const sources = columns.map((column) => counterpartIn(sheet.columns, column)?.at);
    const align = (cells) => sources.map((at) => cells[at] ?? '');
    const body = sheet.body.map(({ row, cells, own }) => ({ row, cells: align(cells), own: align(own) }));
    return { ...sheet, body };
  });
  return { headings: columns.map(({ heading }) => heading), sheets: [main, ...aligned] };
}

/** Joins the sheets that list courses, whatever the order of their columns. `skippedSheets` names the others. */
export function tableOf(allSheets) {
  checkTextSize(allSheets.flatMap(({ rows }) => rows));
  const parts = allSheets.flatMap(splitAtHeader).filter(({ body }) => body.length > 0);
  if (parts.length === 0) throw new ImportRefused(say('The file has no rows under a header'));
  const described = parts.map((part) => ({ ...part, columns: columnsOf(part) }));
  const main = described.reduce((a, b) => (b.score > a.score ? b : a));
  const others = described.filter((part) => part !== main);
  const alike = others.filter((part) => isAlike(part, main));
  const { headings, sheets } = joinSheets(main, alike);
  const rowsOf = ({ name, titles, body }) =>
    body.map(({ row, cells, own }) => ({
      place: parts.length > 1 ? { row, sheet: name } : { row },
      cells,
      own,
      titles,
    }));
  return {
    columns: nameColumns(headings),
    rows: sheets.flatMap(rowsOf),
    skippedSheets: others.filter((part) => !alike.includes(part)).map(({ name }) => name),
  };
}
