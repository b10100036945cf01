// The one table walker: it resolves rowspan and colspan, so that readers see plain rows and columns.
import { linesOf } from '../html/text.js';
import { budget, MAX_FIELD_LENGTH, MAX_SPAN, MAX_TABLE_SLOTS, PageRefused } from '../limits.js';

function spanOf(value) {
  const span = value === undefined ? 1 : Math.max(parseInt(value, 10) || 1, 1);
  if (span > MAX_SPAN) throw new PageRefused('tooWide');
  return span;
}

function slotsOf(rows, countSlots) {
  const slots = rows.map(() => []);
  rows.forEach((elements, row) => {
    let column = 0;
    for (const element of elements) {
      while (slots[row][column]) column++;
      const rowSpan = Math.min(spanOf(element.attributes.rowspan), rows.length - row);
      const columnSpan = spanOf(element.attributes.colspan);
      if (column + columnSpan > MAX_SPAN) throw new PageRefused('tooWide');
      const cell = { element, row, column, rowSpan, columnSpan, text: undefined };
      for (const spanned of slots.slice(row, row + rowSpan)) {
        countSlots(Math.max(columnSpan, column + columnSpan - spanned.length));
        for (let offset = 0; offset < columnSpan; offset++) spanned[column + offset] ??= cell;
      }
    }
  });
  return slots;
}

/** Gives each table `slots[row][column]`, where a cell stands in every slot that it spans. */
export function layOut(tables) {
  const countSlots = budget(MAX_TABLE_SLOTS, 'tooWide');
  return tables.map(({ element, heading, rows }) => ({ element, heading, slots: slotsOf(rows, countSlots) }));
}

/** A cell's lines joined by newlines. A cell that only frames another table has no text of its own. */
export function cellText(cell) {
  if (!cell || cell.element.holdsTable) return '';
  cell.text ??= linesOf(cell.element).join('\n').slice(0, MAX_FIELD_LENGTH);
  return cell.text;
}

/** The cells that start in this row, each once. */
export const ownCells = (slots, row) => slots[row].filter((cell, column) => cell.row === row && cell.column === column);

/** The same table with its rows as columns. */
export function transposed(table) {
  const slots = [];
  table.slots.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      const turned = { row: cell.column, column: cell.row, rowSpan: cell.columnSpan, columnSpan: cell.rowSpan };
      (slots[column] ??= [])[row] = { ...cell, ...turned };
    }),
  );
  return { ...table, slots: Array.from(slots, (cells) => cells ?? []) };
}

const ROWS_ABOVE_A_HEADER = 8;

function headerOf({ slots }, readHeader) {
  for (let row = 0; row < Math.min(slots.length, ROWS_ABOVE_A_HEADER); row++) {
    const header = slots[row].length > 1 && readHeader(slots[row]);
    if (header) return { header, firstRow: row + 1, width: slots[row].length };
  }
}

/**
 * The tables with a row that `readHeader` understands, as `{ header, slots, firstRow, element, heading }`.
 * Grid widgets keep the header in one table and the rows in the next; those come back as one.
 */
export function headedTables(tables, readHeader) {
  const headers = tables.map((table) => headerOf(table, readHeader));
  return tables.flatMap((table, index) => {
    if (!headers[index]) return [];
    const { header, firstRow, width } = headers[index];
    const next = tables[index + 1];
    const isSplit =
      firstRow === table.slots.length && !headers[index + 1] && Math.abs(next?.slots[0]?.length - width) <= 1;
    return [isSplit ? { ...next, heading: table.heading, header, firstRow: 0 } : { ...table, header, firstRow }];
  });
}
