import { startPostgres } from '../launcher/postgres.js';
import { startProduct } from '../simulation/product.js';
import { killAndAwaitRestart } from './faults.js';
import { throwawayFolder } from './folders.js';

/** Two server processes on one database and one data folder. */
export async function startTwoServers({ withVideo, onLine } = {}) {
  const postgres = await startPostgres(await throwawayFolder(), () => {});
  const env = {
    DATABASE_URL: postgres.url,
    DATA_DIR: await throwawayFolder(),
    ...(!withVideo && { JANUS_URLS: 'none' }),
  };
  const [east, west] = await Promise.all([1, 2].map(() => startProduct({ env, onLine })));
  return {
    east,
    west,
    /** Moves both clocks together, so that the servers race for whatever falls due. */
    advance: (ms) => Promise.all([east.advance(ms), west.advance(ms)]),
    restartDatabase: () => killAndAwaitRestart(postgres, 'SIGQUIT'),
    async stop() {
      await Promise.all([east.stop(), west.stop()]);
      await postgres.stop();
    },
  };
}
