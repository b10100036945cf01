import { codeKey } from '../../domain/catalogue/values.js';
import { groupBy } from '../../domain/groupBy.js';

/** A code that has lost its leading zeros or its space must not part a course from its reviews. */
const looseCode = ({ code }) => codeKey(code).replace(/^0+| /g, '');
const looseKey = (course) => `${looseCode(course)} ${course.name}`;

/** The file cannot know the name that an administrator gave an imported course, so its code must do. */
const isRenamed = ({ entered }) => entered.includes('name') && !entered.includes('code');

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
  const claimsBy = (keyOf) => {
    const claims = fresh.flatMap((course) =>
      [...new Set([course, ...course.aliases].map(keyOf))].map((key) => ({ key, course })),
    );
    return groupBy(claims, ({ key }) => key);
  };
  for (const [keyOf, electives] of [
    [looseKey, [...unmatched]],
    [looseCode, [...unmatched].filter(isRenamed)],
  ]) {
    const claims = electives.length > 0 && claimsBy(keyOf);
    for (const elective of electives) {
      const [claim, rival] = claims.get(keyOf(elective)) ?? [];
      if (claim && !rival) match(claim.course, elective, claim.course.code);
    }
  }
  return { matches, unmatched };
}
