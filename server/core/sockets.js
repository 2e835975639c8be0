import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { LIMITS, SECOND } from '#rules/limits.js';
import { createQueue } from '#rules/queue.js';

import { findActor } from './actor.js';
import { channels } from './channels.js';
import { explain, notAllowed, notFound } from './errors.js';
import { hashSecret } from './secrets.js';

export function createSocketServer(httpServer, { settings, db, log }) {
  const errorHandler = (error) => log.warn(`Sibling servers are out of reach: ${error.message}`);
  return new Server(httpServer, {
    serveClient: false,
    pingInterval: 10 * SECOND,
    pingTimeout: 15 * SECOND,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    ...(settings.sharedDatabase && { adapter: createAdapter(db.pool, { errorHandler }) }),
  });
}

/** Events are acknowledged with `{ result }`, or with `{ status, error }` as REST would answer. */
export function mountEvents(events, perform, services) {
  const { io, log } = services;
  const byName = new Map(events.map((definition) => [definition.name, definition]));

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const tokenHash = typeof token === 'string' && hashSecret(token);
      const actor = tokenHash && (await findActor(services, tokenHash));
      if (!actor) throw notAllowed('unauthenticated');
      // The queue keeps one socket's messages in the order sent.
      socket.data = { userId: actor.userId, tokenHash, inTurn: createQueue() };
      next();
    } catch (thrown) {
      const data = explain(thrown, log);
      next(Object.assign(new Error(data.error.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    const { userId, tokenHash, inTurn } = socket.data;
    socket.join([channels.user(userId), channels.token(tokenHash)]);

    socket.onAny(async (name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      try {
        if (!byName.has(name)) throw notFound('There is no such event.');
        const request = { raw: args[0] ?? {}, tokenHash, inTurn, socket };
        acknowledge({ result: (await perform(byName.get(name), request)) ?? {} });
      } catch (thrown) {
        acknowledge(explain(thrown, log));
      }
    });
  });
}
