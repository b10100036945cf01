// Finds one typed word in a text index. A match is `{ positions, scores }`: the rows found, and every row's score.
import {
  abbreviationCloseness,
  literalCloseness,
  NONE,
  pinyinAbbreviationCloseness,
  pinyinCloseness,
  typoCloseness,
  wrongCharacterCloseness,
} from './closeness.js';
import { candidates, lettersOf } from './lexicon.js';
import { isHan, isLatin } from './words.js';

const STEM_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;
/** One typo leaves three letters intact at one end or the other of a word this long, and two in a shorter one. */
const LONG_WORD = 7;
const MIN_WRONG_CHARACTER_LENGTH = 3;
/** A word found in this many courses is taken as meant, and no typo or abbreviation is tried. */
const COMMON_WORD_ROWS = 10;

export const noMatch = (index) => ({ positions: [], scores: new Uint8Array(index.rowCount) });

function holding(fragment) {
  // One Han character leaves few words, and there are too many pairs and triples to remember each.
  const stem = isHan(fragment) ? fragment[0] : fragment;
  return (field) => candidates(field, stem, (word) => word.includes(stem));
}

function spelling(start) {
  const initial = start[0].toUpperCase();
  const fits = (key) => (start.length > 1 ? pinyinCloseness(start, initial, key) !== NONE : key.includes(initial));
  return (field) => candidates(field, start, fits);
}

/** Gives a function that adds to a match the rows whose words, of those that `wordsIn` each field, are close to `typed`. */
function scanner({ positions, scores }, typed, { forgivesOneLetter = false } = {}) {
  const typedLetters = lettersOf(typed);
  return (fields, wordsIn, closeness) => {
    for (const field of fields) {
      const { words, rows, letters } = field;
      const among = wordsIn(field);
      for (let i = 0, count = among.length; i < count; i++) {
        const lacking = typedLetters & ~letters[among[i]];
        if (forgivesOneLetter ? lacking & (lacking - 1) : lacking) continue;
        const score = field.scores[closeness(typed, words[among[i]])];
        if (score === 0) continue;
        const holders = rows[among[i]];
        for (let j = 0; j < holders.length; j++) {
          const row = holders[j];
          if (scores[row] === 0) positions.push(row);
          if (scores[row] < score) scores[row] = score;
        }
      }
    }
  };
}

/** The word as it stands, in `fields` and in pinyin. */
export function matchAsTyped(index, typed, fields = index.literal) {
  const match = noMatch(index);
  const scan = scanner(match, typed);
  const stem = typed.slice(0, STEM_LENGTH);
  const initial = typed[0].toUpperCase();
  scan(fields, holding(stem), literalCloseness);
  if (isLatin(typed)) scan(index.pinyin, spelling(stem), (_typed, key) => pinyinCloseness(typed, initial, key));
  return match;
}

/** The word as it stands and, if that is rare, as an abbreviation or with a typo. */
export function matchWord(index, typed) {
  const match = matchAsTyped(index, typed);
  if (match.positions.length >= COMMON_WORD_ROWS) return match;
  if (isHan(typed)) {
    scanner(match, typed)(index.prose, holding(typed[0]), abbreviationCloseness);
  } else if (isLatin(typed) && typed.length >= MIN_TYPO_LENGTH) {
    scanner(match, typed)([index.pinyin[0]], spelling(typed.slice(0, 2)), pinyinAbbreviationCloseness);
    const scan = scanner(match, typed, { forgivesOneLetter: true });
    const intact = typed.length < LONG_WORD ? 2 : 3;
    for (const end of [typed.slice(0, intact), typed.slice(-intact)]) scan(index.prose, holding(end), typoCloseness);
  }
  return match;
}

/** A name with one wrong character, or the start of its pinyin with one typo. Too loose unless all else fails. */
export function matchMisspelled(index, typed) {
  const match = noMatch(index);
  const scan = scanner(match, typed, { forgivesOneLetter: true });
  if (isHan(typed) && typed.length >= MIN_WRONG_CHARACTER_LENGTH) {
    for (const character of typed.slice(0, 2)) scan([index.prose[0]], holding(character), wrongCharacterCloseness);
  } else if (isLatin(typed) && typed.length >= MIN_TYPO_LENGTH) {
    const initial = typed[0].toUpperCase();
    const closeness = (_typed, key) => (key[0] === initial ? typoCloseness(typed, key.toLowerCase()) : NONE);
    scan([index.pinyin[0]], spelling(typed[0]), closeness);
  }
  return match;
}
