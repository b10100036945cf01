// The distinct words of one field, each with the catalogue rows that hold it.

const RECURRING = /^([a-z]+|\d+|[\u4e00-\u9fff])$/;
const [U, V] = [...'uv'].map((letter) => 1 << letter.charCodeAt(0));

/** A bit for each letter in a word, in either case, which rules most words out unread. Pinyin's ü is u or v. */
export function lettersOf(word) {
  let letters = 0;
  for (let at = 0, end = word.length; at < end; at++) letters |= 1 << word.charCodeAt(at);
  return letters & V ? (letters & ~V) | U : letters;
}

export const createLexicon = () => ({ words: [], rows: [], letters: [], rowsByWord: new Map(), narrowed: new Map() });

export function addWords(lexicon, row, words) {
  for (let i = 0; i < words.length; i++) {
    const known = lexicon.rowsByWord.get(words[i]);
    if (known) {
      known.push(row);
      continue;
    }
    const rows = [row];
    lexicon.rowsByWord.set(words[i], rows);
    lexicon.words.push(words[i]);
    lexicon.rows.push(rows);
    lexicon.letters.push(lettersOf(words[i]));
  }
}

/**
 * The positions of the words that `fit` a stem, which they can only if they have all its letters. Stems are three
 * letters at most, and an empty answer is kept only for the recurring kinds, so this memory is bounded.
 */
export function candidates({ words, letters, narrowed }, stem, fit) {
  let positions = narrowed.get(stem);
  if (positions) return positions;
  positions = [];
  const needed = lettersOf(stem);
  // The stem was typed a letter at a time, so the words for one letter fewer are usually known.
  const among = narrowed.get(stem.slice(0, -1));
  for (let i = 0, count = (among ?? words).length; i < count; i++) {
    const position = among ? among[i] : i;
    if ((letters[position] & needed) === needed && fit(words[position])) positions.push(position);
  }
  if (positions.length > 0 || RECURRING.test(stem)) narrowed.set(stem, positions);
  return positions;
}
