// A query string holds only text, and a repeated name comes as a list.
import * as v from 'valibot';

const alternatives = (choice, split) =>
  v.optional(v.pipe(v.union([v.string(), v.array(v.string())]), v.transform(split), v.array(choice)));

export const repeated = (choice) => alternatives(choice, (given) => [given].flat());

export const repeatedOrJoined = (choice) => alternatives(choice, (given) => String(given).split(','));

export const querySwitch = v.optional(
  v.pipe(
    v.picklist(['true', 'false']),
    v.transform((word) => word === 'true'),
  ),
);
