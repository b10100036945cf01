const ACCENTS = /[\u0300-\u036f]/g;
// Runs of Han characters, of digits, or of other letters. `+` and `#` stay on a word, for C++ and C#.
const WORD = /[\u3400-\u9fff\u{20000}-\u{3ffff}]+|\d+|[a-z\u00df-\u00f6\u00f8-\u1fff\u3041-\u30fa\u30fc]+[+#]*/gu;
// Most of a catalogue is one of these two, which spare the slow Unicode folding.
const ONE_HAN_WORD = /^[\u4e00-\u9fff]+$/;
const ASCII = /^[ -~]*$/;
const ASCII_WORD = /[a-z]+[+#]*|\d+/g;

/** Splits text into words that compare equal across case, width and accents: `Ｃafé文化2` gives cafe, 文化, 2. */
export function wordsOf(text) {
  if (ONE_HAN_WORD.test(text)) return [text];
  if (ASCII.test(text)) return text.toLowerCase().match(ASCII_WORD) ?? [];
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').match(WORD) ?? [];
}

export const isHan = (word) => word >= '\u3400';

export const isLatin = (word) => /^[a-z]+$/.test(word);

const NUMERALS = ['1 i 一', '2 ii 二', '3 iii 三', '4 iv 四', '5 v 五', '6 vi 六', '7 vii 七', '8 viii 八'];
const SPELLINGS = new Map(NUMERALS.map((line) => line.split(' ')).flatMap((all) => all.map((one) => [one, all])));

/** The ways to write the number of a course's part, digit first, if the word is such a number. */
export const numeralSpellings = (word) => SPELLINGS.get(word);

/** Sets apart a Han numeral that ends the last word: 体育一 gives 体育, 一. */
export function withNumeralApart(words) {
  const last = words[words.length - 1];
  const endsInNumeral = isHan(last) && last.length > 1 && SPELLINGS.has(last[last.length - 1]);
  return endsInNumeral ? [...words.slice(0, -1), last.slice(0, -1), last.slice(-1)] : words;
}
