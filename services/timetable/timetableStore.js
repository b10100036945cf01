import * as v from 'valibot';
import { storedSemester } from '@/domain/schemas/timetable';
import { entriesOf, splitEntries } from '@/domain/timetable/entries';
import { termKeyOf } from '@/domain/timetable/semester';
import { newId } from '@/services/newId';
import { createStore } from '@/services/storage/createStore';

export const useTimetable = createStore({
  name: 'timetable',
  // `lastImport` holds what undoing it needs.
  initial: { semesters: [], lastImport: null },
  schema: v.object({ semesters: v.array(storedSemester) }),
});

export const useSemesters = () => useTimetable((state) => state.semesters);

export const useSemester = (id) => useTimetable((state) => state.semesters.find((semester) => semester.id === id));

export const withoutId = (items, id) => items.filter((item) => item.id !== id);

export const withItem = (items, item) =>
  items.some(({ id }) => id === item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item];

function changeSemester(id, change) {
  useTimetable.setState(({ semesters }) => ({
    semesters: semesters.map((semester) => (semester.id === id ? { ...semester, ...change(semester) } : semester)),
  }));
}

export const emptySemester = (fields) => ({
  id: newId(),
  termKey: termKeyOf(fields.startMonday),
  sessions: [],
  unscheduled: [],
  ...fields,
});

export function addSemester(fields) {
  const semester = emptySemester(fields);
  useTimetable.setState(({ semesters }) => ({ semesters: [...semesters, semester] }));
  return semester.id;
}

export function editSemester(id, fields) {
  // A key that came from the portal stays; one that came from the first Monday follows it.
  changeSemester(id, ({ imported }) => ({ ...fields, termKey: imported?.termKey ?? termKeyOf(fields.startMonday) }));
}

export function deleteSemester(id) {
  useTimetable.setState(({ semesters, lastImport }) => ({
    semesters: withoutId(semesters, id),
    lastImport: lastImport?.before.id === id ? null : lastImport,
  }));
}

/** Adds a session, or replaces the one with its id. */
export function saveSession(semesterId, session) {
  const whole = { id: newId(), source: 'manual', teacher: '', location: '', notes: '', ...session };
  changeSemester(semesterId, ({ sessions }) => ({ sessions: withItem(sessions, whole) }));
}

/** Deletes a session or an unscheduled course. An imported one is remembered, so the next import leaves it out. */
export function deleteEntry(semesterId, id) {
  changeSemester(semesterId, (semester) => ({
    ...splitEntries(withoutId(entriesOf(semester), id)),
    leftOut: [...(semester.leftOut ?? []), ...entriesOf(semester).filter((entry) => entry.id === id && entry.imported)],
  }));
}
