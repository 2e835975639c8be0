import { command } from '@/services/classCommands';
import { showFailure } from '@/services/feedback';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { FROM_PAGE, ON_DEVICE, setEntry, useConference } from '@/stores/conference';
import { SECOND } from '#rules/limits.js';
import { VIDEO_EVENTS } from '#rules/media.js';

// With the time that an attempt may take, the backup room opens within 15 s of the first failure.
const FIRST_RETRY_MS = 3 * SECOND;
const LATER_RETRY_MS = 10 * SECOND;

const { getState, setState } = useConference;
let retryTimer;

export function noteStatus(status) {
  clearTimeout(retryTimer);
  setState(status === 'live' ? { status, failures: 0 } : { status });
}

function reloadMeeting() {
  clearTimeout(retryTimer);
  // Only a tap can start sharing a screen again.
  setEntry('wanted', 'screen', false);
  setState(({ loads }) => ({ ...FROM_PAGE, loads: loads + 1 }));
}

/** A page that still answers only joins the call again, and so keeps its camera. */
export const retryVideo = () => (getState().pageReady ? noteStatus('idle') : reloadMeeting());

const fallBack = (apart) => sendToClass(VIDEO_EVENTS.fallBack, { apart });

export const openBackupRoom = () => fallBack(true).catch(showFailure);
export const returnToClass = () => fallBack(false).catch(showFailure);
export const moveClassToThem = () => command(VIDEO_EVENTS.moveClass);

/** Retries by itself. When a retry fails too, it opens the backup room if there is one. */
export function noteFailure() {
  const { status, meeting } = getState();
  if (status === 'failed') return;
  // While the whole server is out of reach, the backup room is no better.
  const failures = useClassroom.getState().inSync ? getState().failures + 1 : 1;
  noteStatus('failed');
  setState({ failures });
  retryTimer = setTimeout(retryVideo, failures === 1 ? FIRST_RETRY_MS : LATER_RETRY_MS);
  // If it cannot be opened, Retry stays.
  if (failures > 1 && meeting?.hasBackup && !meeting.apart) fallBack(true).catch(() => {});
}

/** The page did not load, or has crashed. */
export function notePageLost() {
  setState(({ status }) => ({ ...FROM_PAGE, status }));
  noteFailure();
}

const placeOf = ({ meeting }) => meeting && `${meeting.apart} ${meeting.classOnBackup}`;

/** Lasts for one visit to a class. Returns the function that ends it. */
export function beginVisit() {
  const unsubscribe = useConference.subscribe((state, before) => {
    if (placeOf(state) === placeOf(before)) return;
    // Another room gets a try at once. A working meeting page makes it by itself.
    if (state.status === 'failed' && !state.pageReady) reloadMeeting();
  });
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    setState(ON_DEVICE);
  };
}
