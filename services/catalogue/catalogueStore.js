// The whole catalogue on the device. Courses rarely change and come by ETag; ratings come as changes since a version.
import pLimit from 'p-limit';
import { create } from 'zustand';
import { createElectiveIndex, setSummaries } from '@/domain/electives/electiveIndex';
import { backend } from '@/services/backend/client';
import { getCampus } from '@/services/campus/campusStore';
import { readLarge, writeLarge } from './largeCache';

// Raise this when the stored shapes change. Other formats are fetched again.
const FORMAT = 1;
// The courses are the one large download, and a crowded network must still be able to finish it.
const COURSES_TIMEOUT_MS = 90_000;

/** `catalogue` is `{ index }`. Ratings change the index in place, so each change gets a new wrapper. */
export const useCatalogueStore = create(() => ({ opened: false, catalogue: null, unsaved: false }));

let coursesEtag = null;
let ratings = { version: null, summaries: {} };
/** What the device does not hold yet, by file name. */
const unsaved = new Map();
let opening;
const inTurn = pLimit(1);

function rate(index, summaries, { full }) {
  setSummaries(index, summaries, { full });
  useCatalogueStore.setState({ catalogue: { index } });
}

function takeCourses({ etag, items }) {
  rate(createElectiveIndex(items, getCampus()), Object.values(ratings.summaries), { full: true });
  coursesEtag = etag;
}

function takeRatings({ version, summaries }) {
  if (Object.values(summaries).every(({ id }) => id)) ratings = { version, summaries };
}

/** A file that is missing, damaged or of another format counts as none. */
const open = (name, take) =>
  readLarge(name)
    .then((stored) => stored.format === FORMAT && take(stored.value))
    .catch(() => {});

/** Reads the device's copy, once. */
export const openCatalogue = () =>
  (opening ??= open('ratings', takeRatings)
    .then(() => open('catalogue', takeCourses))
    .then(() => useCatalogueStore.setState({ opened: true })));

async function saveChanges() {
  for (const [name, value] of unsaved) {
    await writeLarge(name, { format: FORMAT, value }).then(
      () => unsaved.delete(name),
      () => {},
    );
  }
  useCatalogueStore.setState({ unsaved: unsaved.size > 0 });
}

async function syncRatings() {
  const { version, full, items } = await backend.get('/ratings', { since: ratings.version ?? undefined });
  if (!full && items.length === 0 && version === ratings.version) return;
  const summaries = full ? {} : ratings.summaries;
  for (const summary of items) summaries[summary.id] = summary;
  ratings = { version, summaries };
  unsaved.set('ratings', ratings);
  const { catalogue } = useCatalogueStore.getState();
  if (catalogue) rate(catalogue.index, items, { full });
}

async function syncCourses() {
  // Without a Cache-Control of ours a browser may add `no-cache`, which asks the server to ignore the ETag.
  const headers = coursesEtag ? { 'If-None-Match': coursesEtag, 'Cache-Control': 'max-age=0' } : {};
  const answer = await backend.request({ path: '/catalogue', headers, timeout: COURSES_TIMEOUT_MS });
  if (answer.status === 304) return;
  const courses = { etag: answer.headers.etag, items: answer.data.items };
  takeCourses(courses);
  unsaved.set('catalogue', courses);
}

/** Brings the copy up to date, or throws the backend's error. Calls take turns, so an old answer never lands last. */
export function syncCatalogue() {
  // Ratings go first, so that a first download never shows courses as unrated.
  return inTurn(() => openCatalogue().then(syncRatings).then(syncCourses).finally(saveChanges));
}
