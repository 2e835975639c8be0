import path from 'node:path';

import express from 'express';
import helmet from 'helmet';

export function securityHeaders({ publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        // A linked meeting can be on any https site.
        frameSrc: ["'self'", 'https:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

/** The browser app under /app/ and the meeting page under /meeting/. */
export function pages({ distDir }) {
  const appDir = path.join(distDir, 'app');
  return express
    .Router()
    .get('/', (req, res) => res.redirect('/app/'))
    .use('/meeting', express.static(path.join(distDir, 'meeting')))
    .use('/app', express.static(appDir))
    .get('/app/*screen', (req, res) => res.sendFile('index.html', { root: appDir }));
}
