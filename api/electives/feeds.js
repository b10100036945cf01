// What the app keeps on the device: the whole catalogue, which rarely changes, and the ratings, which always do.
import { jsonBytes, jsonList, oncePer } from './jsonList.js';
import { PreparedJson, THOROUGH } from './PreparedJson.js';

/** Changes are compressed anew for each caller. Past this many, the whole list, which all share, is less work. */
const MOST_CHANGES = 1000;

export const catalogueOf = oncePer((index) => {
  const items = [...index.rowsById.values()].map(({ elective: { entered: _entered, ...elective } }) => elective);
  return new PreparedJson(jsonBytes({ items }), THOROUGH);
});

const ratingBytes = oncePer(({ summary }, id) => jsonBytes({ id, ...summary }));

function ratingsAfter(mirror, revision) {
  const items = [];
  mirror.ratings.forEach((rating, id) => rating.revision > revision && items.push(ratingBytes(rating, id)));
  return items;
}

const feedOf = (items, { epoch, ratings }, full) =>
  new PreparedJson(jsonList(items, { version: `${epoch}.${ratings}`, full }));

const allRatingsAt = oncePer((revisions, mirror) => feedOf(ratingsAfter(mirror, -1), revisions, true));

/** A `since` that this database did not hand out in this epoch gets everything, as no `since` does. */
export function ratingsSince(mirror, since) {
  const { revisions } = mirror;
  const [, epoch, revision] = since?.match(/^(\w+)\.(\d+)$/) ?? [];
  const isKnown = epoch === revisions.epoch && Number(revision) <= revisions.ratings;
  const changed = isKnown && ratingsAfter(mirror, Number(revision));
  return changed && changed.length <= MOST_CHANGES
    ? feedOf(changed, revisions, false)
    : allRatingsAt(revisions, mirror);
}
