export const SESSION_SQL = `select sessions.*, courses.title as course_title,
    exists (select from seats where session_id = sessions.id and user_id = podium_user_id
            and room_id is not null) as podium_in_breakout
  from sessions join courses on courses.id = course_id`;

export const readSession = (db, sessionId) =>
  db.row(`${SESSION_SQL} where sessions.id = $1`, [sessionId]);

/** A session as anyone holding its class link may see it, so without its meeting links. */
export const sessionView = (session, { publicUrl }) => ({
  id: session.id,
  courseId: session.courseId,
  courseTitle: session.courseTitle,
  startsAt: session.startsAt,
  durationMin: session.durationMin,
  state: session.state,
  wentLiveAt: session.wentLiveAt,
  endedAt: session.endedAt,
  meetingKind: session.meetingLinks ? 'linked' : 'managed',
  autoAdmit: session.autoAdmit,
  micsLocked: session.micsLocked,
  podiumUserId: session.podiumUserId,
  podiumInBreakout: session.podiumInBreakout,
  classLink: `${publicUrl}/app/class/${session.id}`,
});

const describePerson = (seat) => ({
  userId: seat.userId,
  seatNumber: seat.seatNumber,
  name: seat.displayName,
  role: seat.role ?? undefined,
  guest: !seat.verified || undefined,
  roomId: seat.roomId ?? undefined,
  lookingInRoomId: seat.lookingInRoomId ?? undefined,
  handRaisedAt: seat.handRaisedAt ?? undefined,
  calledOnAt: seat.calledOnAt ?? undefined,
  micOn: seat.micOn || undefined,
  cameraOn: seat.cameraOn || undefined,
  screenOn: seat.screenOn || undefined,
  micLock: seat.micLock ?? undefined,
  cameraLocked: seat.cameraLocked || undefined,
});

const personViews = new WeakMap();

/**
 * A person as their room sees them. Everyone gets everyone's, so it is made once for each state of
 * a seat, and what is off or empty is left out.
 */
export function personView(seat) {
  if (!personViews.has(seat))
    personViews.set(seat, JSON.parse(JSON.stringify(describePerson(seat))));
  return personViews.get(seat);
}

export const ownView = (seat) => ({
  ...personView(seat),
  status: seat.removed ? 'removed' : seat.status,
});

/** A guest's address is only a claim, so staff are not shown it. */
export const lobbyView = (seat) => ({
  userId: seat.userId,
  name: seat.displayName,
  email: seat.verified ? seat.email : null,
  verified: seat.verified,
  member: seat.role !== null,
  status: seat.status,
  knockedAt: seat.knockedAt,
  connected: seat.connected,
});

export const isInLobby = (seat) => Boolean(seat) && seat.status !== 'admitted' && !seat.removed;
