import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { mirrorOf } from './electives/CatalogueMirror.js';
import { answerErrors, notFound } from './http/errors.js';
import { mountRoutes } from './http/mountRoutes.js';
import { createRateLimits } from './http/rateLimits.js';
import { securityHeaders } from './http/securityHeaders.js';
import { webApp } from './http/webApp.js';
import { allRoutes } from './routes.js';

const WEB_BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));

const logRequests = (log) => (req, res, next) => {
  const started = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - started);
    log.debug({ method: req.method, route: req.route?.path, status: res.statusCode, ms }, 'answered');
  });
  next();
};

/** The whole backend as a request handler. Listening is server.js's job. */
export function createApp({ db, campus, log, limits, trustProxy = false, samplePortal, webRoot = WEB_BUILD }) {
  const app = express().set('trust proxy', trustProxy).disable('x-powered-by');
  if (log.isLevelEnabled('debug')) app.use(logRequests(log));
  // The stand-in portal plays a site that is not ours, so it gets none of our headers.
  if (samplePortal) app.use('/sample-portal', samplePortal);
  app.use(securityHeaders());
  const context = { db, campus, log };
  app.locals.routes = allRoutes(context);
  app.locals.warmUp = () => mirrorOf(context).warmUp();
  mountRoutes(app, app.locals.routes, { db, rateLimits: createRateLimits(db, limits) });
  app.get('/', (req, res) => res.redirect('/app/'));
  app.use('/app', compression(), webApp(webRoot));
  app.use((req, res, next) => next(notFound('address')));
  return app.use(answerErrors(log));
}
