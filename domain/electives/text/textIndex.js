// Scores every catalogue row against a search text.
import { textIndexSteps } from './fields.js';
import { matchAsTyped, matchMisspelled, matchWord, noMatch } from './matchWord.js';
import { isHan, withNumeralApart, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 100;
/** Scores up to this one are guesses; 0 is no match. */
export const BEST_GUESS = 3;
const TITLE_START = 11;
/** The score of a text that is the whole name or code. */
export const BEST_SCORE = 12;

const MAX_QUERY_WORDS = 12;
const WORDS_KEPT = 256;
/** A Han word is cut in two only this near its start or its end, where a teacher's name or a short form would stand. */
const CUTS = [2, 3, 4, -2, -3];
const FORM_OF_ADDRESS = /(老师|教授)$/;

export function createTextIndex(electives) {
  const steps = textIndexSteps(electives);
  let index;
  while (!index) index = steps.next().value;
  return index;
}

/** Adds to `into` the rows that all the matches share. A row is as good as its weakest word. */
function addShared(into, matches) {
  const [rarest, ...others] = matches.sort((a, b) => a.positions.length - b.positions.length);
  const { positions, scores } = into;
  for (let i = 0, count = rarest.positions.length; i < count; i++) {
    const row = rarest.positions[i];
    let score = rarest.scores[row];
    for (let j = 0; j < others.length; j++) if (others[j].scores[row] < score) score = others[j].scores[row];
    if (score > 0 && scores[row] === 0) positions.push(row);
    if (score > scores[row]) scores[row] = score;
  }
  return into;
}

/** Chinese is typed without spaces, so one word may be two: 高数一, 李娜书法, 王老师. */
function otherReadings(word) {
  const cuts = CUTS.filter((cut) => word.length - Math.abs(cut) >= 2);
  return [
    withNumeralApart([word]),
    [word.replace(FORM_OF_ADDRESS, '') || word],
    ...cuts.map((cut) => [word.slice(0, cut), word.slice(cut)]),
  ].filter(([first]) => first !== word);
}

function matchSomehow(index, word) {
  const match = matchWord(index, word);
  for (const parts of match.positions.length === 0 && isHan(word) ? otherReadings(word) : []) {
    const first = matchWord(index, parts[0]);
    if (first.positions.length > 0) addShared(match, [first, ...parts.slice(1).map((part) => matchWord(index, part))]);
    if (match.positions.length > 0) break;
  }
  return match.positions.length > 0 ? match : matchMisspelled(index, word);
}

/** First letters recur between searches, and finished words with each key typed after them. */
function recall(index, word) {
  const { recent } = index;
  const match = recent.get(word) ?? matchSomehow(index, word);
  recent.delete(word);
  recent.set(word, match);
  if (recent.size > WORDS_KEPT) recent.delete(recent.keys().next().value);
  return match;
}

/** Each word's match, or null as soon as one has none, which spares guessing at the rest. */
function matchEach(index, words) {
  const matches = [];
  for (const [at, word] of words.entries()) {
    // After another word, one digit is a course's part, as in "calculus 2", and not the start of a code's number.
    matches.push(at > 0 && /^\d$/.test(word) ? matchAsTyped(index, word, index.prose) : recall(index, word));
    if (matches[at].positions.length === 0) return null;
  }
  return matches;
}

function raiseTitles(index, text, { positions, scores }) {
  const start = text.charCodeAt(0);
  for (const { texts, starts } of index.titles) {
    for (let i = 0, count = positions.length; i < count; i++) {
      const row = positions[i];
      if (starts[row] === start && texts[row].startsWith(text))
        scores[row] = Math.max(scores[row], texts[row].length === text.length ? BEST_SCORE : TITLE_START);
    }
  }
}

const typedWords = (text) => wordsOf(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);

/** The `words` of a text that are a whole word of a teacher's name, and the `rows` that have such a teacher. */
export function teacherWordsIn({ teachers }, text) {
  const words = typedWords(text)
    .flatMap((word) => (isHan(word) && !teachers.has(word) ? otherReadings(word).flat() : word))
    .filter((word) => word.length > 1 && teachers.has(word));
  return { words, rows: new Set(words.flatMap((word) => teachers.get(word))) };
}

/** Each row's score. Every word must match, unless the words run together spell a name, its pinyin or a code. */
export function scoreText(index, text) {
  const words = typedWords(text);
  if (words.length === 0) return noMatch(index).scores;
  const joined = words.join('');
  const match = words.length > 1 ? matchAsTyped(index, joined) : noMatch(index);
  const matches = matchEach(index, words);
  if (matches) addShared(match, matches);
  raiseTitles(index, joined, match);
  return match.scores;
}
