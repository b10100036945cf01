import { inBatches } from '../db/batches.js';
import { daysFromNow } from '../db/instants.js';

/** Long enough to finish the article that an image was uploaded for. */
const DAYS_KEPT = 7;

/** Deletes those of these images that no article shows. */
export async function dropUnusedImages(db, imageKeys) {
  if (imageKeys.length === 0) return;
  const lists = await db('articles').whereNot('imageKeys', '[]').pluck('imageKeys');
  const shown = new Set(lists.flatMap((list) => JSON.parse(list)));
  const unused = imageKeys.filter((imageKey) => !shown.has(imageKey));
  await inBatches(unused, (batch) => db('media').whereIn('imageKey', batch).delete());
}

export const dropAbandonedImages = async (db) =>
  dropUnusedImages(db, await db('media').where('uploadedAt', '<', daysFromNow(-DAYS_KEPT)).pluck('imageKey'));
