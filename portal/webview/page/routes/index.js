// A route is `{name, clue, fetch}`. `clue` matches an address that gives the product away, and its first group is the
// portal's base. `fetch(portal, address)` gives the answers to read, with null for those that could not be had,
// or none at all where it has brought the timetable on screen instead.
import { portalClient, RouteStopped } from '../client.js';
import { chaoxing } from './chaoxing.js';
import { chengfang, chengfangNew } from './chengfang.js';
import { eams, eamsNew } from './eams.js';
import { kingosoft, kingosoftOld } from './kingosoft.js';
import { qiangzhi, qiangzhiSinglePage } from './qiangzhi.js';
import { urpNew, urpOld } from './urp.js';
import { wisedu, wiseduNew } from './wisedu.js';
import { zhengfangNew, zhengfangOld } from './zhengfang.js';

// The most telling clues come first.
const ROUTES = [
  zhengfangNew,
  zhengfangOld,
  qiangzhi,
  qiangzhiSinglePage,
  wisedu,
  wiseduNew,
  eamsNew,
  eams,
  chengfangNew,
  chengfang,
  urpNew,
  urpOld,
  kingosoft,
  kingosoftOld,
  chaoxing,
];

export function routesFor(addresses) {
  // Without the query, where a sign-in page names the portal that it will return to.
  const paths = addresses.map((address) => address.split(/[?#;]/)[0]);
  const matches = [];
  for (const route of ROUTES) {
    for (let index = 0; index < paths.length; index++) {
      const base = route.clue.exec(paths[index])?.[1];
      if (!base) continue;
      matches.push({ route, base, address: addresses[index] });
      break;
    }
  }
  return matches;
}

/** Sends the pages of the first route that works, or else the reason that says most. */
export async function followRoutes(matches, channel, settings) {
  let code = 'noRoute';
  for (const { route, base, address } of matches) {
    const portal = portalClient(base, settings, (step) => channel.send({ type: 'step', step }));
    try {
      const pages = [];
      for (const answer of await route.fetch(portal, address)) if (answer) pages.push(answer);
      if (pages.length > 0) channel.sendPages('route', pages, portal.labsMissing);
      return;
    } catch (error) {
      if (code === 'noRoute' && error instanceof RouteStopped) code = error.code;
    }
  }
  channel.send({ type: 'notice', code });
}
