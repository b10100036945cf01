import { extendBells } from '../timetable/bells.js';
import { entriesOf, splitEntries } from '../timetable/entries.js';
import { MAX_NOTES_LENGTH } from '../timetable/limits.js';
import { termKeyOf } from '../timetable/semester.js';

const courseKey = ({ name }) => name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
const isImported = ({ source }) => source === 'import';
const highest = (numbers) => numbers.reduce((most, number) => Math.max(most, number), 0);

/** Makes room for every entry: an import never clips. */
function extendedFor(semester, spareBells) {
  const weekCount = highest([semester.weekCount, ...entriesOf(semester).map(({ weeks }) => weeks.at(-1) ?? 0)]);
  const periodCount = highest(semester.sessions.map(({ endPeriod }) => endPeriod));
  return { ...semester, weekCount, bells: extendBells(semester.bells, periodCount, spareBells) };
}

// What the portal says of the term is taken when it is news, so that the student's later edits to it stand.
function termFrom(result, semester) {
  const said = {
    termKey: result.term?.key,
    name: result.term?.name,
    startMonday: result.startMonday,
    bells: result.bells,
  };
  const earlier = semester.imported ?? {};
  const news = Object.fromEntries(
    Object.entries(said).filter(([field, value]) => value && JSON.stringify(value) !== JSON.stringify(earlier[field])),
  );
  const imported = { ...earlier, ...news };
  return {
    imported,
    name: news.name ?? semester.name,
    startMonday: news.startMonday ?? semester.startMonday,
    termKey: imported.termKey ?? termKeyOf(news.startMonday ?? semester.startMonday),
    bells: semester.bells.map((bell, index) => news.bells?.[index] ?? bell),
  };
}

// Notes on entries that go are handed to another entry of their course.
function inheritNotes(entries, departed) {
  const heirs = new Map([...entries].reverse().map((entry) => [courseKey(entry), entry]));
  const notes = new Map();
  for (const gone of departed) {
    const heir = gone.notes && heirs.get(courseKey(gone));
    if (heir) notes.set(heir, (notes.get(heir) ?? new Set([heir.notes])).add(gone.notes));
  }
  const joined = (entry) => [...notes.get(entry)].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
  return entries.map((entry) => (notes.has(entry) ? { ...entry, notes: joined(entry) } : entry));
}

/** The semester after an import of `carryOver`'s rows. Manual sessions stay, but for electives that the portal now lists. */
export function applyImport({ semester, result, rows, removed, campusBells }) {
  const taken = rows.filter((row) => !row.leftOut).map((row) => row.entry);
  const timed = new Set(splitEntries(taken).sessions.map(courseKey));
  const manual = entriesOf(semester).filter((entry) => !isImported(entry));
  const isDoubled = (entry) => entry.electiveId && timed.has(courseKey(entry));
  const entries = [
    ...inheritNotes(taken, [...removed, ...manual.filter(isDoubled)]),
    ...manual.filter((entry) => !isDoubled(entry)),
  ];
  const leftOut = rows.filter((row) => row.leftOut).map((row) => row.entry);
  const spareBells = campusBells.map((bell, index) => result.bells?.[index] ?? bell);
  return extendedFor({ ...semester, ...termFrom(result, semester), ...splitEntries(entries), leftOut }, spareBells);
}

/**
 * The semester as it was before an import, but with the manual sessions that it has now.
 * `replacedIds` are the manual sessions that the import itself took away.
 */
export function undoImport({ semester, before, replacedIds }) {
  const restored = entriesOf(before).filter((entry) => isImported(entry) || replacedIds.includes(entry.id));
  const manual = entriesOf(semester).filter((entry) => !isImported(entry));
  return extendedFor({ ...before, ...splitEntries([...restored, ...manual]) }, semester.bells);
}
