// What the app keeps on the device: the whole catalogue, which rarely changes, and the ratings, which always do.
import { JsonAnswer, THOROUGH } from '../http/JsonAnswer.js';
import { jsonBytes, jsonList } from '../http/jsonList.js';
import { oncePer } from '../oncePer.js';
import { endOfEpoch } from './revisions.js';

/** Changes are compressed anew for each caller. Past this many, the whole list, which all share, is less work. */
const MOST_CHANGES = 1000;

export const catalogueOf = oncePer((index) => {
  const items = [...index.rowsById.values()].map(({ elective: { entered: _entered, ...elective } }) => elective);
  return new JsonAnswer({ items }, THOROUGH);
});

const ratingBytes = oncePer(({ summary }, id) => jsonBytes({ id, ...summary }));

function ratingsAfter(mirror, revision) {
  const items = [];
  mirror.ratings.forEach((rating, id) => rating.revision > revision && items.push(ratingBytes(rating, id)));
  return items;
}

const feedOf = (items, { epoch, ratings }, full) =>
  new JsonAnswer(jsonList(items, { version: `${epoch}.${ratings}`, full }));

const allRatingsAt = oncePer((revisions, mirror) => feedOf(ratingsAfter(mirror, -1), revisions, true));

/** A `since` that is no part of this database's history gets everything, as no `since` does. */
export async function ratingsSince(db, mirror, since) {
  const [, epoch, revision] = since?.match(/^(\w+)\.(\d+)$/) ?? [];
  const latest = epoch && (epoch === mirror.revisions.epoch ? mirror.revisions : await endOfEpoch(db, epoch));
  const changed = Number(revision) <= latest?.ratings && ratingsAfter(mirror, Number(revision));
  return changed && changed.length <= MOST_CHANGES
    ? feedOf(changed, mirror.revisions, false)
    : allRatingsAt(mirror.revisions, mirror);
}
