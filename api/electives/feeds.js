// What the app keeps on the device: the whole catalogue, which rarely changes, and the ratings, which always do.
import { jsonBytes, jsonList, oncePer } from './jsonList.js';
import { PreparedJson, THOROUGH } from './PreparedJson.js';

export const catalogueOf = oncePer((index) => {
  const items = [...index.rowsById.values()].map(({ elective: { entered: _entered, ...elective } }) => elective);
  return new PreparedJson(jsonBytes({ items }), THOROUGH);
});

const ratingBytes = oncePer(({ summary }, id) => jsonBytes({ id, ...summary }));

function ratingsAfter(mirror, revision, full) {
  const items = [];
  mirror.ratings.forEach((rating, id) => rating.revision > revision && items.push(ratingBytes(rating, id)));
  const { epoch, ratings } = mirror.revisions;
  return new PreparedJson(jsonList(items, { version: `${epoch}.${ratings}`, full }));
}

const allRatingsAt = oncePer((_revisions, mirror) => ratingsAfter(mirror, -1, true));

/** A `since` that this database did not hand out in this epoch gets everything, as no `since` does. */
export function ratingsSince(mirror, since) {
  const [, epoch, revision] = since?.match(/^(\w+)\.(\d+)$/) ?? [];
  const isKnown = epoch === mirror.revisions.epoch && Number(revision) <= mirror.revisions.ratings;
  return isKnown ? ratingsAfter(mirror, Number(revision), false) : allRatingsAt(mirror.revisions, mirror);
}
