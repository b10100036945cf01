const ACCENTS = /[\u0300-\u036f]/g;
// Runs of Han characters, of digits, or of other letters. `+` and `#` stay on a word, for C++ and C#.
const WORD = /[\u3400-\u9fff\u{20000}-\u{3ffff}]+|\d+|[a-z\u00df-\u00f6\u00f8-\u1fff\u3041-\u30fa\u30fc]+[+#]*/gu;

/** Splits text into words that compare equal across case, width and accents: `Ｃafé文化2` gives cafe, 文化, 2. */
export const wordsOf = (text) => text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').match(WORD) ?? [];

/** A name without its spacing and punctuation, for telling whether two spellings are one name. */
const compact = (text) => wordsOf(text).join('') || text;

export const isHan = (word) => word >= '\u3400';

export const isLatin = (word) => /^[a-z]+$/.test(word);

const compactNames = new WeakMap();

/** `compact` of a course's name, remembered, because whole catalogues are matched against each timetable. */
export const compactNameOf = (course) =>
  compactNames.get(course) ?? compactNames.set(course, compact(course.name)).get(course);
