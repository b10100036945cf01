// Portals and people write one notation with many characters. The grammars here see only one of each.

const CHINESE_DIGITS = '一二三四五六七八九';
const LOOK_ALIKES = { '、': ',', '【': '[', '】': ']', '〔': '[', '〕': ']', '〜': '~' };
const FULL_WIDTH_OFFSET = 0xfee0;

/** Full-width forms and every dash as ASCII. Each character keeps its position. */
export const halfWidth = (text) =>
  text.replace(/[！-～、【】〔〕〜‐-―−]/g, (character) => {
    const code = character.charCodeAt(0);
    return code > 0xff00 ? String.fromCharCode(code - FULL_WIDTH_OFFSET) : (LOOK_ALIKES[character] ?? '-');
  });

const digitOf = (character) => (character ? CHINESE_DIGITS.indexOf(character) + 1 : 0);

/** Numerals run together in period labels: 九十 is 9 and 10, and 十一二 is 11 and 12. */
function chineseNumbers(run) {
  if (/^二十.?$/.test(run)) return [20 + digitOf(run[2])];
  const numbers = [];
  for (const numeral of run.match(/十[^十]?|./g)) {
    const number = numeral[0] === '十' ? 10 + digitOf(numeral[1]) : digitOf(numeral);
    numbers.push(number < 10 && numbers.at(-1) > 10 ? number + 10 : number);
  }
  return numbers;
}

/** Lower case, Arabic numerals, single spaces and `-` for every way to write a range. */
export const plainNotation = (text) =>
  halfWidth(String(text ?? ''))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[一二三四五六七八九十]+/g, (run) => chineseNumbers(run).join())
    .replace(/(\d) ?[周节]? ?(?:-{1,2}|[~至到]|to) ?第? ?(?=\d)/g, '$1-');

/**
 * The numbers from 1 up that spans cover, ascending. A span is `{ text, parity? }`, with text such as `3`, `1-4` or
 * `01-02-03`. Empty if any runs backwards or past `highest`.
 */
export function numbersIn(spans, highest) {
  const covered = new Array(highest + 1).fill(false);
  for (const { text, parity } of spans) {
    const first = parseInt(text, 10);
    const last = Number(text.slice(text.lastIndexOf('-') + 1));
    if (first > last || last > highest) return [];
    for (let number = first; number <= last; number++)
      covered[number] ||= parity === undefined || number % 2 === parity;
  }
  const numbers = [];
  for (let number = 1; number <= highest; number++) if (covered[number]) numbers.push(number);
  return numbers;
}
