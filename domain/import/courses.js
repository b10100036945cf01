import { nameKeyOf } from '../electives/sameCourse.js';
import { entriesOf } from '../timetable/entries.js';

export const countCourses = (entries) => new Set(entries.map(nameKeyOf)).size;

export const importedEntries = (semester) => entriesOf(semester).filter(({ source }) => source === 'import');

export const manualEntries = (semester) => entriesOf(semester).filter(({ source }) => source !== 'import');
