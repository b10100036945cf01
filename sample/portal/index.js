// A stand-in academic system: a central sign-in that returns with a ticket, then Zhengfang's routes.
import { randomUUID } from 'node:crypto';
import express from 'express';
import helmet from 'helmet';
import { LRUCache } from 'lru-cache';
import { sampleTerm } from '../term.js';
import { homePage, noticesPage, signInPage, tablePage, termPage } from './pages.js';
import {
  bellsAnswer,
  EARLIER_TERM,
  labsAnswer,
  termBefore,
  termFields,
  timetableAnswer,
  weeksAnswer,
} from './timetable.js';

const COOKIE = 'sample_portal';
const HOME = '/jwglxt/xtgl/index_initMenu.html';
const SESSION_MS = 10 * 60_000;

// The web build puts the import script into these pages as inline text, where a phone's web view would inject it.
const pagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'unsafe-inline'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
});

const sessionOf = (request) => request.headers.cookie?.match(new RegExp(`(?:^|; )${COOKIE}=([\\w-]+)`))?.[1];

/** `today` is a function that gives the campus date. */
export function samplePortal({ today }) {
  const tickets = new LRUCache({ max: 1000, ttl: SESSION_MS });
  const sessions = new LRUCache({ max: 1000, ttl: SESSION_MS });
  const term = () => sampleTerm(today());
  const issue = (store) => {
    const id = randomUUID();
    store.set(id, true);
    return id;
  };

  const router = express.Router();
  router.use(pagePolicy, helmet.xFrameOptions({ action: 'sameorigin' }), express.urlencoded({ limit: '4kb' }));
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.get('/cas/login', (_request, response) => response.send(signInPage()));
  router.post('/cas/login', (request, response) => {
    if (!request.body?.username || !request.body.password) return response.send(signInPage({ refused: true }));
    response.redirect(303, `${request.baseUrl}/sso?ticket=${issue(tickets)}`);
  });
  router.get('/sso', (request, response) => {
    if (tickets.delete(request.query.ticket)) {
      response.cookie(COOKIE, issue(sessions), { path: request.baseUrl, httpOnly: true, sameSite: 'strict' });
    }
    response.redirect(request.baseUrl + HOME);
  });
  router.post('/sign-out', (request, response) => {
    sessions.delete(sessionOf(request));
    response.clearCookie(COOKIE, { path: request.baseUrl }).sendStatus(204);
  });

  router.use((request, response, next) =>
    sessions.has(sessionOf(request)) ? next() : response.redirect(`${request.baseUrl}/cas/login`),
  );
  router.get('/', (request, response) => response.redirect(request.baseUrl + HOME));
  router.get(HOME, (_request, response) => response.send(homePage()));
  router.get('/jwglxt/xtgl/index_cxNews.html', (_request, response) => response.send(noticesPage()));
  router.get('/jwglxt/kbcx/xskbcx_cxXskbcxIndex.html', (_request, response) =>
    response.send(termPage(termFields(term()))),
  );
  router.get('/jwglxt/kbcx/earlier.html', (_request, response) =>
    response.send(tablePage(termFields(termBefore(term())), EARLIER_TERM)),
  );
  router.post('/jwglxt/kbcx/xskbcx_cxXsgrkb.html', (_request, response) => response.json(timetableAnswer(term())));
  router.post('/jwglxt/xssygl/sykbcx_cxSykbcxxsIndex.html', (_request, response) => response.json(labsAnswer()));
  router.post('/jwglxt/kbcx/xskbcx_cxRjc.html', (_request, response) => response.json(bellsAnswer()));
  router.post('/jwglxt/kbcx/xskbcxZccx_cxZcByXnxq.html', (_request, response) => response.json(weeksAnswer(term())));
  return router;
}
