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

/** Those of the positions whose code is 1 in `allowed`. It has no branch, which would often be mispredicted. */
export function keepAllowed(positions, codes, allowed) {
  const kept = new Uint32Array(positions.length);
  let count = 0;
  for (let i = 0, end = positions.length; i < end; i++) {
    const position = positions[i];
    kept[count] = position;
    count += allowed[codes[position]];
  }
  return kept.subarray(0, count);
}
