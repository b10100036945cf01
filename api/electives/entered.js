// An elective's `entered` list names the values that an administrator typed. Imports leave those alone.
import { isDeepStrictEqual } from 'node:util';
import { ELECTIVE_FIELDS } from '../../domain/schemas/elective.js';

/** Offerings are marked a term at a time, since an import replaces a whole term's. */
export const offeringsMark = (term) => `offerings:${term ?? ''}`;

const offeringIdsIn = (elective, term) =>
  new Set(elective.offerings.filter((offering) => offering.term === term).map(({ id }) => id));

/** The marks for all that differs between two states of an elective. */
export function marksOfEdit(before, after) {
  const fields = ELECTIVE_FIELDS.filter((field) => field !== 'offerings' && before[field] !== after[field]);
  // The two ends of a range are one value: an import that changed only one could turn it upside down.
  if (fields.includes('credit') || fields.includes('creditMax')) fields.push('credit', 'creditMax');
  const terms = [...new Set([...before.offerings, ...after.offerings].map(({ term }) => term))].filter(
    (term) => !isDeepStrictEqual(offeringIdsIn(before, term), offeringIdsIn(after, term)),
  );
  return [...fields, ...terms.map(offeringsMark)];
}
