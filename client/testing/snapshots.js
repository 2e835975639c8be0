import { SESSIONS } from '@/config/endpoints/sessions';

export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const SESSION = {
  id: idOf(9000),
  courseId: idOf(9001),
  courseTitle: 'Biology 101',
  startsAt: '2027-01-06T09:00:00.000Z',
  wentLiveAt: '2027-01-06T09:00:00.000Z',
  durationMin: 60,
  state: 'live',
  meetingKind: 'managed',
  autoAdmit: false,
  micsLocked: false,
  podiumUserId: idOf(0),
};

export const SNAPSHOT_ROUTE = `GET ${SESSIONS.classroom(SESSION.id)}`;

export const personIn = (seatNumber, fields) => ({
  userId: idOf(seatNumber),
  seatNumber,
  name: `Student ${seatNumber}`,
  role: 'student',
  ...fields,
});

export const TEACHER = personIn(0, { name: 'Ines Okafor', role: 'instructor' });

export const messageFrom = ({ userId, name, role }, id, fields) => ({
  id,
  userId,
  name,
  role,
  roomId: null,
  clientId: idOf(id),
  body: `Message ${id}`,
  sentAt: SESSION.startsAt,
  ...fields,
});

/** What the server shows `me` of a live class that has the teacher and `others` in it. */
export const snapshotFor = (me, { others = [], session, ...parts } = {}) => ({
  session: { ...SESSION, ...session },
  me: { status: 'admitted', ...me },
  role: me.role ?? null,
  people: [...new Set([TEACHER, me, ...others])],
  chat: { roomId: null, messages: [], hasOlder: false },
  ...parts,
});
