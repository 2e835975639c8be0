import { isStaff } from '#rules/permissions.js';

import { userIdsOf } from '../classroom/seats.js';
import { announcePush } from './delivery.js';
import { announceReceipts } from './receiptFeed.js';
import { PUSHES_SQL } from './views.js';

const MEMBERS = `select user_id from memberships
  where course_id = (select course_id from sessions where id = $1)`;

// A push is for everyone in its rooms but staff; an activity, only for students and while it is open.
const ADDRESS = `insert into push_recipients (push_id, user_id, room_id)
  select pushes.id, user_id, room_id from pushes join seats using (session_id)
  where session_id = $1 and room_id = any(room_ids) and status = 'admitted'
    and case when activity_id is null then user_id not in (${MEMBERS} and role <> 'student')
      else user_id in (${MEMBERS} and role = 'student')
        and (select state from activities where id = activity_id) = 'launched' end`;

/** Makes recipients of those now in a new push's rooms, and returns their ids. */
export async function addressPush(tx, { sessionId, id }) {
  const { userIds } = await tx.row(
    `with addressed as (${ADDRESS} and pushes.id = $2 returning user_id)
     select coalesce(json_agg(user_id), '[]') as user_ids from addressed`,
    [sessionId, id],
  );
  return userIds;
}

/** Gives people what was sent to the room that they are now in, unless they already have it. */
async function catchUp(tx, services, sessionId, userIds) {
  const changed = await tx.rows(
    `with addressed as (
       ${ADDRESS} and user_id = any($2)
       on conflict (push_id, user_id) do update set room_id = excluded.room_id
       returning push_id, user_id, xmax = 0 as inserted)
     select push.*, newcomers from (${PUSHES_SQL}) as push
     join (select push_id, json_agg(user_id) filter (where inserted) as newcomers
           from addressed group by push_id) as arrivals on push_id = push.id
     order by push.id`,
    [sessionId, userIds],
  );
  for (const push of changed) announcePush(tx, services, push, push.newcomers ?? []);
}

/** Stops waiting for people who will never acknowledge: put out of the class, or made staff. */
async function stopWaitingFor(tx, services, sessionId, userIds) {
  const dropped = await tx.rows(
    `delete from push_recipients using pushes
     where pushes.id = push_id and session_id = $1 and user_id = any($2) and delivered_at is null
     returning push_id`,
    [sessionId, userIds],
  );
  announceReceipts(tx, services, sessionId, dropped);
}

async function passToAccount(tx, { sessionId, guestId, userId }, services) {
  const passed = await tx.rows(
    `with guest as (
       delete from push_recipients using pushes
       where pushes.id = push_id and session_id = $1 and user_id = $2
       returning push_id, room_id, delivered_at)
     insert into push_recipients (push_id, user_id, room_id, delivered_at)
     select push_id, $3, room_id, delivered_at from guest
     on conflict (push_id, user_id) do update
       set delivered_at = least(push_recipients.delivered_at, excluded.delivered_at)
     returning push_id`,
    [sessionId, guestId, userId],
  );
  announceReceipts(tx, services, sessionId, passed);
}

export const recipientHooks = {
  async 'seat:moved'(tx, { sessionId, moves }, services) {
    const intoRooms = moves.filter((move) => move.roomId);
    if (intoRooms.length > 0) await catchUp(tx, services, sessionId, userIdsOf(intoRooms));
  },
  'seat:denied': (tx, { sessionId, userIds }, services) =>
    stopWaitingFor(tx, services, sessionId, userIds),
  'seat:passed': passToAccount,
  'seat:role-changed': (tx, { sessionId, userId, role }, services) =>
    (isStaff(role) ? stopWaitingFor : catchUp)(tx, services, sessionId, [userId]),
};
