import * as v from 'valibot';
import { ARTICLE_STATUSES, articleSchema, NEWS_CATEGORIES } from '../../domain/schemas/news.js';
import { pageFields, pageOf } from '../http/paging.js';
import * as shapes from '../http/shapes.js';
import {
  articleWhere,
  createArticle,
  deleteArticle,
  editArticle,
  presentArticle,
  publishArticle,
  unpublishArticle,
} from './queries.js';

const CONTENT = { body: articleSchema, maxBytes: 256 * 1024 };

const articlePage = (articles, { limit, cursor, ...match }, newestBy) =>
  pageOf(articles.where(match), { limit, cursor }, { columns: [newestBy, 'id'], present: presentArticle });

export const newsRoutes = ({ db }) => [
  {
    method: 'get',
    path: '/news',
    summary: 'Published articles, newest first',
    access: 'public',
    query: v.object({ category: v.optional(v.picklist(NEWS_CATEGORIES)), ...pageFields() }),
    answer: shapes.listOf(shapes.article),
    handle: ({ query }) => articlePage(db('articles'), { ...query, status: 'published' }, 'publishedAt'),
  },
  {
    method: 'get',
    path: '/news/withdrawn',
    summary: 'Ids of articles that devices should drop, latest first',
    access: 'public',
    query: v.object(pageFields()),
    answer: shapes.listOf(shapes.withdrawal),
    handle: ({ query }) => pageOf(db('withdrawals'), query, { columns: ['withdrawnAt', 'id'] }),
  },
  {
    method: 'get',
    path: '/news/:id',
    summary: 'A published article',
    access: 'public',
    answer: shapes.article,
    handle: ({ params }) => articleWhere(db('articles'), { id: params.id, status: 'published' }),
  },
  {
    method: 'get',
    path: '/admin/news',
    summary: 'Articles in any state, newest first',
    access: 'admin',
    query: v.object({ status: v.optional(v.picklist(ARTICLE_STATUSES)), ...pageFields() }),
    answer: shapes.listOf(shapes.article),
    handle: ({ query }) => articlePage(db('articles'), query, 'createdAt'),
  },
  {
    method: 'post',
    path: '/admin/news',
    summary: 'Save a new draft',
    access: 'admin',
    ...CONTENT,
    status: 201,
    answer: shapes.article,
    handle: ({ body }) => createArticle(db, body),
  },
  {
    method: 'get',
    path: '/admin/news/:id',
    summary: 'An article in any state',
    access: 'admin',
    answer: shapes.article,
    handle: ({ params }) => articleWhere(db('articles'), { id: params.id }),
  },
  {
    method: 'put',
    path: '/admin/news/:id',
    summary: 'Edit an article, leaving its state as it is',
    access: 'admin',
    ...CONTENT,
    answer: shapes.article,
    handle: ({ params, body }) => editArticle(db, params.id, body),
  },
  {
    method: 'post',
    path: '/admin/news/:id/publish',
    summary: 'Publish an article',
    access: 'admin',
    answer: shapes.article,
    handle: ({ params }) => publishArticle(db, params.id),
  },
  {
    method: 'post',
    path: '/admin/news/:id/unpublish',
    summary: 'Withdraw an article',
    access: 'admin',
    answer: shapes.article,
    handle: ({ params }) => unpublishArticle(db, params.id),
  },
  {
    method: 'delete',
    path: '/admin/news/:id',
    summary: 'Delete an article and the images that only it uses',
    access: 'admin',
    handle: ({ params }) => deleteArticle(db, params.id),
  },
];
