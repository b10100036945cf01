import { decodeHTML } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { budget, MAX_DEPTH, MAX_ELEMENTS, MAX_TABLE_DEPTH, MAX_TABLE_TEXT, PageRefused } from '../limits.js';

const NOT_SHOWN = new Set(['script', 'style']);

/**
 * Gives `{ root, tables, scripts }`. An element is `{ tag, attributes, children }`, and a child is an element or a string.
 * A table is `{ element, heading, rows }`, each row a list of cell elements, and `heading` the last text before them.
 * Rows and cells that were saved without their table get one. Scripts are only ever text.
 */
export function parseHtml(html) {
  const root = { tag: 'root', attributes: {}, children: [] };
  const open = [root];
  const tables = [];
  const openTables = [];
  const scripts = [];
  const countElement = budget(MAX_ELEMENTS, 'tooMany');
  const countTableText = budget(MAX_TABLE_TEXT, 'tooMany');
  let lastText = '';

  function startTable(element) {
    const outerCell = openTables.at(-1)?.rows.at(-1)?.at(-1);
    if (outerCell) outerCell.holdsTable = true;
    const table = { element, heading: '', rows: [] };
    tables.push(table);
    if (openTables.push(table) > MAX_TABLE_DEPTH) throw new PageRefused('tooDeep');
    return table;
  }

  function startRow() {
    const table = openTables.at(-1) ?? startTable(root);
    if (table.rows.length === 0) table.heading = lastText;
    table.rows.push([]);
    return table.rows.at(-1);
  }

  const handlers = {
    onopentag(tag, attributes) {
      countElement();
      const element = { tag, attributes, children: [], holdsTable: false };
      let parent = open[open.length - 1];
      if (tag === 'table') startTable(element);
      else if (tag === 'tr') startRow();
      else if (tag === 'td' || tag === 'th') {
        (openTables.at(-1)?.rows.at(-1) ?? startRow()).push(element);
        // An unclosed tag in one cell must not swallow the cells after it.
        parent = openTables.at(-1).element;
      } else if (tag === 'script') scripts.push(element);
      parent.children.push(element);
      if (open.push(element) > MAX_DEPTH) throw new PageRefused('tooDeep');
    },
    ontext(raw) {
      const { tag, children } = open[open.length - 1];
      const isShown = !NOT_SHOWN.has(tag);
      const text = isShown && raw.includes('&') ? decodeHTML(raw) : raw;
      const last = children.length - 1;
      if (last >= 0 && typeof children[last] === 'string') children[last] += text;
      else children.push(text);
      const length = isShown ? text.trim().length : 0;
      if (length > 0) lastText = text;
      if (openTables.length > 0) countTableText(length);
    },
    onclosetag() {
      if (open.length > 1 && open.pop().tag === 'table') openTables.pop();
    },
  };
  // The parser is much faster when it need not look for entities, so attributes keep theirs.
  new Parser(handlers, { decodeEntities: false }).end(html);
  return { root, tables, scripts: scripts.map((script) => script.children.join('')) };
}
