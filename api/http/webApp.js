import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { ApiError, notFound } from './errors.js';

// The bundler puts a hash of the content in these files' names.
const HASHED = /^\/(_expo\/static|assets)\//;

function setHeaders(res) {
  res.setHeader('Cache-Control', HASHED.test(res.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build. Any address that is not one of its files is a screen, which the app itself routes. */
export function webApp(root) {
  return express
    .Router()
    .use(express.static(root, { setHeaders }))
    .get('/{*screen}', (req, res) => {
      if (HASHED.test(req.path)) throw notFound('file');
      if (!existsSync(join(root, 'index.html'))) {
        throw new ApiError(404, 'notBuilt', 'The web app is not built. Run "npm run build"');
      }
      res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
}
