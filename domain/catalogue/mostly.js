/** The share of a column that must agree, since files have stray cells. */
export const MOST = 0.7;

export function mostly(rows, index, holds) {
  const cells = rows.map((row) => row.cells[index]).filter(Boolean);
  return cells.filter(holds).length > cells.length * MOST;
}

export const like = (pattern) => (cell) => pattern.test(cell.normalize('NFKC'));
