import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A way to the server at `origin` that cuts any connection which sends more than `bytes`. */
export async function openFrayedLine(origin, bytes) {
  let limit = bytes;
  let cuts = 0;
  const proxy = createServer((near) => {
    const far = connect(new URL(origin).port, '127.0.0.1');
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    near.on('error', cut).pipe(far).on('error', cut).pipe(near);
    near.on('data', () => {
      if (near.bytesRead <= limit) return;
      cuts++;
      cut();
    });
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    origin: `http://localhost:${proxy.address().port}`,
    cuts: () => cuts,
    mend: () => void (limit = Infinity),
  };
}
