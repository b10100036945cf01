// What the app keeps on the device: the whole catalogue, which rarely changes, and the ratings, which always do.
import { jsonBytes, jsonList, oncePer } from './jsonList.js';
import { PreparedJson } from './PreparedJson.js';

const catalogueOf = oncePer((index) => {
  const items = [...index.rowsById.values()].map(({ elective: { entered: _entered, ...elective } }) => elective);
  return new PreparedJson(jsonBytes({ items }));
});

export const sendCatalogue = (mirror, req, res) => catalogueOf(mirror.index).send(req, res);

const ratingBytes = oncePer(({ summary }, id) => jsonBytes({ id, ...summary }));

function ratingsAfter(mirror, revision, full) {
  const items = [];
  mirror.ratings.forEach((rating, id) => rating.revision > revision && items.push(ratingBytes(rating, id)));
  return jsonList(items, { version: `${mirror.revisions.epoch}.${mirror.revisions.ratings}`, full });
}

const allRatingsAt = oncePer((_revisions, mirror) => new PreparedJson(ratingsAfter(mirror, -1, true)));

/** A `since` that this database did not hand out in this epoch gets everything, as no `since` does. */
export function sendRatings(mirror, since, req, res) {
  const [, epoch, revision] = since?.match(/^(\w+)\.(\d+)$/) ?? [];
  const isKnown = epoch === mirror.revisions.epoch && Number(revision) <= mirror.revisions.ratings;
  return isKnown
    ? ratingsAfter(mirror, Number(revision), false)
    : allRatingsAt(mirror.revisions, mirror).send(req, res);
}
