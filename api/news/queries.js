import { randomUUID } from 'node:crypto';
import { say } from '../../domain/schemas/validate.js';
import { nowIso } from '../db/instants.js';
import { notFound, refuseField } from '../http/errors.js';
import { dropUnusedImages } from '../media/unusedImages.js';

export const presentArticle = (row) => ({ ...row, imageKeys: JSON.parse(row.imageKeys) });

export async function articleWhere(articles, match) {
  const row = await articles.where(match).first();
  if (!row) throw notFound('article');
  return presentArticle(row);
}

async function storedContent(db, content) {
  const imageKeys = [...new Set(content.imageKeys)];
  const known = await db('media').whereIn('imageKey', imageKeys).pluck('imageKey');
  if (known.length < imageKeys.length) {
    throw refuseField(400, 'invalid', 'imageKeys', say('An image is no longer there. Add it again'));
  }
  return { ...content, imageKeys: JSON.stringify(imageKeys) };
}

const changing = (db, id, change) =>
  db.transaction(async (trx) => change(trx, await articleWhere(trx('articles').forUpdate(), { id })));

async function update(trx, id, fields) {
  const [row] = await trx('articles').where({ id }).update(fields).returning('*');
  return presentArticle(row);
}

const recordWithdrawal = (trx, id) => trx('withdrawals').insert({ id, withdrawnAt: nowIso() });

export async function createArticle(db, content) {
  const draft = { id: randomUUID(), status: 'draft', publishedAt: null, createdAt: nowIso() };
  const row = { ...draft, ...(await storedContent(db, content)) };
  await db('articles').insert(row);
  return presentArticle(row);
}

export const editArticle = (db, id, content) =>
  changing(db, id, async (trx, before) => {
    const after = await update(trx, id, await storedContent(trx, content));
    await dropUnusedImages(trx, before.imageKeys);
    return after;
  });

/** Publishing again keeps the first date, so a corrected article does not pass for news. */
export const publishArticle = (db, id, at = nowIso()) =>
  changing(db, id, async (trx, { publishedAt }) => {
    await trx('withdrawals').where({ id }).delete();
    return update(trx, id, { status: 'published', publishedAt: publishedAt ?? at });
  });

export const unpublishArticle = (db, id) =>
  changing(db, id, async (trx, article) => {
    if (article.status !== 'published') return article;
    await recordWithdrawal(trx, id);
    return update(trx, id, { status: 'withdrawn' });
  });

export const deleteArticle = (db, id) =>
  changing(db, id, async (trx, { status, imageKeys }) => {
    if (status === 'published') await recordWithdrawal(trx, id);
    await trx('articles').where({ id }).delete();
    await dropUnusedImages(trx, imageKeys);
  });
