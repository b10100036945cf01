// Reads courses.csv. Beside the catalogue's columns it says what each course is like, for its made-up reviews.
// `;` parts a course's sections, and `/` its remarks.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { checked } from '../../api/http/errors.js';
import { parseMeetings } from '../../domain/notation/meetings.js';
import { electiveSchema } from '../../domain/schemas/elective.js';

/** The terms in which a course is offered, counted from the current one. */
const OFFERED = { always: [-1, 0, 1], now: [0], next: [-1, 1], past: [-2, -1], retired: [-2] };

/** The key of the term that comes `steps` after another, with two terms to a year. */
export function termAfter(key, steps) {
  const count = key.slice(0, 4) * 2 + Number(key.at(-1)) - 1 + steps;
  const year = Math.floor(count / 2);
  return `${year}-${year + 1}-${(count % 2) + 1}`;
}

function sectionsOf(row) {
  return row.teachers.split(';').map((teacher, section) => {
    const own = (column) => row[column].split(';')[section] ?? row[column];
    const scores = { overall: +own('overall'), grading: +own('grading'), workload: +own('workload') };
    return { teacher, location: own('rooms'), timeText: own('times'), scores };
  });
}

function courseOf(row, termKey) {
  const sections = sectionsOf(row);
  const [credit, creditMax] = row.credit.split('-').map(Number);
  const offerings = OFFERED[row.offered].flatMap((steps) =>
    sections.map((section) => ({
      ...section,
      term: termAfter(termKey, steps),
      meetings: parseMeetings(section.timeText),
    })),
  );
  const catalogued = { credit, creditMax, offerings, assessment: row.assessment || null };
  return {
    elective: checked(electiveSchema, { ...row, ...catalogued, archived: row.offered === 'retired' }),
    sections,
    reviewCount: Number(row.reviews),
    reported: row.reported,
    remarks: row.remarks.split('/'),
    inEnglish: row.description.includes('Taught in English'),
  };
}

export function sampleCourses(termKey) {
  const rows = parse(readFileSync(new URL('./courses.csv', import.meta.url)), { delimiter: '|', columns: true });
  return rows.map((row) => courseOf(row, termKey));
}
