import { nameKeyOf } from '../electives/sameCourse.js';
import { extendBells } from '../timetable/bells.js';
import { entriesOf, splitEntries } from '../timetable/entries.js';
import { MAX_NOTES_LENGTH } from '../timetable/limits.js';
import { highest } from '../timetable/numbers.js';
import { termKeyOf } from '../timetable/semester.js';
import { importedEntries, manualEntries } from './courses.js';
import { portalBells } from './portalBells.js';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const linesOf = ({ notes }) => (notes ? notes.split('\n') : []);

/** Makes room for every entry: an import never clips. */
function extendedFor(semester, spareBells) {
  const weekCount = highest([semester.weekCount, ...entriesOf(semester).map(({ weeks }) => weeks.at(-1) ?? 0)]);
  const periodCount = highest(semester.sessions.map(({ endPeriod }) => endPeriod));
  return { ...semester, weekCount, bells: extendBells(semester.bells, periodCount, spareBells) };
}

// What the portal says of the term is taken when it is news, so that the student's later edits to it stand.
function termFrom({ term, startMonday, bells }, semester) {
  // A bare code such as 2026-2027-1 is no better a name than the one that the semester has for that term.
  const name = term?.name === semester.termKey ? null : term?.name;
  const said = { termKey: term?.key, name, startMonday, bells };
  const earlier = semester.imported ?? {};
  const news = Object.fromEntries(
    Object.entries(said).filter(([field, value]) => value && !isSame(value, earlier[field])),
  );
  const imported = { ...earlier, ...news };
  const newBell = (index) => !isSame(news.bells?.[index], earlier.bells?.[index]) && news.bells?.[index];
  return {
    imported,
    name: news.name ?? semester.name,
    startMonday: news.startMonday ?? semester.startMonday,
    termKey: imported.termKey ?? termKeyOf(news.startMonday ?? semester.startMonday),
    bells: semester.bells.map((bell, index) => newBell(index) || bell),
  };
}

// Notes on entries that go are handed to another entry of their course.
function inheritNotes(entries, departed) {
  const heirs = new Map([...entries].reverse().map((entry) => [nameKeyOf(entry), entry]));
  const notes = new Map();
  for (const gone of departed) {
    const heir = gone.notes && heirs.get(nameKeyOf(gone));
    if (heir) notes.set(heir, (notes.get(heir) ?? new Set([heir.notes])).add(gone.notes));
  }
  const joined = (entry) => [...notes.get(entry)].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
  return entries.map((entry) => (notes.has(entry) ? { ...entry, notes: joined(entry) } : entry));
}

/** The semester after an import of `carryOver`'s rows. Manual sessions stay, but for electives that the portal now lists. */
export function applyImport({ semester, result, rows, campusBells }) {
  const entriesWhere = (test) => rows.filter(test).map((row) => row.entry);
  const taken = entriesWhere((row) => !row.leftOut);
  const removed = entriesWhere((row) => row.leftOut && row.isGone);
  const leftOut = entriesWhere((row) => row.leftOut && !row.isGone);
  const timed = new Set(splitEntries(taken).sessions.map(nameKeyOf));
  const manual = manualEntries(semester);
  const isDoubled = (entry) => entry.electiveId && timed.has(nameKeyOf(entry));
  const entries = [
    ...inheritNotes(taken, [...removed, ...manual.filter(isDoubled)]),
    ...manual.filter((entry) => !isDoubled(entry)),
  ];
  const bells = result.bells && portalBells(result.bells, campusBells);
  const spareBells = campusBells.map((bell, index) => bells?.[index] ?? bell);
  return extendedFor(
    { ...semester, ...termFrom({ ...result, bells }, semester), ...splitEntries(entries), leftOut },
    spareBells,
  );
}

// A value goes back only while it is still the one that the import set. Otherwise the student has edited it since.
function termBefore(semester, before) {
  const undone = (now, set, was) => (isSame(now, set) ? was : now);
  const said = semester.imported;
  const stretched = extendedFor({ ...before, ...splitEntries(importedEntries(semester)) }, semester.bells);
  const startMonday = undone(semester.startMonday, said.startMonday, before.startMonday);
  return {
    name: undone(semester.name, said.name, before.name),
    startMonday,
    termKey: before.imported?.termKey ?? termKeyOf(startMonday),
    weekCount: undone(semester.weekCount, stretched.weekCount, before.weekCount),
    bells: semester.bells
      .slice(0, undone(semester.bells.length, stretched.bells.length, before.bells.length))
      .map((bell, index) => undone(bell, said.bells?.[index], before.bells[index] ?? bell)),
  };
}

// Notes written since the import stay. Those that it only handed on go back to where they came from.
function withLaterNotes(restored, current) {
  const byId = new Map(current.map((entry) => [entry.id, entry]));
  const handedOn = new Set(restored.filter(({ id }) => !byId.has(id)).flatMap(linesOf));
  const ownNotes = (entry, was) =>
    linesOf(entry)
      .filter((line) => !handedOn.has(line) || linesOf(was).includes(line))
      .join('\n');
  const staying = new Set(restored.map(({ id }) => id));
  return inheritNotes(
    restored.map((was) => (byId.has(was.id) ? { ...was, notes: ownNotes(byId.get(was.id), was) } : was)),
    current.filter(({ id }) => !staying.has(id)).map((entry) => ({ ...entry, notes: ownNotes(entry, {}) })),
  );
}

/**
 * The semester as it was before an import, but with what the student has written since: manual sessions, notes and
 * edits to the term. `replacedIds` are the manual sessions that the import itself took away.
 */
export function undoImport({ semester, before, replacedIds }) {
  const manual = manualEntries(semester);
  const isAddedAgain = ({ electiveId }) => manual.some((entry) => entry.electiveId === electiveId);
  const replaced = manualEntries(before).filter((entry) => replacedIds.includes(entry.id) && !isAddedAgain(entry));
  const restored = withLaterNotes([...importedEntries(before), ...replaced], importedEntries(semester));
  const entries = splitEntries([...restored, ...manual]);
  return extendedFor({ ...before, ...termBefore(semester, before), ...entries }, semester.bells);
}
