/**
 * A route is plain data, from which its checks and its OpenAPI entry are both made:
 *
 *   method, path, summary
 *   access    'public', 'optional' (a token is read if sent), 'user' or 'admin'
 *   query     a valibot schema; empty parameters count as absent
 *   body      a valibot schema for a JSON body, or 'bytes' for a file sent as the body
 *   maxBytes  the body's limit, where the usual one is too small
 *   limits    names of rate limits; a student's writes are always limited
 *   status    of a success, if not 200
 *   answer    a valibot schema for a success's JSON, or the type of what `handle` sends by itself; none for 204
 *   handle({ params, query, body, user }, req, res)
 *
 * `handle` returns the answer: a value, or a JsonAnswer that it keeps, or nothing for 204. It may instead send by itself.
 */
import express from 'express';
import { authenticate } from '../accounts/authenticate.js';
import { checked, notFound } from './errors.js';
import { JsonAnswer } from './JsonAnswer.js';

const USUAL_MAX_BYTES = 32 * 1024;
// Listing every problem of a body costs hundreds of times its size, so a larger one is refused at its first.
const FULLY_EXPLAINED_BYTES = 8 * 1024;
const anyType = () => true;

function noteSize(req, res, bytes) {
  req.isLarge = bytes.length > FULLY_EXPLAINED_BYTES;
}

function bodyReader({ body, maxBytes = USUAL_MAX_BYTES }) {
  const options = { limit: maxBytes, type: anyType, inflate: false, verify: noteSize };
  return body === 'bytes' ? express.raw(options) : express.json(options);
}

function filledIn(query) {
  for (const name in query) if (query[name] === '') delete query[name];
  return query;
}

function checkedBody({ body }, req) {
  if (body === 'bytes') return req.body ?? Buffer.alloc(0);
  return body && checked(body, req.body ?? {}, { firstOnly: req.isLarge });
}

const checkInput = (route) => (req, res, next) => {
  // PostgreSQL refuses to even look for text with a NUL in it.
  if (req.path.includes('%00')) throw notFound('address');
  req.input = {
    params: req.params,
    user: req.user,
    query: route.query && checked(route.query, filledIn(req.query)),
    body: checkedBody(route, req),
  };
  next();
};

const respond = (route) => async (req, res) => {
  res.setHeader('Cache-Control', req.user || route.method !== 'get' ? 'no-store' : 'no-cache');
  const answer = await route.handle(req.input, req, res);
  if (res.headersSent) return;
  if (answer === undefined) return res.status(204).end();
  await (answer instanceof JsonAnswer ? answer : new JsonAnswer(answer)).send(req, res.status(route.status ?? 200));
};

export function mountRoutes(app, routes, { db, rateLimits }) {
  for (const route of routes) {
    const isStudentWrite = route.access === 'user' && route.method !== 'get';
    // The caller is known before a body is read, so strangers cannot make the server hold large uploads.
    const steps = [
      route.access !== 'public' && authenticate(db, route.access),
      isStudentWrite && rateLimits.writes,
      route.body && bodyReader(route),
      checkInput(route),
      ...(route.limits ?? []).map((name) => rateLimits[name]),
      respond(route),
    ];
    app[route.method](route.path, steps.filter(Boolean));
  }
}
