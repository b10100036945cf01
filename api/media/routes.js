import { MAX_IMAGE_BYTES } from '../../domain/schemas/news.js';
import { notFound } from '../http/errors.js';
import * as shapes from '../http/shapes.js';
import { storeImage } from './images.js';

export const mediaRoutes = ({ db }) => [
  {
    method: 'get',
    path: '/media/:imageKey',
    summary: 'An image, as WebP',
    access: 'public',
    answer: 'image/webp',
    async handle({ params }, req, res) {
      const image = await db('media').where('imageKey', params.imageKey).first('bytes');
      if (!image) throw notFound('image');
      // A key's bytes never change, so the key is their tag and they need no hashing.
      res.set('ETag', `"${params.imageKey}"`);
      res.type('webp').set('Cache-Control', 'public, max-age=31536000, immutable').send(image.bytes);
    },
  },
  {
    method: 'post',
    path: '/media',
    summary: 'Upload an image, sent as the body',
    access: 'admin',
    body: 'bytes',
    maxBytes: MAX_IMAGE_BYTES,
    status: 201,
    answer: shapes.only('imageKey'),
    handle: async ({ body }) => ({ imageKey: await storeImage(db, body) }),
  },
];
