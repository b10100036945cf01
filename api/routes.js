import { accountRoutes } from './accounts/routes.js';
import { campusRoutes } from './campus/routes.js';
import { openApiDocument } from './http/openApi.js';
import { inviteRoutes } from './invites/routes.js';

// Express tries routes in order, so the busiest come first.
const RESOURCES = [
  // electives, reviews
  campusRoutes,
  accountRoutes,
  inviteRoutes,
  // catalogue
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
      handle: () => (document ??= openApiDocument(routes)),
    },
  ];
  return routes;
}
