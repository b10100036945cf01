import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '../../../domain/schemas/news.js';
import { ARTICLE, plainImage } from '../../__tests__/support/examples.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { daysFromNow } from '../../db/instants.js';

test('a photo is stored upright and smaller, without its metadata, and every server serves it', async (t) => {
  const api = await standInFor(t);
  const second = await standInFor(t, { db: api.db });
  const photo = await plainImage(2000, 3200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Private Name' } })
    .jpeg()
    .toBuffer();
  assert.ok(photo.includes('Private Name'));
  const { imageKey } = (await (await api.signedIn('admin')).post('/media', photo)).body;
  const { body, headers } = await second.get(`/media/${imageKey}`);
  const { width, height, format, exif } = await sharp(body).metadata();
  assert.deepEqual({ width, height, format, exif }, { width: 1600, height: 1000, format: 'webp', exif: undefined });
  assert.ok(!body.includes('Private Name'));
  assert.equal(headers.get('Content-Type'), 'image/webp');
});

test('each stated format is taken', async (t) => {
  const admin = await (await standInFor(t)).signedIn('admin');
  for (const format of ['jpeg', 'png', 'webp', 'gif', 'avif']) {
    assert.equal((await admin.post('/media', await plainImage().toFormat(format).toBuffer())).status, 201, format);
  }
});

test('what is not a whole image of a bearable size is refused, and nothing is stored', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  const png = await plainImage(400, 400).png().toBuffer();
  const uploads = [
    [Buffer.alloc(0), 415],
    [Buffer.from('Minutes of the meeting'), 415],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
    [png.subarray(0, png.length / 2), 415],
    [await plainImage(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer(), 413],
    [Buffer.alloc(MAX_IMAGE_BYTES + 1), 413],
  ];
  for (const [bytes, status] of uploads) {
    assert.equal((await admin.post('/media', bytes, { 'Content-Type': 'image/png' })).status, status);
  }
  assert.deepEqual(await api.db('media'), []);
});

test('an upload clears out images that no article took up within a week', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  const upload = async () => (await admin.post('/media', await plainImage().png().toBuffer())).body.imageKey;
  const [shown, abandoned, recent] = [await upload(), await upload(), await upload()];
  await admin.post('/admin/news', { ...ARTICLE, imageKeys: [shown] });
  await api.db('media').update({ uploadedAt: daysFromNow(-8) });
  await api
    .db('media')
    .where({ imageKey: recent })
    .update({ uploadedAt: daysFromNow(-6) });

  const statusOf = async (imageKey) => (await api.get(`/media/${imageKey}`)).status;
  assert.deepEqual(await Promise.all([shown, abandoned, recent, await upload()].map(statusOf)), [200, 404, 200, 200]);
});
