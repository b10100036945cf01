// What the app keeps on the device: the whole catalogue, which rarely changes, and the ratings, which always do.
import { hash } from 'node:crypto';
import { JsonAnswer, THOROUGH } from '../http/JsonAnswer.js';
import { jsonBytes, jsonList } from '../http/jsonList.js';
import { oncePer } from '../oncePer.js';
import { pastEpochsReaching } from './revisions.js';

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

// Nobody can make up a version. Asking for the changes since each number in turn would show which courses were
// reviewed in one sitting.
const versionOf = (epoch, revision) => `${revision}.${hash('sha256', `${epoch} ${revision}`).slice(0, 16)}`;

const feedOf = (items, { epoch, ratings }, full) =>
  new JsonAnswer(jsonList(items, { version: versionOf(epoch, ratings), full }));

const allRatingsAt = oncePer((revisions, mirror) => feedOf(ratingsAfter(mirror, 0), revisions, true));

/** The revision that a version stands for, if it is a part of this database's history. */
async function revisionOf(db, mirror, version = '') {
  if (!/^\d{1,9}\./.test(version)) return undefined;
  const revision = Number(version.split('.')[0]);
  const handedItOut = (epoch) => versionOf(epoch, revision) === version;
  const isKnown = handedItOut(mirror.revisions.epoch) || (await pastEpochsReaching(db, revision)).some(handedItOut);
  return isKnown ? revision : undefined;
}

/** An unknown `since` gets everything, as no `since` does. */
export async function ratingsSince(db, mirror, since) {
  const revision = await revisionOf(db, mirror, since);
  const changed = revision !== undefined && ratingsAfter(mirror, revision);
  return changed && changed.length <= MOST_CHANGES
    ? feedOf(changed, mirror.revisions, false)
    : allRatingsAt(mirror.revisions, mirror);
}
