/**
 * Tells every server process, this one included, that something happened. Payloads are JSON.
 * `publish` resolves once this process's listeners have finished. A sibling misses what is sent
 * while the database is down, so listeners must also be able to recover from stored state.
 */
export function createBus({ io, settings, log }) {
  const listeners = new Map();
  const deliver = (topic, payload) =>
    Promise.all((listeners.get(topic) ?? []).map(async (listener) => listener(payload)));

  io.on('bus', (topic, payload) =>
    deliver(topic, payload).catch((error) => log.error({ err: error, topic }, 'A listener failed')),
  );

  return {
    subscribe: (topic, listener) =>
      listeners.set(topic, [...(listeners.get(topic) ?? []), listener]),
    publish(topic, payload) {
      if (settings.sharedDatabase) io.serverSideEmit('bus', topic, payload);
      return deliver(topic, payload);
    },
  };
}
