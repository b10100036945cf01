import { entriesOf } from '../timetable/entries.js';

/** Equal for the entries of one course, however its name is spaced or bracketed. */
export const courseKey = ({ name }) => name.normalize('NFKC').replace(/\s/g, '').toLowerCase();

export const countCourses = (entries) => new Set(entries.map(courseKey)).size;

export const importedEntries = (semester) => entriesOf(semester).filter(({ source }) => source === 'import');

export const manualEntries = (semester) => entriesOf(semester).filter(({ source }) => source !== 'import');
