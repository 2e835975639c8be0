import path from 'node:path';

import express from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';

// Every file in these folders of the app has a hash of its content in its name.
const HASHED_FOLDERS = ['_expo', 'assets'];

export function securityHeaders({ publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws'), 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        // A linked meeting can be on any https site.
        frameSrc: ["'self'", 'https:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

/** Serves the .br and .gz files that the build put beside the originals. */
const builtFiles = (folder, cacheControl) =>
  serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      fallthrough: false,
      setHeaders: (res) => res.set('Cache-Control', cacheControl),
    },
  });

/** The browser app under /app/ and the meeting page under /meeting/. */
export function pages({ distDir }) {
  const appDir = path.join(distDir, 'app');
  const router = express.Router();
  for (const folder of HASHED_FOLDERS) {
    const forGood = 'public, max-age=31536000, immutable';
    router.use(`/app/${folder}`, builtFiles(path.join(appDir, folder), forGood));
  }
  return router
    .get('/', (req, res) => res.redirect('/app/'))
    .get('/app{/*screen}', (req, res, next) => {
      // An address that names no file is one of the app's screens.
      if (!path.extname(req.path)) req.url = '/app/';
      next();
    })
    .use('/app', builtFiles(appDir, 'no-cache'))
    .use('/meeting', builtFiles(path.join(distDir, 'meeting'), 'no-cache'));
}
