import { CLASS_EVENTS, isCameraLocked, isMicLocked, mayShareScreen } from '#rules/classroom.js';
import { aboutSession, flag, id } from '#rules/fields.js';

import { channels } from '../core/channels.js';
import { conflict, forbidden } from '../core/errors.js';
import { event } from '../core/operations.js';
import { refuseIfStaff, staffEvent } from './lobby.js';
import { announceSeats, lockLiveSession, lockSeat, userIdsOf } from './seats.js';

function refuseIfLocked(session, person, { micOn, cameraOn, screenOn }) {
  if (person.status !== 'admitted') throw forbidden('You are not in this class.');
  if (micOn && isMicLocked(session, person)) {
    throw forbidden('Staff have locked your microphone. Raise your hand to speak.');
  }
  if ((cameraOn || screenOn) && isCameraLocked(person)) {
    throw forbidden('Staff have stopped your video.');
  }
  if (screenOn && !mayShareScreen(session, person)) {
    throw forbidden('In the main room, only the instructor on the podium can share a screen.');
  }
}

/** Switches off what a person may no longer send, once locks have come to apply to them. */
export const applyLocks = (tx, session, person) =>
  tx.row(
    `update seats set mic_on = mic_on and not $3, camera_on = camera_on and not $4,
       screen_on = screen_on and not $4
     where session_id = $1 and user_id = $2`,
    [session.id, person.userId, isMicLocked(session, person), isCameraLocked(person)],
  );

async function setOwnMedia(tx, services, actor, wanted) {
  const { sessionId, userId, role } = actor;
  const session = await lockLiveSession(tx, sessionId, { shared: true });
  const seat = await lockSeat(tx, sessionId, userId);
  refuseIfLocked(session, { ...seat, role }, wanted);
  try {
    await tx.row(
      `update seats set mic_on = coalesce($3, mic_on), camera_on = coalesce($4, camera_on),
         screen_on = coalesce($5, screen_on)
       where session_id = $1 and user_id = $2`,
      [sessionId, userId, wanted.micOn, wanted.cameraOn, wanted.screenOn],
    );
  } catch (error) {
    if (error.constraint !== 'seats_one_screen_per_room') throw error;
    throw conflict('Someone else in this room is sharing their screen.');
  }
  announceSeats(tx, services, sessionId, [userId]);
}

/** A seat shows that something is off, but not that it was staff who switched it off. */
function tellSwitchedOff(tx, { io }, sessionId, userIds, source) {
  if (userIds.length === 0) return;
  const devices = userIds.map((userId) => channels.seat(sessionId, userId));
  tx.afterCommit(() => io.to(devices).emit(CLASS_EVENTS.switchedOff, { source }));
}

async function muteStudents(tx, services, session) {
  const hadTurn = await tx.rows(
    `update seats set called_on_at = null
     where session_id = $1 and called_on_at is not null returning user_id`,
    [session.id],
  );
  const muted = await tx.rows(
    `update seats set mic_on = false
     where session_id = $1 and mic_on and not exists (
       select from memberships
       where course_id = $2 and user_id = seats.user_id and role <> 'student')
     returning user_id`,
    [session.id, session.courseId],
  );
  announceSeats(tx, services, session.id, userIdsOf([...muted, ...hadTurn]));
  tellSwitchedOff(tx, services, session.id, userIdsOf(muted), 'mic');
}

/** Staff only ever switch things off, or lift a lock. */
async function moderate(tx, services, session, input) {
  const { userId, mute, stopCamera, stopScreen, micLocked, cameraLocked } = input;
  if (micLocked || cameraLocked) {
    await refuseIfStaff(tx, session.courseId, [userId], 'Staff can be muted, but not locked.');
  }
  const before = await lockSeat(tx, session.id, userId);
  if (!before) return;
  await tx.row(
    `update seats set mic_lock = coalesce($6, mic_lock), camera_locked = coalesce($7, camera_locked),
       mic_on = mic_on and not $3, camera_on = camera_on and not $4,
       screen_on = screen_on and not $5, called_on_at = case when not $3 then called_on_at end
     where session_id = $1 and user_id = $2`,
    [
      session.id,
      userId,
      Boolean(mute || micLocked),
      Boolean(stopCamera || cameraLocked),
      Boolean(stopScreen || cameraLocked),
      micLocked,
      cameraLocked,
    ],
  );
  announceSeats(tx, services, session.id, [userId]);
  const source =
    (mute && before.micOn && 'mic') ||
    (stopCamera && before.cameraOn && 'camera') ||
    (stopScreen && before.screenOn && 'screen');
  if (source) tellSwitchedOff(tx, services, session.id, [userId], source);
}

export const mediaStateEvents = [
  event(CLASS_EVENTS.setMedia, {
    capability: 'participate',
    schema: aboutSession({ micOn: flag(), cameraOn: flag(), screenOn: flag() }),
    handler: ({ input, actor }, services) =>
      services.db.transaction((tx) => setOwnMedia(tx, services, actor, input)),
  }),

  staffEvent(
    CLASS_EVENTS.moderate,
    {
      userId: id(),
      mute: flag(),
      stopCamera: flag(),
      stopScreen: flag(),
      micLocked: flag(),
      cameraLocked: flag(),
    },
    moderate,
  ),

  staffEvent(CLASS_EVENTS.muteStudents, {}, muteStudents),

  staffEvent(
    CLASS_EVENTS.lockMics,
    { locked: flag().required() },
    async (tx, services, session, { locked }) => {
      await tx.row('update sessions set mics_locked = $2 where id = $1', [session.id, locked]);
      // Leave to speak lapses; a lock on one person stays until it is lifted for them.
      await tx.row('update seats set mic_lock = null where session_id = $1 and not mic_lock', [
        session.id,
      ]);
      announceSeats(tx, services, session.id);
      if (locked) await muteStudents(tx, services, session);
    },
  ),
];
