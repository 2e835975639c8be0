import assert from 'node:assert/strict';

import { roomName } from '../server/conference/rooms.js';
import { eventually } from './waiting.js';

export const untilJanusIsUp = ({ media }) =>
  eventually(() => assert.ok(media.janusFor(false).line && media.janusFor(true).line));

/** Asks Janus itself who sends in a class's main room or in `room`, as "userId:source". */
export async function sendersIn({ db, media }, session, { room, onBackup = false } = {}) {
  const key = await db.row('select room_name_key from sessions where id = $1', [session.id]);
  const handle = await media.janusFor(onBackup).line.attach();
  const { participants } = await handle
    .ask({ request: 'listparticipants', room: roomName(key, room?.id) })
    .finally(handle.detach);
  return participants.flatMap(({ id }) => id.match(/^.+:\w+(?=:)/) ?? []).sort();
}
