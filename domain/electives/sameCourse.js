// Whether an entry of a timetable is a course of the catalogue. Portals give no course codes, so unless the entry was
// added from the catalogue, this rests on its name, which several courses may share.
import { hasPeriods } from './meetings.js';
import { numeralSpellings, withNumeralApart, wordsOf } from './text/words.js';

const nameKeys = new WeakMap();

const inDigits = (word) => numeralSpellings(word)?.[0] ?? word;

/** One text for every spelling of a course's name: 高等数学Ⅱ, 高等数学(二) and 高等数学 2. */
export const nameKeyOf = (course) =>
  nameKeys.get(course) ??
  nameKeys.set(course, withNumeralApart(wordsOf(course.name)).map(inDigits).join('') || course.name).get(course);

// An initial tells nobody apart.
const peopleIn = (teacher) => wordsOf(teacher ?? '').filter((name) => name.length > 1);

function sharesTeacher({ offerings }, entry) {
  const names = peopleIn(entry.teacher);
  return offerings.some(({ teacher }) => peopleIn(teacher).some((name) => names.includes(name)));
}

const sharesTime = ({ offerings }, entry) =>
  offerings.some(({ meetings }) =>
    meetings.some(
      (meeting) =>
        hasPeriods(meeting) && meeting.weekday === entry.weekday && meeting.startPeriod === entry.startPeriod,
    ),
  );

/** How much, besides the name, says that the entry is this elective: 0 for nothing, up to 3. */
export const evidenceFor = (elective, entry) => 2 * sharesTeacher(elective, entry) + sharesTime(elective, entry);

/** A namesake is another course where both sides name their teachers, and neither a teacher nor a time agrees. */
export function isSameCourse(elective, entry) {
  if (entry.electiveId) return entry.electiveId === elective.id;
  if (nameKeyOf(entry) !== nameKeyOf(elective)) return false;
  const namesTeachers = entry.teacher && elective.offerings.some(({ teacher }) => teacher);
  return !namesTeachers || evidenceFor(elective, entry) > 0;
}
