// The command line and the routes take the same options, in the same words.
import { groupBy } from '../groupBy.js';
import { parseTermKey } from '../notation/term.js';
import { say } from '../schemas/validate.js';
import { ImportRefused } from './ImportRefused.js';

function splitPair(text, advice) {
  const at = text.indexOf('=');
  if (at < 1) throw new ImportRefused(advice, text);
  return [text.slice(0, at).trim(), text.slice(at + 1).trim()];
}

/** `map` lists `field=column` and `only` lists `column=value`. Gives what `readCourses` takes. */
export function readingOptions({ map = [], only = [], term = '', fileName = '' }) {
  const termKey = parseTermKey(term);
  if (term && !termKey) throw new ImportRefused(say('Write the term like 2025-2026-1'), term);
  const conditions = only.map((text) => splitPair(text, say('Write a filter as column=value')));
  return {
    map: Object.fromEntries(map.map((text) => splitPair(text, say('Write a mapping as field=column')))),
    only: [...groupBy(conditions, ([column]) => column)].map(([column, pairs]) => ({
      column,
      values: pairs.map(([, value]) => value),
    })),
    term: termKey,
    fileName,
  };
}
