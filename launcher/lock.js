import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink, unlink } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';

import { answers } from './ports.js';

const CLAIM_NAME = /^[\da-f]{16}\.sock$/;

/**
 * Claims a data folder. Gives a function that releases it, or null if it is in use. A claim is a
 * listening unix socket, so it ends with its process however that ends.
 */
export async function claimDataDir(dataDir) {
  const claims = path.join(dataDir, 'claims');
  await mkdir(claims, { recursive: true, mode: 0o700 });

  // A socket's path must be short, so the folder is reached through a link.
  const scratch = await mkdtemp('/tmp/classroom-');
  const shortcut = path.join(scratch, 'claims');
  const mine = `${randomBytes(8).toString('hex')}.sock`;
  const holder = createServer((socket) => socket.destroy()).unref();
  // Not rm(): after its stat of a socket, Node 20's next import stops following symbolic links.
  const remove = (name) => unlink(path.join(claims, name)).catch(() => {});
  async function release() {
    holder.close();
    await remove(mine);
  }

  try {
    await symlink(claims, shortcut);
    // Claiming before looking means that two starts cannot both miss each other.
    await once(holder.listen(path.join(shortcut, mine)), 'listening');
    const others = (await readdir(claims)).filter((name) => name !== mine && CLAIM_NAME.test(name));
    for (const other of others) {
      if (await answers({ path: path.join(shortcut, other) })) {
        await release();
        return null;
      }
      await remove(other);
    }
    return release;
  } finally {
    await rm(scratch, { recursive: true });
  }
}
