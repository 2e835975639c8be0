import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';
import pino from 'pino';

import { createActorFinder } from './core/actor.js';
import { createBus } from './core/bus.js';
import { migrate, openDatabase } from './core/database.js';
import { deadlineRunner } from './core/deadlines.js';
import { mountRoutes } from './core/http.js';
import { createMailer } from './core/mail.js';
import { createGate } from './core/operations.js';
import { repeat } from './core/repeat.js';
import { createSocketServer, mountEvents } from './core/sockets.js';
import { events, features, routes } from './features.js';

const DEADLINE_POLL_MS = 250;
// Longer than a reverse proxy keeps an idle connection, so that the proxy is the one to close it.
const KEEP_ALIVE_MS = 125_000;
// Node's own five minutes would cut a 25 MB upload on a slow link.
const LONGEST_REQUEST_MS = 3_600_000;

const systemClock = { now: () => new Date() };

function createServices(httpServer, settings, clock, log) {
  const services = { settings, clock, log, features, startedAt: clock.now() };
  services.db = openDatabase(settings.databaseUrl, log);
  services.findActor = createActorFinder(services);
  services.mailer = createMailer(settings, log);
  services.io = createSocketServer(httpServer, services);
  services.bus = createBus(services);
  services.runHooks = async (name, tx, details) => {
    for (const feature of features) await feature.hooks?.[name]?.(tx, details, services);
  };
  const deadlineHandlers = Object.assign({}, ...features.map((feature) => feature.deadlines));
  services.fireDeadlines = deadlineRunner(deadlineHandlers, services);
  return services;
}

/** Migrates the database and serves until `close()`. */
export async function startServer(settings, { clock = systemClock, logStream } = {}) {
  // PostgreSQL's errors quote the rows involved.
  const log = pino({ level: settings.logLevel, redact: ['err.detail', 'err.where'] }, logStream);
  await migrate(settings.databaseUrl, log);

  const app = express();
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: LONGEST_REQUEST_MS },
    app,
  );
  const services = createServices(httpServer, settings, clock, log);
  const perform = createGate(services);
  mountRoutes(app, routes, perform, services);
  mountEvents(events, perform, services);

  const stops = [];
  for (const feature of features) stops.unshift(await feature.start?.(services));
  stops.unshift(repeat(DEADLINE_POLL_MS, log, services.fireDeadlines));

  async function close() {
    const sockets = [...services.io.sockets.sockets.values()];
    const closed = services.io.close();
    httpServer.closeAllConnections();
    await closed;
    // Lets each socket's last messages, and its leaving, be stored.
    await Promise.all(sockets.map((socket) => socket.data.inTurn(() => {})));
    for (const stop of stops) await stop?.();
    services.mailer.close();
    await services.db.pool.end();
  }

  try {
    await once(httpServer.listen(settings.port, settings.host, 4096), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return { port: httpServer.address().port, services, close };
}
