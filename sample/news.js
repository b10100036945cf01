import { createArticle, publishArticle } from '../api/news/queries.js';
import { ARTICLES } from './articles.js';

const HOUR_MS = 3_600_000;

export async function seedNews(db) {
  // Only a first start draws, so only a first start loads the image library.
  const { drawPictures } = await import('./pictures.js');
  const keyOf = (picture) => `sample-${picture}.webp`;
  const pictures = Object.entries(await drawPictures());
  await db('media').insert(pictures.map(([name, bytes]) => ({ imageKey: keyOf(name), bytes })));
  for (const { hoursAgo, picture, ...content } of ARTICLES) {
    const { id } = await createArticle(db, { ...content, imageKeys: picture ? [keyOf(picture)] : [] });
    await publishArticle(db, id, new Date(Date.now() - hoursAgo * HOUR_MS).toISOString());
  }
}
