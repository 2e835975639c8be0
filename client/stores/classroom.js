import { create } from 'zustand';

import { send } from '@/services/socket';
import { CLASS_EVENTS, isInClass } from '#rules/classroom.js';
import { can } from '#rules/permissions.js';

const EMPTY = {
  session: null,
  /** This person's own seat, with its `status`: waiting, admitted, denied or removed. */
  me: null,
  /** By user id: everyone present for staff, those in the same room for anyone else. */
  people: {},
  /** By user id, for staff: those waiting or denied. */
  lobby: {},
  /** False from a drop until the class has been fetched again. */
  inSync: false,
  /** Why the last attempt to fetch the class failed. */
  failure: null,
  /** The open panel, as `{ key, params }`. */
  panel: null,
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
  load: ({ session, me, people = [], lobby = [] }) =>
    set({
      session,
      me,
      people: withChanges({}, { people }),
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

export const openPanel = (key, params) => set({ panel: { key, params } });
export const closePanel = () => set({ panel: null });
