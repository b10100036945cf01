// A filter reads one value of every course, and few of those values differ. A column numbers the distinct ones, so a
// search judges each value once and then only looks rows up in a table.

export function createColumn(rows, valueOf) {
  const codes = new Uint32Array(rows.length);
  const values = [];
  const codesByValue = new Map();

  function update(row) {
    const value = valueOf(row);
    if (!codesByValue.has(value)) codesByValue.set(value, values.push(value) - 1);
    codes[row.position] = codesByValue.get(value);
  }

  rows.forEach(update);
  return { codes, values, update };
}

/** Those of the positions whose code is 1 in `allowed`. Like `keepWhere`, it overwrites the positions given. */
export function keepAllowed(positions, codes, allowed) {
  let kept = 0;
  for (let i = 0, count = positions.length; i < count; i++) {
    const position = positions[i];
    positions[kept] = position;
    kept += allowed[codes[position]];
  }
  return positions.subarray(0, kept);
}

export function keepWhere(positions, test) {
  let kept = 0;
  for (let i = 0, count = positions.length; i < count; i++) if (test(positions[i])) positions[kept++] = positions[i];
  return positions.subarray(0, kept);
}
