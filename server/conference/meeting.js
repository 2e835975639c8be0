import { isInClass, viewedRoomId } from '#rules/classroom.js';
import { isOnBackup, MEETING_PAGE, VIDEO_EVENTS } from '#rules/media.js';
import { linkFor } from '#rules/meetingLinks.js';

import { channels } from '../core/channels.js';
import { hasBackup } from './backup.js';
import { roomName } from './rooms.js';

export const readRooms = (db, sessionId) =>
  db.rows('select id, position from breakout_rooms where session_id = $1', [sessionId]);

/** Gives `(seat) => meeting`: where that person meets now, and nothing of any other room. */
export async function meetingViewer(classroom, { db, settings }) {
  const links = classroom.session.meetingLinks;
  const rooms = links ? await readRooms(db, classroom.id) : [];

  return (seat) => {
    const { session } = classroom;
    const place = links
      ? linkFor(links, {
          verified: seat.verified,
          onBackup: isOnBackup(session, seat),
          room: rooms.find((room) => room.id === viewedRoomId(seat)),
          nameOf: (roomId) => roomName(session, roomId),
        })
      : { meetingRef: settings.publicUrl + MEETING_PAGE, sharedWithClass: false };
    return {
      ...place,
      hasBackup: hasBackup(session, settings) && (seat.verified || !links),
      classOnBackup: session.onBackup,
      apart: seat.apart,
    };
  };
}

export async function meetingRefOf({ sessionId, userId }, services) {
  const { classroom, release } = await services.classrooms.hold(sessionId);
  const meetingOf = await meetingViewer(classroom, services).finally(release);
  const seat = classroom.seats.get(userId);
  return isInClass(classroom.session, seat) ? meetingOf(seat).meetingRef : undefined;
}

export const apartIdsIn = (classroom) =>
  classroom.present().flatMap((seat) => (seat.apart ? [seat.userId] : []));

/** The mirror listener that tells people when they are to meet somewhere else. */
export async function announceMeetings({ classroom, sessionBefore, changes }, services) {
  const { id, session } = classroom;
  const { io } = services;
  if (changes.some(({ before, after }) => before?.apart || after?.apart)) {
    io.local.to(channels.staff(id)).emit(VIDEO_EVENTS.apartChanged, apartIdsIn(classroom));
  }

  const hasMoved = ({ before, after }) =>
    isInClass(session, before) &&
    isInClass(session, after) &&
    (before.apart !== after.apart ||
      (session.meetingLinks && viewedRoomId(before) !== viewedRoomId(after)));
  const classMoved = session.onBackup !== sessionBefore.onBackup;
  const movers = classMoved ? classroom.present() : changes.filter(hasMoved);
  if (movers.length === 0) return;

  const meetingOf = await meetingViewer(classroom, services);
  for (const { userId } of movers) {
    const seat = classroom.seats.get(userId);
    if (!isInClass(classroom.session, seat)) continue;
    io.local.to(channels.seat(id, userId)).emit(VIDEO_EVENTS.meetingChanged, meetingOf(seat));
  }
}
