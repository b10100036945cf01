// The whole catalogue on the device. Courses rarely change and come by ETag; ratings come as changes since a version.
import { create } from 'zustand';
import { createElectiveIndex, setSummary } from '@/domain/electives/electiveIndex';
import { backend } from '@/services/backend/client';
import { getCampus } from '@/services/campus/campusStore';
import { readLarge, writeLarge } from './largeCache';

// Raise this when the stored shapes change. Other formats are fetched again.
const FORMAT = 1;
// The courses are the one large download, and a crowded network must still be able to finish it.
const COURSES_TIMEOUT_MS = 90_000;

/** `catalogue` is `{ index }`. Ratings change the index in place, so each change gets a new wrapper. */
export const useCatalogueStore = create(() => ({ opened: false, catalogue: null, unsaved: false }));

let courses = { etag: null, items: null };
let ratings = { version: null, summaries: {} };
let opening;
let syncing = Promise.resolve();

function publish(index, summaries) {
  for (const summary of summaries) setSummary(index, summary.id, summary);
  useCatalogueStore.setState({ catalogue: { index } });
}

const rebuild = (items) => publish(createElectiveIndex(items, getCampus()), Object.values(ratings.summaries));

async function read(name) {
  const stored = await readLarge(name).catch(() => undefined);
  return stored?.format === FORMAT ? stored.value : undefined;
}

const unsavedNames = new Set();

async function save(name, value) {
  await writeLarge(name, { format: FORMAT, value }).then(
    () => unsavedNames.delete(name),
    () => unsavedNames.add(name),
  );
  useCatalogueStore.setState({ unsaved: unsavedNames.size > 0 });
}

async function openStored() {
  const [storedCourses, storedRatings] = await Promise.all([read('catalogue'), read('ratings')]);
  ratings = storedRatings ?? ratings;
  courses = storedCourses ?? courses;
  if (courses.items) rebuild(courses.items);
  useCatalogueStore.setState({ opened: true });
}

/** Reads the device's copy, once. A damaged one counts as none. */
export const openCatalogue = () => (opening ??= openStored());

async function syncRatings() {
  const { version, full, items } = await backend.get('/ratings', { since: ratings.version ?? undefined });
  if (!full && items.length === 0 && version === ratings.version) return;
  const summaries = full ? {} : ratings.summaries;
  for (const summary of items) summaries[summary.id] = summary;
  ratings = { version, summaries };
  if (courses.items && full) rebuild(courses.items);
  else if (courses.items) publish(useCatalogueStore.getState().catalogue.index, items);
  await save('ratings', ratings);
}

async function syncCourses() {
  // Without a Cache-Control of ours a browser may add `no-cache`, which asks the server to ignore the ETag.
  const headers = courses.etag ? { 'If-None-Match': courses.etag, 'Cache-Control': 'max-age=0' } : {};
  const answer = await backend.request({ path: '/catalogue', headers, timeout: COURSES_TIMEOUT_MS });
  if (answer.status === 304) return;
  rebuild(answer.data.items);
  courses = { etag: answer.headers.etag, items: answer.data.items };
  await save('catalogue', courses);
}

/** Brings the copy up to date, or throws the backend's error. Calls take turns, so an old answer never lands last. */
export function syncCatalogue() {
  // Ratings go first, so that a first download never shows courses as unrated.
  syncing = syncing.then(openCatalogue, openCatalogue).then(syncRatings).then(syncCourses);
  return syncing;
}
