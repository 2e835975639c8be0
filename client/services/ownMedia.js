import { showFailure, showToast } from '@/services/feedback';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { setEntry, useConference } from '@/stores/conference';
import { CLASS_EVENTS, isInClass } from '#rules/classroom.js';
import { DEVICE_SOURCES, SOURCE_FLAGS, SOURCES } from '#rules/media.js';
import { isStaff } from '#rules/permissions.js';

const SWITCHED_OFF = {
  mic: 'Staff muted your microphone',
  camera: 'Staff stopped your camera',
  screen: 'Your screen is no longer shared',
};

export function switchSource(source, on) {
  if (on) setEntry('problems', source, undefined);
  setEntry('wanted', source, on);
}

/** Forgets these devices' problems, and switches on those that the person had asked for. */
export function retryDevices(sources = DEVICE_SOURCES) {
  for (const source of sources) {
    if (useConference.getState().problems[source]?.asked) switchSource(source, true);
    else setEntry('problems', source, undefined);
  }
}

/** Takes in the page's report that a source is on, is off, or could not be had. */
export function noteCapture({ source, state }) {
  const { wanted, problems } = useConference.getState();
  if (state === 'allowed') {
    if (problems[source]?.reason === 'denied') retryDevices([source]);
    return;
  }
  setEntry('captured', source, state === 'on');
  if (state === 'on' || state === 'off') return;
  switchSource(source, false);
  // Closing the picker, or the browser's own "Stop sharing", is no problem.
  if (source === 'screen') return;
  setEntry('problems', source, { reason: state, asked: wanted[source] || problems[source]?.asked });
  if (state === 'absent') setEntry('chosen', source, undefined);
}

/**
 * Returns a function that brings this person's seat and this device in line. The seat can switch
 * a source off here, and never on.
 */
export function createSeatSync() {
  const requests = {};
  let last = { seat: null, inClass: false };

  async function request(source, on) {
    const mine = (requests[source] = { on, pending: true });
    try {
      await sendToClass(CLASS_EVENTS.setMedia, { [SOURCE_FLAGS[source]]: on });
    } catch (failure) {
      if (on && failure.code !== 'unreachable') {
        switchSource(source, false);
        showFailure(failure);
      }
    }
    mine.pending = false;
    sync();
  }

  function followSeat(me, inClass) {
    for (const source of SOURCES.filter((each) => useConference.getState().wanted[each])) {
      const flag = SOURCE_FLAGS[source];
      const ownDoing = requests[source]?.on === false;
      const takenAway = inClass && last.seat?.[flag] && !me[flag] && !ownDoing;
      const entersMuted = source === 'mic' && inClass && !last.inClass && !isStaff(me.role);
      if (takenAway || entersMuted || (last.inClass && !inClass)) switchSource(source, false);
      if (takenAway) showToast(SWITCHED_OFF[source]);
    }
    last = { seat: me, inClass };
  }

  function sync() {
    const { session, me, inSync } = useClassroom.getState();
    const inClass = isInClass(session, me);
    followSeat(me, inClass);

    const { wanted, captured, carrierFor, elsewhere } = useConference.getState();
    const carrying = inClass && inSync && !me.guest && carrierFor === me.userId && !elsewhere;
    for (const source of SOURCES.filter((each) => !requests[each]?.pending)) {
      const isOn = Boolean(me?.[SOURCE_FLAGS[source]]);
      // A source stays on while it is captured anew, as after a change of device.
      const on = Boolean(wanted[source] && (captured[source] || isOn));
      if (!carrying || on === isOn) delete requests[source];
      else if (requests[source]?.on !== on) request(source, on);
    }
  }

  return sync;
}
