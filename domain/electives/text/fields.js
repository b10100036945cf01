// The words of a catalogue, field by field. Nothing here depends on ratings, so it outlives their changes.
import { addWords, createLexicon } from './lexicon.js';
import { numeralSpellings, withNumeralApart, wordsOf } from './words.js';

const ROWS_PER_STEP = 100;

// The scores for no match, a guess, a good guess, and a match inside a word, at its start and of all of it.
const SCORES = {
  name: [0, 2, 3, 7, 9, 10],
  namePinyin: [0, 2, 3, 6, 8, 10],
  code: [0, 0, 0, 5, 7, 9],
  teacher: [0, 1, 1, 5, 6, 9],
  teacherPinyin: [0, 0, 2, 0, 5, 7],
  department: [0, 1, 1, 4, 4, 4],
  departmentPinyin: [0, 0, 0, 0, 4, 4],
};

/** Yields after each few rows, so that a phone can build it between frames, and returns the index. */
export function* textIndexSteps(electives) {
  const fields = {};
  for (const name in SCORES) fields[name] = { scores: SCORES[name], ...createLexicon() };
  /** Each row's two names and its code, run together, and the first letters of those. */
  const titles = [0, 1, 2].map(() => ({ texts: [], starts: [] }));

  function addTitle(kind, field, row, words) {
    const text = words.join('');
    titles[kind].texts.push(text);
    titles[kind].starts.push(text ? text.charCodeAt(0) : 0);
    addWords(field, row, words);
    return text;
  }
  function addName(kind, row, name = '') {
    const words = wordsOf(name);
    addTitle(kind, fields.name, row, words);
    const parts = withNumeralApart(words);
    for (let at = 1; at < parts.length; at++) {
      const spellings = numeralSpellings(parts[at]);
      if (spellings) addWords(fields.name, row, spellings);
    }
  }

  for (let row = 0; row < electives.length; row++) {
    const { name, altName, code, department, offerings, searchKeys } = electives[row];
    addName(0, row, name);
    addName(1, row, altName);
    addWords(fields.code, row, [addTitle(2, fields.code, row, wordsOf(code))]);
    addWords(fields.department, row, wordsOf(department ?? ''));
    for (let i = 0; i < offerings.length; i++) addWords(fields.teacher, row, wordsOf(offerings[i].teacher));
    for (const key of ['name', 'teacher', 'department'])
      if (searchKeys?.[key]) addWords(fields[`${key}Pinyin`], row, searchKeys[key].split(' '));
    if ((row + 1) % ROWS_PER_STEP === 0) yield;
  }

  const prose = [fields.name, fields.teacher, fields.department];
  return {
    rowCount: electives.length,
    prose,
    literal: [...prose, fields.code],
    pinyin: [fields.namePinyin, fields.teacherPinyin, fields.departmentPinyin],
    titles,
    teachers: fields.teacher.rowsByWord,
    recent: new Map(),
  };
}
