import { buildWhatIsStale } from './build.js';
import { checkPort, reserveData } from './reserve.js';
import { readSettings } from './settings.js';
import { isCheckout, setUp } from './setUp.js';
import { stopWithNpm, untilStopSignal } from './signals.js';
import { COMPILER, JANUS, POSTGRES } from './systemPackages.js';

const STOP_LIMIT_MS = 20_000;
const SECURE_ORIGIN = /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

function needsOf({ sharedDatabase, janus }) {
  const required = sharedDatabase ? [] : [POSTGRES];
  if (!janus) return { required, forVideo: [JANUS, COMPILER] };
  return { required, forVideo: janus.length > 0 ? [COMPILER] : [] };
}

/** Installs and builds what is missing, then serves until a stop signal. */
export async function serve(env) {
  const settings = readSettings(env);
  if (env.npm_lifecycle_event === 'start') stopWithNpm();

  // A start that will be refused must not first replace the files of a running one.
  const release = await reserveData(settings);
  try {
    await checkPort(settings);
    await setUp(needsOf(settings));
    if (isCheckout()) await buildWhatIsStale();
  } finally {
    await release();
  }

  const { launch } = await import('./launch.js');
  const { stop } = await launch({ env });
  const stopSignal = untilStopSignal();

  console.log(`\nVirtual Classroom is ready at ${settings.publicUrl}`);
  if (env.PUBLIC_URL) console.log(`It listens on ${settings.host}, port ${settings.port}.`);
  if (!SECURE_ORIGIN.test(settings.publicUrl)) {
    console.log('Browsers will refuse cameras, microphones and passkeys until that is https.');
  }
  if (!settings.smtpUrl) console.log('No mail is sent: sign-in codes appear here.');
  console.log(`Its data is in ${settings.dataDir}. Press Ctrl-C to stop.`);

  await stopSignal;
  console.log('\nStopping…');
  setTimeout(() => process.exit(1), STOP_LIMIT_MS);
  await stop();
  process.exit();
}
