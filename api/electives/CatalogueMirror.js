import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { createElectiveIndex, setSummary, textIndexOf } from '../../domain/electives/electiveIndex.js';
import { NO_REVIEWS } from '../../domain/electives/ratings.js';
import { oncePer } from '../oncePer.js';
import { readRevisions, startEpoch } from './revisions.js';
import { searchKeysOf } from './searchKeys.js';
import { readElectives } from './store.js';

const UNRATED = { summary: NO_REVIEWS, revision: 0, votesRevision: 0 };

const ratingsChangedAfter = (db, revision) =>
  db('ratings')
    .where('revision', '>', revision)
    .unionAll(db('ratings').where('votesRevision', '>', revision));

/**
 * This process's copy of the catalogue and its ratings. It is never stale, whichever process wrote: a request waits
 * for a look at the database's revisions that began after the request arrived, and only what changed is read again.
 */
class CatalogueMirror {
  /** What the copy holds; a new object after each change. The numbers are -1 until it is first read. */
  revisions = { epoch: null, catalogue: -1, ratings: -1 };
  /** Stored electives by id, each with its `searchKeys`. An entry is replaced, never changed. */
  electives = new Map();
  /** `{ summary, revision, votesRevision }` by elective id, replaced likewise. In the catalogue's order, never the reviews'. */
  ratings = new Map();
  /** What searchElectives searches. A change to the catalogue makes a new one. */
  index;

  #db;
  #bells;
  #lastLook = Promise.resolve();
  #nextLook = null;

  constructor(db, bells) {
    this.#db = db;
    this.#bells = bells;
  }

  ratingOf = (id) => this.ratings.get(id) ?? UNRATED;

  /** Resolves once the copy holds every write committed before the call. Requests that arrive together share a look. */
  catchUp() {
    if (this.#nextLook) return this.#nextLook;
    this.#nextLook = Promise.all([this.#lastLook, nextTurn()]).then(() => {
      this.#nextLook = null;
      return this.#look();
    });
    // A failed look fails its own requests, and not the next ones.
    this.#lastLook = this.#nextLook.catch(() => {});
    return this.#nextLook;
  }

  /** Does the work that would otherwise keep the first readers waiting. */
  async warmUp() {
    await this.catchUp();
    textIndexOf(this.index);
  }

  async #look() {
    const held = this.revisions;
    if (held.epoch === null) await startEpoch(this.#db);
    const latest = await readRevisions(this.#db);
    if (isDeepStrictEqual(latest, held)) return;
    const electives = latest.catalogue > held.catalogue && (await readElectives(this.#db, { after: held.catalogue }));
    const ratings = latest.ratings > held.ratings && (await ratingsChangedAfter(this.#db, held.ratings));
    // Nothing waits from here on, so no request sees half a change.
    if (electives) this.#takeElectives(electives);
    if (ratings) this.#takeRatings(ratings);
    this.revisions = latest;
  }

  #takeElectives(changed) {
    for (const elective of changed) {
      this.electives.set(elective.id, { ...elective, searchKeys: searchKeysOf(elective) });
      this.ratings.set(elective.id, this.ratingOf(elective.id));
    }
    this.index = createElectiveIndex(this.electives.values(), { bells: this.#bells });
    for (const [id, { summary }] of this.ratings) setSummary(this.index, id, summary);
  }

  #takeRatings(changed) {
    for (const { electiveId, revision, votesRevision, ...summary } of changed) {
      this.ratings.set(electiveId, { summary, revision, votesRevision });
      setSummary(this.index, electiveId, summary);
    }
  }
}

/** The one mirror of an app, from the context that all its routes are given. */
export const mirrorOf = oncePer(({ db, campus }) => new CatalogueMirror(db, campus.bells));
