import { undoImport } from '@/domain/import/applyImport';
import { entriesOf } from '@/domain/timetable/entries';
import { useTimetable, withItem, withoutId } from './timetableStore';

/** `before` is the semester that the import started from, which is not yet stored when the import makes it. */
export function confirmImport(before, after) {
  const staying = new Set(after.sessions.map(({ id }) => id));
  const replacedIds = before.sessions
    .filter(({ id, source }) => source === 'manual' && !staying.has(id))
    .map(({ id }) => id);
  useTimetable.setState(({ semesters }) => ({
    semesters: withItem(semesters, after),
    lastImport: { before, replacedIds, madeSemester: !semesters.some(({ id }) => id === before.id) },
  }));
}

export function undoLastImport() {
  useTimetable.setState(({ semesters, lastImport }) => {
    if (!lastImport) return {};
    const semester = semesters.find(({ id }) => id === lastImport.before.id);
    const restored = undoImport({ semester, ...lastImport });
    const isNeeded = !lastImport.madeSemester || entriesOf(restored).length > 0;
    return {
      semesters: isNeeded ? withItem(semesters, restored) : withoutId(semesters, semester.id),
      lastImport: null,
    };
  });
}
