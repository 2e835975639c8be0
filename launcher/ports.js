import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Listens for a moment and gives the port. Rejects as `listen` does. */
export async function tryPort(port, host) {
  const probe = createServer((socket) => socket.destroy());
  await once(probe.listen(port, host), 'listening');
  const taken = probe.address().port;
  await once(probe.close(), 'close');
  return taken;
}

export const freePort = () => tryPort(0, '127.0.0.1');

/** Whether something listens at `{ path }` or `{ host, port }`. */
export async function answers(address) {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
