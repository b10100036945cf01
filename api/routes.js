import * as v from 'valibot';
import { accountRoutes } from './accounts/routes.js';
import { campusRoutes } from './campus/routes.js';
import { electiveRoutes } from './electives/routes.js';
import { feedbackRoutes } from './feedback/routes.js';
import { catalogueImportRoutes } from './catalogue/routes.js';
import { openApiDocument } from './http/openApi.js';
import { inviteRoutes } from './invites/routes.js';
import { mediaRoutes } from './media/routes.js';
import { newsRoutes } from './news/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { shareRoutes } from './shares/routes.js';
import { shiftRoutes } from './shifts/routes.js';

// Express tries routes in order, so the busiest come first.
const RESOURCES = [
  electiveRoutes,
  reviewRoutes,
  campusRoutes,
  shiftRoutes,
  newsRoutes,
  mediaRoutes,
  shareRoutes,
  feedbackRoutes,
  accountRoutes,
  inviteRoutes,
  catalogueImportRoutes,
];

/** Every route of the API, in the form that http/mountRoutes.js describes. */
export function allRoutes(context) {
  let document;
  const routes = [
    ...RESOURCES.flatMap((routesOf) => routesOf(context)),
    {
      method: 'get',
      path: '/openapi.json',
      summary: 'This document',
      access: 'public',
      answer: v.looseObject({ openapi: v.string() }),
      handle: () => (document ??= openApiDocument(routes)),
    },
  ];
  return routes;
}
