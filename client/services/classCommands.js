import { SESSIONS } from '@/config/endpoints/sessions';
import { api } from '@/services/api';
import { askToConfirm, showFailure, showToast } from '@/services/feedback';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { CLASS_EVENTS } from '#rules/classroom.js';

/** The server announces the change to everyone, so only a failure needs showing here. */
export const command = (name, fields) => sendToClass(name, fields).catch(showFailure);

export const setHand = (raised) => command(CLASS_EVENTS.raiseHand, { raised });
export const lowerHand = (userId) => command(CLASS_EVENTS.lowerHands, { userIds: [userId] });
export const lowerAllHands = () => command(CLASS_EVENTS.lowerHands);
export const callOn = (userId) => command(CLASS_EVENTS.callOn, { userId });
export const takePodium = () => command(CLASS_EVENTS.takePodium);

export const admit = (userId) => command(CLASS_EVENTS.admit, { userIds: [userId] });
export const deny = (...userIds) => command(CLASS_EVENTS.deny, { userIds });
export const admitMembers = () => command(CLASS_EVENTS.admitMembers);
export const setAutoAdmit = (on) => command(CLASS_EVENTS.autoAdmit, { on });

export const moderate = (userId, change) => command(CLASS_EVENTS.moderate, { userId, ...change });
export const endTurn = (userId) => moderate(userId, { mute: true });
export const lockMics = (locked) => command(CLASS_EVENTS.lockMics, { locked });
export const muteStudents = () =>
  sendToClass(CLASS_EVENTS.muteStudents).then(() => showToast('All students muted'), showFailure);

export async function putOut({ userId, name }) {
  const confirmed = await askToConfirm({
    title: `Put ${name} out?`,
    message: 'They leave at once, and can return only if staff let them in from the lobby.',
    confirmLabel: 'Put out',
    danger: true,
  });
  if (confirmed) await deny(userId);
}

export async function endClass() {
  const { session } = useClassroom.getState();
  const confirmed = await askToConfirm({
    title: 'End the class for everyone?',
    message: 'Everyone leaves and attendance is recorded. The class cannot be reopened.',
    confirmLabel: 'End class',
    danger: true,
  });
  if (confirmed) await api.post(SESSIONS.end(session.id), {}).catch(showFailure);
}
