import { addMinutes } from 'date-fns';

import { HOUR } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';

import { setDeadline } from '../core/deadlines.js';
import { repeat } from '../core/repeat.js';
import { backupEvents } from './backup.js';
import { Hub } from './hub.js';
import { announceMeetings, apartIdsIn, meetingViewer, readRooms } from './meeting.js';
import { destroyRooms, roomName } from './rooms.js';
import { screenDeadlines } from './screens.js';
import { serveMeetingPages } from './signalling.js';
import { readTalk } from './talk.js';
import { forgetOldTickets, ticketEvent } from './tickets.js';

const FREE_ROOMS = 'video:free-rooms';

async function freeRooms(tx, { id: sessionId }, { media, log }) {
  const session = await tx.row('select room_name_key from sessions where id = $1', [sessionId]);
  const roomIds = [null, ...(await readRooms(tx, sessionId)).map((room) => room.id)];
  const names = roomIds.map((roomId) => roomName(session, roomId));
  for (const onBackup of [false, true]) {
    const line = media.janusFor(onBackup)?.line;
    // Not awaited: a slow Janus must not hold up other deadlines.
    if (line) destroyRooms(line, names).catch((error) => log.debug(error.message));
  }
}

export default {
  events: [ticketEvent, ...backupEvents],
  deadlines: { [FREE_ROOMS]: { fire: freeRooms }, ...screenDeadlines },
  hooks: {
    'class:ended': (tx, { sessionId }, { clock }) =>
      setDeadline(tx, FREE_ROOMS, sessionId, addMinutes(clock.now(), 1)),
  },

  snapshot: async ({ classroom, seat }, services) => ({
    meeting: (await meetingViewer(classroom, services))(seat),
    ...(isStaff(seat.role) && {
      apartIds: apartIdsIn(classroom),
      talk: await readTalk(services.db, classroom.id),
    }),
  }),

  async start(services) {
    services.media = new Hub(services);
    await services.media.connect();
    services.classrooms.onChange((update) => announceMeetings(update, services));
    serveMeetingPages(services);
    const stopForgetting = repeat(HOUR, services.log, () => forgetOldTickets(services));
    return () => Promise.all([stopForgetting(), services.media.stop()]);
  },
};
