import { constants as zlib } from 'node:zlib';

import compression from 'compression';
import express from 'express';

import { LIMITS } from '#rules/limits.js';

import { explain, invalid, notFound, Refusal, tooLarge } from './errors.js';
import { bearerHash } from './secrets.js';
import { pages, securityHeaders } from './web.js';

// A whole class asks at once, and each reply holds a compressor. The default ones take eight times
// the memory and twice the time, and make lists of people no smaller.
const LIGHT_COMPRESSION = {
  level: 1,
  windowBits: 12,
  memLevel: 5,
  brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1, [zlib.BROTLI_PARAM_LGWIN]: 16 } },
  threshold: '4kb',
};

/** Express and its body parser mark the caller's mistakes with a 4xx status. */
function asRefusal(error) {
  if (error instanceof Refusal || !(error.status >= 400 && error.status < 500)) return error;
  if (error.status === 404) return notFound('There is nothing at this address.');
  if (error.status === 413) return tooLarge('A request can be at most 1 MB.');
  return invalid('The request could not be read. Send JSON in UTF-8 to a well-formed address.');
}

export function mountRoutes(app, routes, perform, { settings, clock, db, log }) {
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(settings), compression(LIGHT_COMPRESSION), pages(settings));
  app.use(express.json({ limit: LIMITS.jsonBytes }));

  app.get('/health', async (req, res) => {
    await db.row('select 1');
    res.json({ status: 'ok' });
  });

  for (const definition of routes) {
    app[definition.method.toLowerCase()](definition.path, async (req, res) => {
      res.set({ 'Cache-Control': 'no-store', 'X-Server-Time': clock.now().getTime() });
      const raw = { ...(req.method === 'GET' ? req.query : req.body), ...req.params };
      const request = { raw, tokenHash: bearerHash(req.headers), address: req.ip, req, res };
      const result = await perform(definition, request);
      if (!res.headersSent) res.status(definition.status).json(result ?? {});
    });
  }

  app.use((req, res, next) => next({ status: 404 }));
  app.use((thrown, req, res, _next) => {
    const { status, error } = explain(asRefusal(thrown), log);
    if (res.headersSent) res.destroy();
    else res.status(status).json({ error });
  });
}
