// Takes values out of a page's scripts by reading them. Nothing is ever run.
import { parseJson } from './json.js';

const STRING = `"(?:[^"\\\\\\n]|\\\\.){0,2000}"|'(?:[^'\\\\\\n]|\\\\.){0,2000}'`;
const MOST_CALL_TOKENS = 200;

export const stringsIn = (code) =>
  (code.match(new RegExp(STRING, 'g')) ?? []).map((literal) => parseJson(literal) ?? literal.slice(1, -1));

/** The source text of each item in the bracket that opens at `start`, and where the bracket ends. */
export function bracketAt(code, start, mostTokens = MOST_CALL_TOKENS) {
  const token = new RegExp(`${STRING}|[()[\\]{},]`, 'g');
  token.lastIndex = start;
  const items = [];
  let itemStart = start + 1;
  let depth = 0;
  for (let count = 0, match; count < mostTokens && (match = token.exec(code)); count++) {
    if (/^[([{]/.test(match[0])) depth++;
    else if (/^[)\]}]/.test(match[0])) depth--;
    if (depth === 0 || (depth === 1 && match[0] === ',')) {
      items.push(code.slice(itemStart, match.index).trim());
      itemStart = token.lastIndex;
    }
    if (depth === 0) return { items, end: token.lastIndex };
  }
  return { items, end: token.lastIndex || code.length };
}
