import * as v from 'valibot';
import { adminElectiveRoutes } from './adminRoutes.js';
import { mirrorOf } from './CatalogueMirror.js';
import { detailReader } from './detail.js';
import { catalogueOf, ratingsSince } from './feeds.js';
import { listElectives, listQuery } from './listing.js';

export function electiveRoutes(context) {
  const { db } = context;
  const mirror = mirrorOf(context);
  const detailOf = detailReader(db, mirror);

  const reading = ({ handle, ...route }) => ({
    ...route,
    method: 'get',
    access: 'public',
    handle: (...input) => mirror.catchUp().then(() => handle(...input)),
  });

  return [
    reading({
      path: '/electives',
      summary: 'Search, filter and order the electives',
      query: listQuery,
      handle({ query }, req, res) {
        // The revisions settle the answer, which spares hashing it.
        res.setHeader('ETag', `W/"${Object.values(mirror.revisions).join('.')}"`);
        return listElectives(mirror, query);
      },
    }),
    reading({
      path: '/electives/:id',
      summary: 'An elective, with its offerings and what its reviews add up to',
      handle: async ({ params }, req, res) => (await detailOf(params.id)).send(req, res),
    }),
    reading({
      path: '/catalogue',
      summary: 'Every elective with its search keys, for searching on the device',
      handle: (_input, req, res) => catalogueOf(mirror.index).send(req, res),
    }),
    reading({
      path: '/ratings',
      summary: 'The rating summaries that changed since a version',
      query: v.object({ since: v.optional(v.string()) }),
      handle: ({ query }, req, res) => ratingsSince(mirror, query.since).send(req, res),
    }),
    ...adminElectiveRoutes(db, mirror),
  ];
}
