import { parseHtml } from './parseHtml.js';

const BLOCKS = new Set('div p li ul ol dl dt dd table tr td th hr h1 h2 h3 h4 h5 h6 section'.split(' '));
const NOT_TEXT = new Set(['script', 'style', 'select', 'button']);

// eslint-disable-next-line no-control-regex -- a page may hold control characters, and no field should.
const BLANKS = /[\s\x00-\x1f\x7f\u200b]+/g;

export const squeeze = (text) => text && text.replace(BLANKS, ' ').trim();

function collectLines(node, lines) {
  const endBlock = () => {
    if (lines[lines.length - 1].trim()) lines.push('');
    else lines[lines.length - 1] = '';
  };
  for (const child of node.children) {
    if (typeof child === 'string') lines[lines.length - 1] += child;
    else if (child.tag === 'br') lines.push('');
    else if (BLOCKS.has(child.tag)) {
      endBlock();
      collectLines(child, lines);
      endBlock();
    } else if (!NOT_TEXT.has(child.tag)) collectLines(child, lines);
  }
  return lines;
}

/** An element's lines as a browser breaks them, with the blank ones that `<br><br>` leaves. Hidden text counts. */
export const spacedLinesOf = (node) => (node ? collectLines(node, ['']).map(squeeze) : []);

export const linesOf = (node) => spacedLinesOf(node).filter(Boolean);

export const textOf = (node) => linesOf(node).join(' ');

/** The text of a response field that may hold markup. */
export const withoutMarkup = (text) => (/[<&]/.test(text) ? textOf(parseHtml(text).root) : text);
