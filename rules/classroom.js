import { aboutSession, id, paragraph } from './fields.js';
import { LIMITS } from './limits.js';
import { isStaff } from './permissions.js';

export const CLASS_EVENTS = {
  // Sent by the app, with a `sessionId`, and acknowledged.
  join: 'presence:join',
  leave: 'presence:leave',
  admit: 'lobby:admit',
  admitMembers: 'lobby:admit-members',
  deny: 'lobby:deny',
  autoAdmit: 'lobby:auto-admit',
  takePodium: 'podium:take',
  raiseHand: 'hand:raise',
  lowerHands: 'hand:lower',
  callOn: 'hand:call-on',
  setMedia: 'media:set',
  moderate: 'media:moderate',
  muteStudents: 'media:mute-students',
  lockMics: 'media:lock-mics',

  // Sent both ways.
  chat: 'chat:message',

  // Sent by the server.
  courseChanged: 'course:changed',
  sessionChanged: 'session:update',
  seatChanged: 'seat:update',
  presenceChanged: 'presence:update',
  lobbyChanged: 'lobby:waiting',
  roomEntered: 'room:enter',
  chatHistory: 'chat:history',
  switchedOff: 'media:switched-off',
};

/** `clientId` makes a retried message the same message. `roomId` is the room that it is meant for. */
export const chatSchema = aboutSession({
  clientId: id(),
  roomId: id().nullable().optional(),
  body: paragraph('A message', LIMITS.chatLength).required('Type a message.'),
});

export const isInClass = (session, seat) =>
  seat?.status === 'admitted' && session?.state === 'live';

/** A person's own lock, set or lifted by staff, wins over the class's. A turn to speak lifts both. */
export const isMicLocked = (session, person) =>
  !isStaff(person.role) && !person.calledOnAt && (person.micLock ?? session.micsLocked);

export const isCameraLocked = (person) => !isStaff(person.role) && Boolean(person.cameraLocked);

/** In the main room only the podium holder shares; in a breakout anyone whose camera is free. */
export const mayShareScreen = (session, person) =>
  person.roomId ? !isCameraLocked(person) : session.podiumUserId === person.userId;

/** The room whose video a person receives. Null is the main room. */
export const viewedRoomId = (person) =>
  (isStaff(person.role) ? person.lookingInRoomId : null) ?? person.roomId ?? null;

const earliestFirst = (field) => (a, b) =>
  new Date(a[field]) - new Date(b[field]) || a.userId.localeCompare(b.userId);

/** Raised hands in order, as `{ person, place }`. Each room counts its own places from 1. */
export function handsQueue(people) {
  const lengths = new Map();
  return people
    .filter((person) => person.handRaisedAt)
    .sort(earliestFirst('handRaisedAt'))
    .map((person) => {
      const place = (lengths.get(person.roomId) ?? 0) + 1;
      lengths.set(person.roomId, place);
      return { person, place };
    });
}

/** The lobby's entries that are waiting, or denied, in the order of their first knock. */
export const lobbyQueue = (entries, status) =>
  entries.filter((entry) => entry.status === status).sort(earliestFirst('knockedAt'));
