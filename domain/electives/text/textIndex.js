// Scores every catalogue row against a search text. Nothing here depends on ratings, so it outlives their changes.
import {
  abbreviationCloseness,
  literalCloseness,
  NONE,
  pinyinAbbreviationCloseness,
  pinyinCloseness,
  typoCloseness,
} from './closeness.js';
import { candidates, createLexicon, lettersOf } from './lexicon.js';
import { isHan, isLatin, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 100;
/** Scores up to this one are guesses; 0 is no match. */
export const BEST_GUESS = 3;
/** The score of a text that is the whole name or code. */
export const BEST_SCORE = 12;

const MAX_QUERY_WORDS = 12;
const MIN_TYPO_LENGTH = 5;
/** A word found in this many courses is taken as meant, and no typo or abbreviation is tried. */
const COMMON_WORD_ROWS = 10;
const WORDS_KEPT = 256;
const TITLE_START = 11;
/** From here on a word has three letters at one end or the other that a typo left intact; below, two. */
const LONG_WORD = 7;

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

const startOf = (text) => text.charCodeAt(0);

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
  function titlesOf(key) {
    const texts = electives.map((elective) => wordsOnce(elective[key]).join(''));
    return { texts, starts: Int32Array.from(texts, startOf) };
  }
  return {
    rowCount: electives.length,
    literal: [name, code, teacher, department],
    prose: [name, teacher, department],
    pinyin: ['name', 'teacher', 'department'].map(pinyinField),
    titles: ['name', 'altName', 'code'].map(titlesOf),
    recent: new Map(),
  };
}

/** `{ positions, scores }`: the rows that one word matches, and every row's score. */
function matchWord(index, typed, { mayGuess }) {
  const scores = new Uint8Array(index.rowCount);
  const positions = [];
  const typedLetters = lettersOf(typed);

  function scan({ lexicon: { words, rows, letters }, scores: scoreFor }, among, closenessOf, mayLackOne) {
    for (let i = 0; i < among.length; i++) {
      const lacking = typedLetters & ~letters[among[i]];
      if (mayLackOne ? lacking & (lacking - 1) : lacking) continue;
      const score = scoreFor[closenessOf(words[among[i]])];
      if (score === 0) continue;
      const holders = rows[among[i]];
      for (let j = 0; j < holders.length; j++) {
        const row = holders[j];
        if (scores[row] === 0) positions.push(row);
        if (scores[row] < score) scores[row] = score;
      }
    }
  }
  function scanWordsWith(fields, fragment, closenessOf, mayLackOne) {
    for (const field of fields) scan(field, candidates(field.lexicon, fragment), closenessOf, mayLackOne);
  }

  const stem = typed.slice(0, 3);
  const initial = typed[0].toUpperCase();
  const minInside = isHan(typed) ? 1 : 3;
  const spelledLike = (start, { lexicon }) =>
    candidates(lexicon, start, initial, (key) => pinyinCloseness(start, initial, key) !== NONE);

  scanWordsWith(index.literal, stem, (word) => literalCloseness(typed, word, minInside));
  if (isLatin(typed)) {
    for (const field of index.pinyin)
      scan(field, spelledLike(stem, field), (key) => pinyinCloseness(typed, initial, key));
  }
  if (!mayGuess || positions.length >= COMMON_WORD_ROWS) return { positions, scores };

  if (isHan(typed)) {
    scanWordsWith(index.prose, typed[0], (word) => abbreviationCloseness(typed, word));
  } else if (isLatin(typed) && typed.length >= MIN_TYPO_LENGTH) {
    const [names] = index.pinyin;
    scan(names, spelledLike(typed.slice(0, 2), names), (key) => pinyinAbbreviationCloseness(typed, key));
    const intact = typed.length < LONG_WORD ? 2 : 3;
    for (const end of [typed.slice(0, intact), typed.slice(-intact)])
      scanWordsWith(index.prose, end, (word) => typoCloseness(typed, word), true);
  }
  return { positions, scores };
}

/** First letters recur between searches, and finished words with each key typed after them. */
function recallWord(index, word) {
  const { recent } = index;
  const match = recent.get(word) ?? matchWord(index, word, { mayGuess: true });
  recent.delete(word);
  recent.set(word, match);
  if (recent.size > WORDS_KEPT) recent.delete(recent.keys().next().value);
  return match;
}

/** Every word must match, and a row is as good as its weakest word. */
function matchAll(index, words) {
  const [rarest, ...others] = [...new Set(words)]
    .map((word) => recallWord(index, word))
    .sort((a, b) => a.positions.length - b.positions.length);
  const joined = words.join('');
  // The words may also run together into a name or its pinyin.
  const isPhrase = words.length > 1 && (isLatin(joined) || words.every(isHan));
  const { positions, scores } = isPhrase
    ? matchWord(index, joined, { mayGuess: false })
    : { positions: [], scores: new Uint8Array(index.rowCount) };

  for (let i = 0; i < rarest.positions.length; i++) {
    const row = rarest.positions[i];
    let score = rarest.scores[row];
    for (let j = 0; j < others.length; j++) score = Math.min(score, others[j].scores[row]);
    if (score > 0 && scores[row] === 0) positions.push(row);
    if (score > scores[row]) scores[row] = score;
  }
  return { positions, scores };
}

function raiseTitles(index, text, { positions, scores }) {
  const start = startOf(text);
  for (const { texts, starts } of index.titles) {
    for (let i = 0; i < positions.length; i++) {
      const row = positions[i];
      if (starts[row] === start && texts[row].startsWith(text))
        scores[row] = Math.max(scores[row], texts[row].length === text.length ? BEST_SCORE : TITLE_START);
    }
  }
}

/** Each row's score for a search text. */
export function scoreText(index, text) {
  const words = wordsOf(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) return new Uint8Array(index.rowCount);
  const match = matchAll(index, words);
  raiseTitles(index, words.join(''), match);
  return match.scores;
}
