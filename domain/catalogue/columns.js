// A table's columns, as an administrator sees and names them.
import { say } from '../schemas/validate.js';
import { squeeze } from './headings.js';
import { ImportRefused } from './ImportRefused.js';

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
