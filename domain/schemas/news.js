import * as v from 'valibot';
import { optionalText, requiredText } from './fields.js';
import { say } from './validate.js';

export const NEWS_CATEGORIES = ['notice', 'lecture', 'hot', 'story'];
export const ARTICLE_STATUSES = ['draft', 'published', 'withdrawn'];
const MAX_BODY_LENGTH = 20_000;
export const MAX_IMAGES = 12;
export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

export const articleSchema = v.object({
  category: v.picklist(NEWS_CATEGORIES),
  title: requiredText(200),
  body: requiredText(MAX_BODY_LENGTH),
  source: optionalText(100),
  imageKeys: v.nullish(
    v.pipe(v.array(requiredText(64)), v.maxLength(MAX_IMAGES, say('Use at most {{limit}} images'))),
    () => [],
  ),
});
