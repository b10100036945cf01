import { parseHtml } from '../html/parseHtml.js';
import { findOne, hasTag } from '../html/query.js';
import { MAX_PAGE_BYTES, PageRefused } from '../limits.js';
import { layOut } from '../tables/layOut.js';
import { parseDelimited } from './delimited.js';
import { parseJson } from './json.js';

const MARKUP = /<(?:html|body|table|t[rd]|div|script|pre|form)[\s>]/i;

function responseIn(text) {
  const json = /^\s*[[{]/.test(text) ? parseJson(text) : undefined;
  return json && { json };
}

/** A text as `{ json }` or as `{ page }`, where a page is `{ text, root, tables, scripts }`. */
export function openSource(saved) {
  if (saved.length > MAX_PAGE_BYTES) throw new PageRefused('tooLarge');
  const text = saved.replace(/^\ufeff/, '');
  const response = responseIn(text);
  if (response) return response;
  // Text with no markup is a pasted table, or else part of a script.
  const { root, tables, scripts } = MARKUP.test(text) ? parseHtml(text) : { ...parseDelimited(text), scripts: [text] };
  // A browser shows a JSON response, and so saves it, inside <pre>.
  const shown = tables.length === 0 && findOne(root, hasTag('pre'))?.children[0];
  return (typeof shown === 'string' && responseIn(shown)) || { page: { text, root, tables: layOut(tables), scripts } };
}
