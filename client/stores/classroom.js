import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { send } from '@/services/socket';
import { CLASS_EVENTS, isInClass, lobbyQueue } from '#rules/classroom.js';
import { can } from '#rules/permissions.js';

const EMPTY = {
  session: null,
  /** This person's own seat, with its `status`: waiting, admitted, denied or removed. */
  me: null,
  /** Their role in the course, which is known before they have a seat. */
  role: null,
  /** By user id: everyone present for staff, those in the same room for anyone else. */
  people: {},
  /** By user id, for staff: those waiting or denied. */
  lobby: {},
  /** Whether the class was last fetched before admission, and so without its people. */
  seenFromOutside: false,
  /** False from a drop until the class has been fetched again. */
  inSync: false,
  /** Why the last attempt to fetch the class failed. */
  failure: null,
  /** The open panel, as `{ key, params }`. */
  panel: null,
  /** Whether this person has joined, or has asked to from the device check. */
  pastDoor: false,
};

export const useClassroom = create(() => EMPTY);

function withChanges(byUserId, { people, gone = [] }) {
  const next = { ...byUserId };
  for (const userId of gone) delete next[userId];
  for (const person of people) next[person.userId] = person;
  return next;
}

const set = useClassroom.setState;

export const classroomSlice = {
  load: ({ session, me, role, people, lobby = [] }) =>
    set({
      session,
      me,
      role,
      seenFromOutside: !people,
      people: withChanges({}, { people: people ?? [] }),
      lobby: withChanges({}, { people: lobby }),
    }),
  events: {
    [CLASS_EVENTS.sessionChanged]: (session) => set({ session }),
    [CLASS_EVENTS.seatChanged]: (me) => set({ me }),
    [CLASS_EVENTS.roomEntered]: (room) => set({ people: withChanges({}, room) }),
    [CLASS_EVENTS.presenceChanged]: (changes) =>
      set(({ people }) => ({ people: withChanges(people, changes) })),
    [CLASS_EVENTS.lobbyChanged]: (changes) =>
      set(({ lobby }) => ({ lobby: withChanges(lobby, changes) })),
  },
  reset: () => set(EMPTY),
};

/** This person's standing in the class, for the permission table. */
export const standingIn = ({ session, me }) =>
  me && {
    verified: !me.guest,
    role: me.role,
    removed: me.status === 'removed',
    admitted: me.status === 'admitted',
    inClass: isInClass(session, me),
  };

export const useCanInClass = (capability) =>
  useClassroom((state) => can(capability, standingIn(state)));

/** Sends a socket event about the open class. */
export const sendToClass = (name, fields) =>
  send(name, { sessionId: useClassroom.getState().session?.id, ...fields });

export const DOORSTEP_PHASES = ['door', 'early', 'waiting', 'entering'];

/** Where a visit stands: loading, on the doorstep or inside, or else why it is over. */
export function phaseOf({ session, me, failure, seenFromOutside }) {
  if (me?.status === 'removed' || failure?.code === 'removed') return 'removed';
  if (session?.state === 'ended') return session.wentLiveAt ? 'ended' : 'cancelled';
  if (failure && !failure.transient) return 'missing';
  if (!session) return 'loading';
  if (!me) return 'door';
  if (me.status === 'denied') return 'denied';
  if (session.state === 'scheduled') return 'early';
  if (me.status === 'waiting') return 'waiting';
  return seenFromOutside ? 'entering' : 'inside';
}

export const useIsLinked = () => useClassroom((state) => state.session?.meetingKind === 'linked');

export const useLobbyQueue = (status) =>
  useClassroom(useShallow(({ lobby }) => lobbyQueue(Object.values(lobby), status)));

export const useWaitingCount = () =>
  useClassroom(
    ({ lobby }) => Object.values(lobby).filter(({ status }) => status === 'waiting').length,
  );

export const enterClass = () => set({ pastDoor: true });
export const openPanel = (key, params) => set({ panel: { key, params } });
export const closePanel = () => set({ panel: null });
