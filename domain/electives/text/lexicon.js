// The distinct words of one field, each with the catalogue rows that hold it. The words are joined into one
// string so that the engine's native `indexOf` does the scanning, which matters on a phone with no JIT.
import { isLatin } from './words.js';

const SEPARATOR = '\n';

const [U, V] = [...'uv'].map((letter) => 1 << letter.charCodeAt(0));

/** A bit for each letter in a word, in either case, which rules most words out unread. Pinyin's ü is u or v. */
export function lettersOf(word) {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << word.charCodeAt(at);
  return letters & V ? (letters & ~V) | U : letters;
}

/** `wordsOfRow(row)` lists the words of each row from 0 to `rowCount - 1`. */
export function createLexicon(rowCount, wordsOfRow) {
  const rowsByWord = new Map();
  for (let row = 0; row < rowCount; row++) {
    for (const word of wordsOfRow(row)) {
      const rows = rowsByWord.get(word);
      if (rows) rows.push(row);
      else rowsByWord.set(word, [row]);
    }
  }
  const words = [...rowsByWord.keys()];
  const ends = new Int32Array(words.length);
  let end = -1;
  words.forEach((word, position) => (ends[position] = end += word.length + SEPARATOR.length));
  return {
    words,
    rows: [...rowsByWord.values()],
    ends,
    letters: new Int32Array(words.length),
    text: words.join(SEPARATOR),
    narrowed: new Map(),
  };
}

function positionsWith({ ends, text }, fragment) {
  const positions = [];
  let position = 0;
  for (let at = text.indexOf(fragment); at >= 0; at = text.indexOf(fragment, ends[position])) {
    while (ends[position] < at) position++;
    positions.push(position);
  }
  return positions;
}

/**
 * The positions of the words that contain `fragment` and pass `keeps`, remembered under `stem`. Stems are three
 * letters at most, and an empty answer is kept only for the few thousand Latin ones, so this memory is bounded.
 * The lexicon's `letters` are filled in for the words given.
 */
export function candidates(lexicon, stem, fragment = stem, keeps = () => true) {
  let positions = lexicon.narrowed.get(stem);
  if (!positions) {
    positions = positionsWith(lexicon, fragment).filter((position) => keeps(lexicon.words[position]));
    for (const position of positions) lexicon.letters[position] ||= lettersOf(lexicon.words[position]);
    if (positions.length > 0 || isLatin(stem)) lexicon.narrowed.set(stem, positions);
  }
  return positions;
}
