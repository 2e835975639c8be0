import { Server } from 'socket.io';

import { LIMITS, SECOND } from '#rules/limits.js';
import { createQueue } from '#rules/queue.js';

import { channels } from './channels.js';
import { explain, notAllowed, notFound } from './errors.js';
import { bearerHash, hashSecret } from './secrets.js';
import { siblingAdapter } from './siblings.js';

export function createSocketServer(httpServer, { settings, db, log }) {
  // A device that reconnects refetches, and so catches up.
  const reconnectAll = () => io.sockets.sockets.forEach((socket) => socket.conn.close());
  const io = new Server(httpServer, {
    serveClient: false,
    pingInterval: 10 * SECOND,
    pingTimeout: 15 * SECOND,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    ...(settings.sharedDatabase && { adapter: siblingAdapter(db, log, reconnectAll) }),
  });
  return io;
}

/** A Socket.IO middleware that sets `socket.data` to what `identify(socket)` gives, or refuses. */
export const handshake = (identify, log) => async (socket, next) => {
  try {
    // The queue keeps one socket's messages in the order sent.
    socket.data = { ...(await identify(socket)), inTurn: createQueue() };
    next();
  } catch (thrown) {
    const data = explain(thrown, log);
    next(Object.assign(new Error(data.error.message), { data }));
  }
};

/** Events are acknowledged with `{ result }`, or with `{ status, error }` as REST would answer. */
export function answerEvents(socket, events, perform, log) {
  const { tokenHash, inTurn } = socket.data;
  socket.onAny(async (name, ...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
    try {
      const definition = events.find((each) => each.name === name);
      if (!definition) throw notFound('There is no such event.');
      const request = { raw: args[0] ?? {}, tokenHash, inTurn, socket };
      acknowledge({ result: (await perform(definition, request)) ?? {} });
    } catch (thrown) {
      acknowledge(explain(thrown, log));
    }
  });
}

export function mountEvents(events, perform, services) {
  const { io, log } = services;

  async function identify(socket) {
    const { auth, headers } = socket.handshake;
    const tokenHash = typeof auth.token === 'string' ? hashSecret(auth.token) : bearerHash(headers);
    const actor = tokenHash && (await services.findActor(tokenHash));
    if (!actor) throw notAllowed('unauthenticated');
    return { userId: actor.userId, tokenHash };
  }

  io.use(handshake(identify, log)).on('connection', (socket) => {
    socket.join([channels.user(socket.data.userId), channels.token(socket.data.tokenHash)]);
    answerEvents(socket, events, perform, log);
  });
}
