import { halfWidth } from './spelling.js';

const CHINESE = '一二三四五六日';
const ENGLISH = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];

// 周 is also a surname, so 周一 followed by a further character of a name is no weekday.
const NOT_A_NAME = '(?=[第上中下早晚周单双全至到和及一二三四五六七八九十]|[^\\u4e00-\\u9fa5]|$)';

/** A weekday within other text. In `1-16周3-4节` the 周 belongs to the weeks, so 周 takes a digit only when clear. */
export const NAMED_WEEKDAY =
  `(?:星期|礼拜) ?[一二三四五六日天七1-7]|周[一二三四五六日天七]${NOT_A_NAME}|(?<![\\d单双])周[1-7](?![\\d,~节-])|` +
  '\\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?\\b';

const NAMED = new RegExp(NAMED_WEEKDAY);
const BARE = /^(?:[一二三四五六日天七]|0?[1-7]|mo|tu|we|th|fr|sa|su)$/;

/** 1 for Monday to 7 for Sunday, from `星期一`, `周二`, `三`, `4` or `Fri`. Null if the text names no weekday. */
export function parseWeekday(text) {
  const plain = halfWidth(String(text ?? ''))
    .trim()
    .toLowerCase();
  const name = (BARE.exec(plain) ?? NAMED.exec(plain))?.[0];
  if (!name) return null;
  if (/^[a-z]/.test(name)) return ENGLISH.indexOf(name.slice(0, 2)) + 1;
  const last = name.at(-1);
  return Number(last) || CHINESE.indexOf(last) + 1 || 7;
}
