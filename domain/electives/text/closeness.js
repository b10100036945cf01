// How closely one typed word matches one catalogue word.
import { isHan } from './words.js';

export const NONE = 0;
/** A typo or an abbreviation: what the student probably meant. */
const GUESS = 1;
const GOOD_GUESS = 2;
const INSIDE = 3;
const START = 4;
const WHOLE = 5;

/** The fewest letters worth finding in the middle of a word: "art" may be, "ar" is not. */
const MIN_INSIDE = 3;

const CAPITAL_OFFSET = 32;
const LOWER_A = 97;
const [U, V] = [117, 118];

export function literalCloseness(typed, word) {
  if (word.startsWith(typed)) return word.length === typed.length ? WHOLE : START;
  return (typed.length >= MIN_INSIDE || isHan(typed)) && word.includes(typed) ? INSIDE : NONE;
}

/** A guess if `word` starts with `typed`, given one wrong, missing, extra or swapped letter. */
export function typoCloseness(typed, word) {
  if (word.length < typed.length - 1) return NONE;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  // Most words are ruled out here: after any one typo, the letters that follow are at most one place out.
  if (
    at + 1 < typed.length &&
    typed[at + 1] !== word[at] &&
    typed[at + 1] !== word[at + 1] &&
    typed[at] !== word[at + 1]
  )
    return NONE;
  const resumes = (typedSkip, wordSkip) => word.startsWith(typed.slice(at + typedSkip), at + wordSkip);
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return resumes(1, 1) || resumes(0, 1) || resumes(1, 0) || (swapped && resumes(2, 2)) ? GUESS : NONE;
}

/** A guess if `word` holds `typed` but for one character, as 心理学 does 心里学. */
export function wrongCharacterCloseness(typed, word) {
  for (let start = 0; start + typed.length <= word.length; start++) {
    let wrong = 0;
    for (let at = 0; at < typed.length && wrong < 2; at++) if (typed[at] !== word[start + at]) wrong++;
    if (wrong < 2) return GUESS;
  }
  return NONE;
}

/**
 * `typed` abbreviates `units` (characters or syllables) if it is some of them in order. The usual short form takes
 * the head of each two-character word, as 高数 does from 高等数学, and is the better guess.
 */
export function abbreviationCloseness(typed, units) {
  let from = 0;
  let taken = 0;
  let takesHeads = true;
  for (let at = 0; at < units.length && from < typed.length; at++) {
    if (!typed.startsWith(units[at], from)) continue;
    from += units[at].length;
    takesHeads &&= at === 2 * taken;
    taken++;
  }
  if (from < typed.length) return NONE;
  return takesHeads && units.length <= 2 * taken + 1 ? GOOD_GUESS : GUESS;
}

// A pinyin key starts each syllable with a capital: `YinYueJianShang`.

function nextSyllable(key, at) {
  while (key.charCodeAt(at) >= LOWER_A) at++;
  return at;
}

/** Where in `key` the rest of `typed` ends, or -1. Any syllable may be cut short, down to its initial. */
function spell(typed, from, key, at) {
  if (from === typed.length) return at;
  const letter = typed.charCodeAt(from);
  const here = key.charCodeAt(at);
  // Keyboards write ü as v, and people also write it as u.
  const end = letter === here || (letter === U && here === V) ? spell(typed, from + 1, key, at + 1) : -1;
  if (end >= 0) return end;
  const next = nextSyllable(key, at);
  return key.charCodeAt(next) === letter - CAPITAL_OFFSET ? spell(typed, from + 1, key, next + 1) : -1;
}

function countSyllables(key, from, to) {
  let count = 0;
  for (let at = from; at < to; at = nextSyllable(key, at + 1)) count++;
  return count;
}

/**
 * Full pinyin (`yinyue`) or initials (`yyjs`), from the start of any syllable. A mixture (`yinyjs`) is only a guess,
 * because mixtures also arise by chance: `shuxue` spells S-Hu-Xue in 社会学.
 */
export function pinyinCloseness(typed, initial, key) {
  let guess = NONE;
  for (let at = key.indexOf(initial); at >= 0; at = key.indexOf(initial, at + 1)) {
    const end = spell(typed, 1, key, at + 1);
    if (end < 0) continue;
    const isMixture = end - at > typed.length && countSyllables(key, at, end) < typed.length;
    if (isMixture) guess ||= at === 0 ? GOOD_GUESS : GUESS;
    else if (at > 0) return typed.length > 1 ? INSIDE : NONE;
    else return nextSyllable(key, end) === key.length ? WHOLE : START;
  }
  return guess;
}

/** `gaoshu` for `GaoDengShuXue`. It must start with the name's first syllable, or too much would match. */
export function pinyinAbbreviationCloseness(typed, key) {
  if (key.charCodeAt(0) !== typed.charCodeAt(0) - CAPITAL_OFFSET) return NONE;
  if (!typed.startsWith(key.slice(1, nextSyllable(key, 1)), 1)) return NONE;
  const syllables = key.match(/[A-Z][a-z]*/g).map((syllable) => syllable.toLowerCase());
  return abbreviationCloseness(typed, syllables);
}
