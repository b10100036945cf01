import { say } from '../../domain/schemas/validate.js';
import { randomSecret } from '../accounts/secrets.js';
import { nowIso } from '../db/instants.js';
import { ApiError } from '../http/errors.js';
import { dropAbandonedImages } from './unusedImages.js';

const MAX_PIXELS = 64_000_000;
const STORED_SIZE = { width: 1600, height: 8000, fit: 'inside', withoutEnlargement: true };
// Never SVG, which can hold scripts and addresses, nor the many rare formats that libvips also knows.
const READERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);

let loading;

// Loaded at the first upload: most runs of the server have none.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: READERS });
  sharp.cache(false);
  return sharp;
}

/** Only the pixels survive, turned upright: no place, camera or anything appended to the file. */
async function reencode(upload) {
  const sharp = await (loading ??= loadSharp());
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(STORED_SIZE)
      .webp()
      .toBuffer();
  } catch (error) {
    if (error.message.includes('pixel limit')) {
      throw new ApiError(413, 'tooLarge', say('The image has more than 64 megapixels'));
    }
    throw new ApiError(415, 'notAnImage', say('Choose a whole JPEG, PNG, WebP, GIF or AVIF image'));
  }
}

export async function storeImage(db, upload) {
  const imageKey = `${randomSecret(16)}.webp`;
  await db('media').insert({ imageKey, bytes: await reencode(upload), uploadedAt: nowIso() });
  await dropAbandonedImages(db);
  return imageKey;
}
