import { showFailure, showToast } from '@/services/feedback';
import { DOORSTEP_PHASES, phaseOf, sendToClass, useClassroom } from '@/stores/classroom';
import { setEntry, useConference } from '@/stores/conference';
import { CLASS_EVENTS, isInClass } from '#rules/classroom.js';
import { DEVICE_SOURCES, SOURCE_FLAGS, SOURCES } from '#rules/media.js';
import { isStaff } from '#rules/permissions.js';

const PHASES_WITH_DEVICES = [...DOORSTEP_PHASES, 'inside'];

function switchSource(source, on) {
  if (on) setEntry('problems', source, undefined);
  setEntry('wanted', source, on);
}

/** The server would refuse a room's second screen too, but only once a window had been picked. */
export function toggleSource(source) {
  const { me, people } = useClassroom.getState();
  const on = !useConference.getState().wanted[source];
  const sharesHere = ({ userId, roomId, screenOn }) =>
    screenOn && roomId === me.roomId && userId !== me.userId;
  const sharer = on && source === 'screen' && Object.values(people).find(sharesHere);
  if (sharer)
    showFailure({ message: `${sharer.name} is sharing a screen. One person shares at a time.` });
  else switchSource(source, on);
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

  function followSeat({ me, inSync }, inClass, phase) {
    const isOver = (last.inClass && !inClass) || !PHASES_WITH_DEVICES.includes(phase);
    for (const source of SOURCES.filter((each) => useConference.getState().wanted[each])) {
      const flag = SOURCE_FLAGS[source];
      const ownDoing = requests[source]?.on === false;
      // A drop frees the room's one screen. Back in the same room, it is asked for again.
      const lapsed = source === 'screen' && !last.inSync && last.seat?.roomId === me?.roomId;
      const takenAway = inClass && last.seat?.[flag] && !me[flag] && !ownDoing && !lapsed;
      const entersMuted = source === 'mic' && inClass && !last.inClass && !isStaff(me.role);
      if (takenAway || entersMuted || isOver) switchSource(source, false);
      if (takenAway && source === 'screen') showToast('Your screen is no longer shared');
    }
    last = { seat: me, inClass, inSync };
  }

  function sync() {
    const classroom = useClassroom.getState();
    const { session, me, inSync } = classroom;
    const inClass = isInClass(session, me);
    followSeat(classroom, inClass, phaseOf(classroom));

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
