// A student who types a teacher's name asks about that teacher's classes, not about a colleague's.
import { textIndexOf } from './electiveIndex.js';
import { peopleOf } from './offerings.js';
import { teacherWordsIn } from './text/textIndex.js';
import { wordsOf } from './text/words.js';

/** Those of a course's teachers who have the most of `words`. A word that describes the course itself names nobody. */
function peopleNamed({ name, altName, code, department, offerings }, words) {
  const description = wordsOf([name, altName, code, department].join(' ')).join(' ');
  const typed = words.filter((word) => !description.includes(word));
  const people = peopleOf(offerings);
  const counts = people.map((person) => wordsOf(person).filter((word) => typed.includes(word)).length);
  const most = Math.max(1, ...counts);
  return people.filter((_person, at) => counts[at] === most);
}

/** If the text names teachers, gives a function from a listed position to those of that course, if it has any. */
export function teachersNamedBy(index, text) {
  const { words, rows } = teacherWordsIn(textIndexOf(index), text);
  if (words.length === 0) return undefined;
  return (position) => {
    const people = rows.has(position) ? peopleNamed(index.listed[position].elective, words) : [];
    return people.length > 0 ? people : undefined;
  };
}

export const teacherAmong = (people, offering) => offering && peopleOf([offering]).find((one) => people.includes(one));

/** Narrows a test of offerings, which may be undefined, to those that one of `people` teaches. */
export function taughtBy(people, isWanted) {
  if (!people) return isWanted;
  return (offering) => (!isWanted || isWanted(offering)) && Boolean(teacherAmong(people, offering));
}
