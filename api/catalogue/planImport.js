import { codeKey } from '../../domain/catalogue/values.js';
import { electiveSchema } from '../../domain/schemas/elective.js';
import { validate } from '../../domain/schemas/validate.js';
import { matchCourses } from './matchCourses.js';
import { mergeCourse } from './mergeCourse.js';

const labelOf = ({ code, name }) => ({ code, name });

/** Enough of a new course to see whether the file was read rightly. */
function sampleOf({ code, name, credit = null, creditMax = null, offerings }) {
  const offering = offerings.find(({ timeText }) => timeText) ?? offerings[0] ?? null;
  return { code, name, credit, creditMax, offeringCount: offerings.length, offering };
}

/** What importing a read file into the `stored` electives comes to: the electives to save, and lists for a preview. */
export function planImport(stored, { courses, offeringFields, refused }, { archiveMissing }) {
  const { matches, unmatched } = matchCourses(stored, courses);
  const toSave = [];
  const lists = { added: [], changed: [], unchanged: [], kept: [], missing: [], archived: [], refused: [...refused] };

  function save(elective, { code, place }) {
    const { value, problems } = validate(electiveSchema, elective);
    if (value) toSave.push(elective.id ? { ...value, id: elective.id, entered: elective.entered } : value);
    else lists.refused.push({ ...place, code, value: code, sentence: Object.values(problems)[0].sentence });
    return Boolean(value);
  }

  for (const course of courses) {
    const match = matches.get(course);
    if (!match) {
      if (save(course, course)) lists.added.push(sampleOf(course));
      continue;
    }
    const { elective, changes, kept } = mergeCourse(match.elective, { ...course, code: match.code }, offeringFields);
    if (kept.length > 0) lists.kept.push({ ...labelOf(elective), changes: kept });
    if (changes.length === 0) lists.unchanged.push(labelOf(elective));
    else if (save(elective, course)) lists.changed.push({ ...labelOf(elective), changes });
  }

  // A course whose row was refused is not missing from the file.
  const refusedCodes = new Set(refused.map(({ code }) => codeKey(code)));
  for (const elective of unmatched) {
    if (elective.archived || refusedCodes.has(codeKey(elective.code))) continue;
    const isArchived = archiveMissing && !elective.entered.includes('archived');
    lists[isArchived ? 'archived' : 'missing'].push(labelOf(elective));
    if (isArchived) toSave.push({ ...elective, archived: true });
  }
  return { toSave, lists };
}
