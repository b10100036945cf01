import * as v from 'valibot';
import { storedSemester } from '@/domain/schemas/timetable';
import { termKeyOf } from '@/domain/timetable/semester';
import { newId } from '@/services/newId';
import { createStore } from '@/services/storage/createStore';

export const useTimetable = createStore({
  name: 'timetable',
  // `lastImport` is `{ semesterId, before }`: the semester as it was, or null if the import made it.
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

export function addSemester(fields) {
  const semester = { id: newId(), termKey: termKeyOf(fields.startMonday), sessions: [], unscheduled: [], ...fields };
  useTimetable.setState(({ semesters }) => ({ semesters: [...semesters, semester] }));
  return semester.id;
}

export function editSemester(id, fields) {
  // A key that came from the portal stays; one that came from the first Monday follows it.
  changeSemester(id, ({ termKey, termFromPortal }) => ({
    ...fields,
    termKey: termFromPortal ? termKey : termKeyOf(fields.startMonday),
  }));
}

export function deleteSemester(id) {
  useTimetable.setState(({ semesters, lastImport }) => ({
    semesters: withoutId(semesters, id),
    lastImport: lastImport?.semesterId === id ? null : lastImport,
  }));
}

/** Adds a session, or replaces the one with its id. */
export function saveSession(semesterId, session) {
  const whole = { id: newId(), source: 'manual', teacher: '', location: '', notes: '', ...session };
  changeSemester(semesterId, ({ sessions }) => ({ sessions: withItem(sessions, whole) }));
}

/** Deletes a session or an unscheduled course. */
export function deleteEntry(semesterId, id) {
  changeSemester(semesterId, ({ sessions, unscheduled }) => ({
    sessions: withoutId(sessions, id),
    unscheduled: withoutId(unscheduled, id),
  }));
}
