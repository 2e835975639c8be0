import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * The Socket.IO adapter through which servers on one database hear each other. `onGap()` is called
 * when it listens again after an outage, during which it may have missed something.
 */
export function siblingAdapter({ pool }, log, onGap) {
  const errorHandler = (error) => log.warn(`Sibling servers are out of reach: ${error.message}`);
  let hasListened = false;

  // The adapter neither handles the errors of its listening connection nor gives a lost one back.
  async function connect() {
    const client = await pool.connect();
    client.on('error', errorHandler).once('end', () => client.release(true));
    if (hasListened) onGap();
    hasListened = true;
    return client;
  }

  return createAdapter({ connect, query: (...args) => pool.query(...args) }, { errorHandler });
}
