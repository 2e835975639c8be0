import { randomUUID } from 'expo-crypto';

import { RADIUS } from '@/constants/theme';
import { createSeatSync, noteCapture } from '@/services/ownMedia';
import { noteFailure, notePageLost, noteStatus } from '@/services/videoRecovery';
import { useAccount } from '@/stores/account';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { FROM_PAGE, useConference } from '@/stores/conference';
import { pluggedIn, useDeviceChoice } from '@/stores/deviceChoice';
import { toApp, toPage } from '#rules/bridge.js';
import { isInClass } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';
import { MEDIA_LIMITS, VIDEO_EVENTS } from '#rules/media.js';

const REJOIN_MS = SECOND;

const { getState, setState } = useConference;

export const takeMediaBack = () => setState({ elsewhere: false, carrierFor: null });

/** Has the page start whatever the browser or the phone has paused. */
export const resumePlayback = () => setState(({ resumes }) => ({ resumes: resumes + 1 }));

function giveMediaUp() {
  noteStatus('idle');
  setState({ elsewhere: true, wanted: {}, failures: 0 });
}

/**
 * Keeps the meeting page in step with the app, across its reloads, until `stop()`. `post(text)`
 * sends it a message, and `receive(text)` takes one from it.
 */
export function openBridge(post) {
  const deviceId = randomUUID();
  const syncSeat = createSeatSync();
  let tiles = [];
  let sent = {};
  /** `{ userId }` for as long as one ticket is being fetched or used. */
  let call = null;
  let awaitedLoad = null;
  let handshakeTimer;
  let rejoinTimer;
  let due = false;
  let stopped = false;

  const tell = (type, fields) => post(toPage.write(type, fields));

  function tellIfChanged(type, fields) {
    const message = toPage.write(type, fields);
    if (sent[type] !== message) post((sent[type] = message));
  }

  function rejoinSoon() {
    clearTimeout(rejoinTimer);
    rejoinTimer = setTimeout(() => noteStatus('idle'), REJOIN_MS);
  }

  async function join(sessionId, userId) {
    const mine = (call = { userId });
    clearTimeout(rejoinTimer);
    noteStatus('connecting');
    try {
      const takeOver = getState().carrierFor !== userId;
      const { ticket } = await sendToClass(VIDEO_EVENTS.ticket, { deviceId, takeOver });
      if (call !== mine) return;
      if (ticket === null) giveMediaUp();
      else tell('connect', { sessionId, ticket });
    } catch {
      if (call === mine) rejoinSoon();
    }
  }

  function awaitHandshake(load) {
    awaitedLoad = load;
    clearTimeout(handshakeTimer);
    handshakeTimer = setTimeout(notePageLost, MEDIA_LIMITS.connectMs);
  }

  function reconcile() {
    due = false;
    if (stopped) return;
    syncSeat();
    const { session, me, inSync } = useClassroom.getState();
    const { pageReady, loads, status, elsewhere, wanted, devices, metering, resumes } = getState();
    const selfId = useAccount.getState().user?.id;
    if (!pageReady) {
      call = null;
      clearTimeout(rejoinTimer);
      if (awaitedLoad !== loads) awaitHandshake(loads);
      return;
    }

    const sources = Object.keys(wanted).filter((source) => wanted[source]);
    const chosen = pluggedIn(useDeviceChoice.getState(), devices);
    tellIfChanged('capture', { sources, chosen, metering });
    tellIfChanged('layout', { selfId, tiles, radius: RADIUS.card });
    tellIfChanged('resume', { count: resumes });

    const belongs = isInClass(session, me) && me.userId === selfId;
    if (call && !(belongs && call.userId === selfId)) {
      call = null;
      tell('disconnect');
      noteStatus('idle');
    } else if (belongs && inSync && status === 'idle' && !elsewhere) {
      join(session.id, selfId);
    }
  }

  // A snapshot and the events replayed over it must be seen as one change.
  function reconcileSoon() {
    if (!due) Promise.resolve().then(reconcile);
    due = true;
  }

  const callStates = {
    joined: () => setState({ carrierFor: call.userId }),
    connecting: () => noteStatus('connecting'),
    live: () => noteStatus('live'),
    failed: noteFailure,
    dropped: rejoinSoon,
    replaced: giveMediaUp,
  };

  const handlers = {
    ready() {
      clearTimeout(handshakeTimer);
      sent = {};
      noteStatus('idle');
      // Before admission, loading is all that the page has to do.
      setState({ ...FROM_PAGE, pageReady: true, ...(!getState().meeting && { failures: 0 }) });
    },
    call: ({ state }) => call && callStates[state](),
    capture: noteCapture,
    devices: ({ devices }) => setState({ devices }),
    level: ({ level }) => setState({ micLevel: level }),
    painting: ({ keys }) => setState({ painting: keys }),
    sound: ({ blocked }) => setState({ soundBlocked: blocked }),
  };

  const stops = [useConference, useClassroom, useAccount, useDeviceChoice].map((store) =>
    store.subscribe(reconcileSoon),
  );
  reconcileSoon();

  return {
    receive(text) {
      const message = toApp.read(text);
      if (message) handlers[message.type](message);
    },
    arrange(next) {
      tiles = next.map(({ userId, source, x, y, width, height }) => ({
        userId,
        source,
        x,
        y,
        width,
        height,
      }));
      reconcileSoon();
    },
    stop() {
      stopped = true;
      call = null;
      stops.forEach((stop) => stop());
      [handshakeTimer, rejoinTimer].forEach((timer) => clearTimeout(timer));
      setState({ ...FROM_PAGE, wanted: {}, problems: {} });
    },
  };
}
