import { numbersIn, plainNotation } from './spelling.js';

const WEEKS_IN_A_YEAR = 53;
// Periods, counts such as 共9周, and words for "every week" stand among the weeks without being any.
const NOT_WEEKS = /[[(][\d,\- ]{1,60}小?节[\])]|\d{1,2}(?:-\d{1,2})?小?节(?:\/周)?|共 ?\d{1,2} ?周|单双周?/g;
const TOKEN = /\d+(?:-\d+)*|\([单双]\)|[单双]|odd|even|周上?\)? ?(?:[,;]|(?= 第?\d))|[,;]/g;
// These need a last week that the text does not give, or take some of its weeks away again.
const QUALIFIED = /后\d+周|周(?:起(?![止讫])|开始|[以之]后)|除|不含|停课/;
const WEEKS_BY_WORD = { 全: '1-16', 每: '1-16', 单: '1-16单', 双: '1-16双', 后八: '9-16' };

/**
 * `(单)`, `odd` and a leading 单 bind to one range: `1-3周(单),4-16周`, `1-8,双10-16`.
 * A trailing 单 or 单周 binds to the whole list that it closes: `1-7,11-17(单周)`.
 */
function rangesOf(tokens) {
  const ranges = [];
  let listStart = 0;
  let followsRange = false;
  let leadingParity;
  for (const token of tokens) {
    if (/^\d/.test(token)) {
      ranges.push({ text: token, parity: leadingParity });
      leadingParity = undefined;
      followsRange = true;
    } else if (/[,;周]/.test(token)) {
      if (token !== ',') listStart = ranges.length;
      followsRange = false;
    } else if (followsRange) {
      for (const range of ranges.slice(token.length > 1 ? -1 : listStart)) range.parity ??= parityOf(token);
      listStart = ranges.length;
    } else {
      leadingParity = parityOf(token);
    }
  }
  // `1-16周,单周`: a mark that leads nothing closes the list.
  if (leadingParity !== undefined) for (const range of ranges) range.parity ??= leadingParity;
  return ranges;
}

const parityOf = (token) => (/单|odd/.test(token) ? 1 : 0);

/** The weeks that text such as `1-8,10`, `第5-17周|单周` or `2-14 even` names, ascending. Empty if unreadable. */
export function parseWeeks(text) {
  const plain = plainNotation(text);
  if (QUALIFIED.test(plain)) return [];
  const tokens = plain
    .replace(/前(?=\d+周)/g, '1-')
    .replace(NOT_WEEKS, ' ')
    .replace(/ (?=[单双]周?\d)/g, ',')
    .match(TOKEN);
  return numbersIn(rangesOf(tokens ?? []), WEEKS_IN_A_YEAR);
}

/** The weeks that a 单 or 双 stated apart from them leaves. All of them with no such mark. */
export const weeksPicked = (weeks, mark) => (mark ? weeks?.filter((week) => week % 2 === parityOf(mark)) : weeks);

/** The weeks of a 16-week term that a word with no numbers names: 全周, 单周, 双周 or 后八周. Else empty. */
export const weeksOfWord = (text) =>
  parseWeeks(WEEKS_BY_WORD[/^([全每单双]|后八)周(?:上课?)?$/.exec(text.trim())?.[1]]);

/** The weeks that a string of 0s and 1s marks, where its first character stands for `firstWeek`. */
export function weeksOfBits(bits, firstWeek) {
  if (!/^[01]{1,64}$/.test(bits)) return [];
  return [...bits].flatMap((bit, index) => (bit === '1' && index + firstWeek > 0 ? [index + firstWeek] : []));
}
