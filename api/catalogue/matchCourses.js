import { codeKey } from '../../domain/catalogue/values.js';
import { groupBy } from '../../domain/groupBy.js';

/** A code that has lost its leading zeros or its space must not part a course from its reviews. */
const looseKey = ({ code, name }) => `${codeKey(code).replace(/^0+| /g, '')} ${name}`;

/**
 * Gives each course's `{ elective, code }`, the stored one and the code that it is to have, and leaves in `unmatched`
 * those that the file lacks. A name alone never matches, since many courses share one.
 */
export function matchCourses(stored, courses) {
  const [matches, unmatched] = [new Map(), new Set(stored)];
  function match(course, elective, code = elective?.code) {
    if (!matches.has(course) && unmatched.delete(elective)) matches.set(course, { elective, code });
  }

  for (const keyOf of [({ code }) => code, ({ code }) => codeKey(code), looseKey]) {
    const byKey = new Map([...unmatched].map((elective) => [keyOf(elective), elective]));
    for (const course of courses) match(course, byKey.get(keyOf(course)));
  }

  // The code was once taken from another column, or from a cell that is now split.
  const fresh = courses.filter((course) => !matches.has(course));
  const claims = fresh.flatMap((course) => [...new Set(course.aliases.map(looseKey))].map((key) => ({ key, course })));
  const claimsByKey = groupBy(claims, ({ key }) => key);
  for (const elective of unmatched) {
    const [claim, rival] = claimsByKey.get(looseKey(elective)) ?? [];
    if (claim && !rival) match(claim.course, elective, claim.course.code);
  }
  return { matches, unmatched };
}
