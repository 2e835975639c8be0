import { countOf } from '@/utils/wording';
import { isCameraLocked, isMicLocked } from '#rules/classroom.js';
import { isStaff } from '#rules/permissions.js';

export const SWITCHED_OFF = {
  mic: { icon: 'mic-off', message: 'Staff muted your microphone' },
  camera: { icon: 'videocam-off', message: 'Staff stopped your camera' },
  screen: { icon: 'desktop', message: 'Staff stopped your screen share' },
};

const lockNudge = (device, locked) => ({
  icon: locked ? 'lock-closed' : 'lock-open',
  message: `Staff ${locked ? 'locked' : 'unlocked'} your ${device}`,
});

function aboutMe({ session, me, people }, before) {
  if (me.calledOnAt && me.calledOnAt !== before.me.calledOnAt) {
    return {
      icon: 'megaphone',
      message: `You are called on${me.micOn ? '' : '. Unmute to speak'}`,
    };
  }
  const micLocked = isMicLocked(session, me);
  if (micLocked !== isMicLocked(before.session, before.me))
    return lockNudge('microphone', micLocked);
  if (isCameraLocked(me) !== isCameraLocked(before.me))
    return lockNudge('camera', isCameraLocked(me));

  const [holderId, lastHolderId] = [session.podiumUserId, before.session.podiumUserId];
  if (holderId === lastHolderId) return null;
  if (holderId === me.userId) return { icon: 'easel', message: 'You are on the podium' };
  const successor = lastHolderId === me.userId && people[holderId];
  return successor ? { icon: 'easel', message: `${successor.name} took the podium` } : null;
}

/** Names those of whom `holds` has just become true, as "Ada" or "Ada and 2 others". */
function newcomers(byUserId, before, holds) {
  if (byUserId === before) return null;
  const [first, ...rest] = Object.values(byUserId).filter(
    (person) => holds(person) && !holds(before[person.userId] ?? {}),
  );
  return rest.length > 0 ? `${first.name} and ${countOf(rest.length, 'other')}` : first?.name;
}

const isWaiting = (entry) => entry.status === 'waiting';
const hasHandUp = (person) => person.handRaisedAt;

/** Whether a nudge's panel has nothing left to show, as when a colleague got there first. */
export const isDealtWith = ({ panel }, { lobby, people }) =>
  (panel === 'lobby' && !Object.values(lobby).some(isWaiting)) ||
  (panel === 'people' && !Object.values(people).some(hasHandUp));

function forStaff({ lobby, people, me }, before) {
  const knocked = newcomers(lobby, before.lobby, isWaiting);
  if (knocked) return { icon: 'enter', message: `${knocked} asked to join`, panel: 'lobby' };
  // The monitor counts the hands in other rooms.
  const isUpHere = (person) => hasHandUp(person) && person.roomId === me.roomId;
  const raised = newcomers(people, before.people, isUpHere);
  return raised
    ? { icon: 'hand-right', message: `${raised} raised a hand`, panel: 'people' }
    : null;
}

/** What a change to the classroom store should tell this person: `{ icon, message, panel }`. */
export function nudgeFor(state, before) {
  if (!state.me || state.me.userId !== before.me?.userId) return null;
  return aboutMe(state, before) ?? (isStaff(state.me.role) ? forStaff(state, before) : null);
}
