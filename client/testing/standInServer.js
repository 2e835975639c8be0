import { EventEmitter } from 'node:events';

import { api } from '@/services/api';

const ANY = Symbol('any event');

/** A handler's answer that refuses, as the server would. */
export const refusal = (status, code, message) =>
  Promise.reject({ status, error: { code, message } });

/**
 * Puts an in-memory emitter in place of the socket, and answers REST calls from memory too.
 * `handlers` has a function for each event name, or "METHOD /path", that needs an answer; the rest
 * succeed with `{}`.
 */
export function standInServer(handlers = {}) {
  const emitter = new EventEmitter();
  const requests = [];

  async function answer(name, payload) {
    requests.push({ name, payload });
    return (await handlers[name]?.(payload)) ?? {};
  }

  function setConnected(connected) {
    if (socket.connected === connected) return;
    socket.connected = connected;
    emitter.emit(connected ? 'connect' : 'disconnect');
  }

  const socket = Object.assign(emitter, {
    connected: false,
    active: true,
    onAny: (listener) => emitter.on(ANY, listener),
    timeout: () => socket,
    emitWithAck: (name, payload) =>
      answer(name, payload).then(
        (result) => ({ result }),
        (thrown) => (thrown.status ? thrown : Promise.reject(thrown)),
      ),
    disconnect() {
      setConnected(false);
      emitter.removeAllListeners();
    },
  });

  jest.spyOn(jest.requireActual('socket.io-client'), 'io').mockImplementation(() => {
    Promise.resolve().then(() => setConnected(true));
    return socket;
  });

  api.defaults.adapter = (config) =>
    answer(
      `${config.method.toUpperCase()} ${config.url}`,
      config.data ? JSON.parse(config.data) : config.params,
    ).then(
      (data) => ({ data, config, headers: {} }),
      ({ status, error }) => Promise.reject({ config, response: { status, data: { error } } }),
    );

  return {
    handlers,
    setConnected,
    emit: (name, payload) => void emitter.emit(ANY, name, payload),
    /** The payloads that the app has sent with this event or route. */
    received: (name) => requests.filter((each) => each.name === name).map((each) => each.payload),
  };
}
