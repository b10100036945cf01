// Scores every catalogue row against a search text. Nothing here depends on ratings, so it outlives their changes.
import {
  abbreviationCloseness,
  literalCloseness,
  NONE,
  pinyinAbbreviationCloseness,
  pinyinCloseness,
  typoCloseness,
} from './closeness.js';
import { candidates, createLexicon } from './lexicon.js';
import { isHan, isLatin, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 100;
/** Scores up to this one are guesses; 0 is no match. */
export const BEST_GUESS = 3;

const MAX_QUERY_WORDS = 12;
const MIN_TYPO_LENGTH = 5;
/** A word found in this many courses is taken as meant, and no typo or abbreviation is tried. */
const COMMON_WORD_ROWS = 10;
const SHORT_TEXT = 3;
const SHORT_TEXTS_KEPT = 256;
const EXACT_TITLE = 12;
const TITLE_START = 11;

// Each list gives the score for no match, a guess, a good guess, and a match inside a word, at its start and of all of it.
const SCORES = {
  name: [0, 2, 3, 7, 9, 10],
  namePinyin: [0, 2, 3, 6, 8, 10],
  code: [0, 0, 0, 5, 7, 9],
  teacher: [0, 1, 1, 5, 6, 9],
  teacherPinyin: [0, 0, 2, 0, 5, 7],
  department: [0, 1, 1, 4, 4, 4],
  departmentPinyin: [0, 0, 0, 0, 4, 4],
};

export function createTextIndex(electives) {
  // Teachers and departments repeat, and folding text is the slow part of building.
  const folded = new Map();
  const wordsOnce = (text) => folded.get(text) ?? folded.set(text, wordsOf(text ?? '')).get(text);
  const field = (name, wordsOfElective) => ({
    scores: SCORES[name],
    lexicon: createLexicon(electives.length, (row) => wordsOfElective(electives[row])),
  });
  const pinyinField = (name) => field(`${name}Pinyin`, ({ searchKeys }) => searchKeys?.[name]?.split(' ') ?? []);
  const [name, teacher, department] = [
    field('name', (elective) => wordsOnce(elective.name).concat(wordsOnce(elective.altName))),
    field('teacher', (elective) => elective.offerings.flatMap((offering) => wordsOnce(offering.teacher))),
    field('department', (elective) => wordsOnce(elective.department)),
  ];
  const code = field('code', (elective) => wordsOnce(elective.code));
  const titlesOf = (key) => electives.map((elective) => wordsOnce(elective[key]).join(''));
  return {
    rowCount: electives.length,
    literal: [name, code, teacher, department],
    prose: [name, teacher, department],
    pinyin: ['name', 'teacher', 'department'].map(pinyinField),
    titles: ['name', 'altName', 'code'].map(titlesOf),
    shortTexts: new Map(),
  };
}

function scoreWord(index, typed, { mayGuess }) {
  const scores = new Uint8Array(index.rowCount);
  let matched = 0;
  function scan(field, positions, closenessOf) {
    for (let i = 0; i < positions.length; i++) {
      const score = field.scores[closenessOf(field.lexicon.words[positions[i]])];
      const rows = field.lexicon.rows[positions[i]];
      for (let j = 0; score > 0 && j < rows.length; j++) {
        if (scores[rows[j]] === 0) matched++;
        if (scores[rows[j]] < score) scores[rows[j]] = score;
      }
    }
  }
  function scanWordsWith(fields, fragment, closenessOf) {
    for (const field of fields) scan(field, candidates(field.lexicon, fragment), closenessOf);
  }

  const [pair, stem] = [typed.slice(0, 2), typed.slice(0, 3)];
  const initial = typed[0].toUpperCase();
  const minInside = isHan(typed) ? 1 : 3;
  const spelledLike = (start, { lexicon }) =>
    candidates(lexicon, start, initial, (key) => pinyinCloseness(start, initial, key) !== NONE);

  scanWordsWith(index.literal, stem, (word) => literalCloseness(typed, word, minInside));
  if (isLatin(typed)) {
    for (const field of index.pinyin)
      scan(field, spelledLike(stem, field), (key) => pinyinCloseness(typed, initial, key));
  }
  if (!mayGuess || matched >= COMMON_WORD_ROWS) return scores;

  if (isHan(typed)) {
    scanWordsWith(index.prose, typed[0], (word) => abbreviationCloseness(typed, word));
  } else if (isLatin(typed) && typed.length >= MIN_TYPO_LENGTH) {
    const [names] = index.pinyin;
    scan(names, spelledLike(pair, names), (key) => pinyinAbbreviationCloseness(typed, key));
    // In five letters or more, one typo leaves the first two or the last two intact.
    for (const intact of [pair, typed.slice(-2)])
      scanWordsWith(index.prose, intact, (word) => typoCloseness(typed, word));
  }
  return scores;
}

/**
 * Gives each row's score. Every word must match, and a row is as good as its
 * weakest word, unless the words run together spell its name, its pinyin or its code.
 */
function scoreWords(index, words) {
  const joined = words.join('');
  const firstLetter = joined.charCodeAt(0);
  const [scores, ...others] = [...new Set(words)].map((word) => scoreWord(index, word, { mayGuess: true }));
  const isPhrase = words.length > 1 && (isLatin(joined) || words.every(isHan));
  const asPhrase = isPhrase ? scoreWord(index, joined, { mayGuess: false }) : null;

  for (let row = 0; row < scores.length; row++) {
    let score = scores[row];
    for (let i = 0; score > 0 && i < others.length; i++) score = Math.min(score, others[i][row]);
    if (asPhrase && asPhrase[row] > score) score = asPhrase[row];
    for (let i = 0; score > 0 && i < index.titles.length; i++) {
      const title = index.titles[i][row];
      if (title.charCodeAt(0) === firstLetter && title.startsWith(joined))
        score = Math.max(score, title === joined ? EXACT_TITLE : TITLE_START);
    }
    scores[row] = score;
  }
  return scores;
}

/** Each row's score for a search text. The caller must not change the answer, which may be shared. */
export function scoreText(index, text) {
  const words = wordsOf(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) return new Uint8Array(index.rowCount);
  if (words.length > 1 || words[0].length > SHORT_TEXT) return scoreWords(index, words);

  // The first letters of a search match the most rows and recur the most, so the latest of them are remembered.
  const { shortTexts } = index;
  const scores = shortTexts.get(words[0]) ?? scoreWords(index, words);
  shortTexts.delete(words[0]);
  shortTexts.set(words[0], scores);
  if (shortTexts.size > SHORT_TEXTS_KEPT) shortTexts.delete(shortTexts.keys().next().value);
  return scores;
}
