// How closely one typed word matches one catalogue word.

export const NONE = 0;
/** A typo or an abbreviation: what the student probably meant. */
export const GUESS = 1;
export const INSIDE = 2;
export const START = 3;
export const WHOLE = 4;

const CAPITAL_OFFSET = 32;
const LOWER_A = 97;
const [U, V] = [117, 118];

/** `minInside` is the shortest text worth finding in the middle of a word: "art" may be, "ar" is not. */
export function literalCloseness(typed, word, minInside) {
  if (word.startsWith(typed)) return word.length === typed.length ? WHOLE : START;
  return typed.length >= minInside ? INSIDE : NONE;
}

/** Whether `word` starts with `typed`, given one wrong, missing, extra or swapped letter. */
export function startsWithinOneTypo(typed, word) {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const resumes = (typedSkip, wordSkip) => word.startsWith(typed.slice(at + typedSkip), at + wordSkip);
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return resumes(1, 1) || resumes(0, 1) || resumes(1, 0) || (swapped && resumes(2, 2));
}

/** Whether the characters of `typed` appear in `word` in order, as 高数 does in 高等数学. */
export function abbreviates(typed, word) {
  let at = -1;
  for (const character of typed) {
    at = word.indexOf(character, at + 1);
    if (at < 0) return false;
  }
  return true;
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

/** Full pinyin (`yinyue`), initials (`yyjs`) or a mixture (`yinyjs`), from the start of any syllable. */
export function pinyinCloseness(typed, initial, key) {
  for (let at = key.indexOf(initial); at >= 0; at = key.indexOf(initial, at + 1)) {
    const end = spell(typed, 1, key, at + 1);
    if (end < 0) continue;
    if (at > 0) return typed.length > 1 ? INSIDE : NONE;
    return nextSyllable(key, end) === key.length ? WHOLE : START;
  }
  return NONE;
}

/** Whether `typed` is whole syllables of `key` in order, from its first: `gaoshu` for `GaoDengShuXue`. */
export function abbreviatesPinyin(typed, key) {
  let from = 0;
  for (let at = 0; at < key.length && from < typed.length;) {
    const end = nextSyllable(key, at + 1);
    const syllable = key.slice(at, end).toLowerCase();
    if (typed.startsWith(syllable, from)) from += syllable.length;
    else if (at === 0) return false;
    at = end;
  }
  return from === typed.length;
}
