// Lists put together from items that are already JSON, since writing them out is most of an answer's cost.

const COMMA = Buffer.from(',');
const OPEN = Buffer.from('{"items":[');

export const jsonBytes = (value) => Buffer.from(JSON.stringify(value));

/** The bytes of `{ items, ...rest }`, where each item is a Buffer of JSON. */
export function jsonList(items, rest) {
  const parts = [OPEN];
  for (const item of items) parts.push(item, COMMA);
  if (items.length > 0) parts.pop();
  parts.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(parts);
}
