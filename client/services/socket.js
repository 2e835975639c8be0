import { io } from 'socket.io-client';
import { create } from 'zustand';

import { serverOrigin } from '@/config/server';
import { refusedBy, unreachable } from '@/services/failures';
import { forgetSignIn } from '@/stores/account';
import { REQUEST_TIMEOUT_MS } from '#rules/limits.js';

const LONGEST_BACKOFF_MS = 5000;

export const useConnection = create(() => ({ connected: false }));

// Kept apart from the socket, which is replaced whenever the account changes.
const subscriptions = new Set();
let socket = null;

function deliver(name, payload) {
  for (const each of [...subscriptions]) if (each.name === name) each.listener(payload);
}

/** Listens for a server event, or for 'connect'. Returns the function that stops listening. */
export function listen(name, listener) {
  const subscription = { name, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

/** Sends an event and resolves to its result. Nothing is queued: a late command would surprise. */
export async function send(name, payload) {
  if (!socket?.connected) throw unreachable();
  const { result, status, error } = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => Promise.reject(unreachable()));
  if (error) throw refusedBy(status, error);
  return result;
}

/** Stays connected as the holder of `token`, with backoff, until the returned function is called. */
export function connectAs(token) {
  const opened = io(serverOrigin(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  let retry;
  // Socket.IO gives up once the server turns it away, as it does while its database restarts.
  function noteLoss(reason) {
    useConnection.setState({ connected: false });
    if (reason?.data?.status === 401) forgetSignIn();
    else if (!opened.active)
      retry = setTimeout(() => opened.connect(), Math.random() * LONGEST_BACKOFF_MS);
  }

  opened.onAny(deliver);
  opened.on('connect', () => {
    useConnection.setState({ connected: true });
    deliver('connect');
  });
  opened.on('disconnect', noteLoss).on('connect_error', noteLoss);
  socket = opened;

  return () => {
    opened.disconnect();
    clearTimeout(retry);
  };
}
