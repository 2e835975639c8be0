import { AppState } from 'react-native';

import { SESSIONS } from '@/config/endpoints/sessions';
import { api } from '@/services/api';
import { listen, send, useConnection } from '@/services/socket';
import { useClassroom } from '@/stores/classroom';
import { CLASS_EVENTS, isInClass } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';

const LONG_ABSENCE_MS = 20 * SECOND;

const retryDelayMs = (failures) => Math.min(500 * 2 ** failures, 8000) * (0.5 + Math.random() / 2);

/** What decides how much of the class the server shows. A change calls for a new snapshot. */
const vantageOf = ({ session, me }) => `${isInClass(session, me)} ${me?.role}`;

/**
 * Joins a class and keeps `slices` in step with it until the returned function is called. A slice
 * is `{ load(snapshot), events: { name: handler }, reset() }`. Events that arrive while a snapshot
 * is on its way are applied again after it, so handlers must be safe to repeat.
 */
export function attendClass(sessionId, slices) {
  let attempt = null;
  let joined = false;
  let retry;
  let hiddenAt = Infinity;

  function abandonAttempt() {
    attempt = null;
    clearTimeout(retry);
  }

  /** Resolves to whether this socket is now in the class or its lobby. */
  async function join() {
    try {
      const pauseAtDoor = !useClassroom.getState().pastDoor;
      const { atDoor } = await send(CLASS_EVENTS.join, { sessionId, pauseAtDoor });
      return !atDoor;
    } catch (failure) {
      // The snapshot says that the class has ended.
      if (failure.code !== 'conflict') throw failure;
      return false;
    }
  }

  async function catchUp(failures = 0) {
    abandonAttempt();
    const mine = (attempt = { replays: [] });
    try {
      const seated = joined || (await join());
      if (attempt !== mine) return;
      joined = seated;
      const snapshot = await api.get(SESSIONS.classroom(sessionId));
      if (attempt !== mine) return;
      slices.forEach((slice) => slice.load(snapshot));
      mine.replays.forEach((replay) => replay());
      attempt = null;
      useClassroom.setState({ inSync: true, failure: null, pastDoor: joined });
      const enteredElsewhere = !joined && isInClass(snapshot.session, snapshot.me);
      if (enteredElsewhere || vantageOf(useClassroom.getState()) !== vantageOf(snapshot)) catchUp();
    } catch (failure) {
      if (!failure.code) throw failure;
      if (attempt !== mine) return;
      attempt = null;
      useClassroom.setState({ inSync: false, failure });
      if (failure.transient)
        retry = setTimeout(() => catchUp(failures + 1), retryDelayMs(failures));
    }
  }

  const follow = ([name, handler]) =>
    listen(name, (payload) => {
      attempt?.replays.push(() => handler(payload));
      handler(payload);
    });

  // A phone may have been frozen with its socket still looking open.
  function followApp(state) {
    if (state === 'background') hiddenAt = Date.now();
    if (state !== 'active') return;
    if (Date.now() - hiddenAt > LONG_ABSENCE_MS && useConnection.getState().connected) catchUp();
    hiddenAt = Infinity;
  }

  const appWatch = AppState.addEventListener('change', followApp);
  const stops = [
    () => appWatch.remove(),
    ...slices.flatMap((slice) => Object.entries(slice.events).map(follow)),
    useConnection.subscribe(({ connected }) => {
      joined = false;
      if (connected) return catchUp();
      abandonAttempt();
      return useClassroom.setState({ inSync: false });
    }),
    useClassroom.subscribe((state, before) => {
      const entering = state.pastDoor && !before.pastDoor && !joined;
      if (entering || (!attempt && vantageOf(state) !== vantageOf(before))) catchUp();
    }),
  ];
  if (useConnection.getState().connected) catchUp();

  return () => {
    abandonAttempt();
    stops.forEach((stop) => stop());
    // If this cannot be sent, the server has already seen the connection drop.
    send(CLASS_EVENTS.leave, { sessionId }).catch(() => {});
    slices.forEach((slice) => slice.reset());
  };
}
