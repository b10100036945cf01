import * as v from 'valibot';
import * as shapes from '../http/shapes.js';
import { adminElectiveRoutes } from './adminRoutes.js';
import { mirrorOf } from './CatalogueMirror.js';
import { detailReader } from './detail.js';
import { catalogueOf, ratingsSince } from './feeds.js';
import { listQuery, listReader } from './listing.js';

export function electiveRoutes(context) {
  const { db } = context;
  const mirror = mirrorOf(context);
  const listOf = listReader(mirror);
  const detailOf = detailReader(db, mirror);

  const reading = ({ handle, ...route }) => ({
    ...route,
    method: 'get',
    access: 'public',
    handle: (input) => mirror.catchUp().then(() => handle(input)),
  });

  return [
    reading({
      path: '/electives',
      summary: 'Search, filter and order the electives',
      query: listQuery,
      answer: shapes.searchOf(shapes.ratedElective),
      handle: ({ query }) => listOf(query),
    }),
    reading({
      path: '/electives/:id',
      summary: 'An elective, with its offerings and what its reviews add up to',
      answer: shapes.electiveDetail,
      handle: ({ params }) => detailOf(params.id),
    }),
    reading({
      path: '/catalogue',
      summary: 'Every elective with its search keys, for searching on the device',
      answer: shapes.catalogue,
      handle: () => catalogueOf(mirror.index),
    }),
    reading({
      path: '/ratings',
      summary: 'The rating summaries that changed since a version',
      query: v.object({ since: v.optional(v.string()) }),
      answer: shapes.ratings,
      handle: ({ query }) => ratingsSince(db, mirror, query.since),
    }),
    ...adminElectiveRoutes(db, mirror),
  ];
}
