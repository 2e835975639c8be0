import { fileUrlOf } from '#rules/files.js';
import { PUSH_LIMITS } from '#rules/pushes.js';

const COLUMNS = `pushes.*, display_name as sender_name, uploads.name as file_name,
  uploads.size as file_size`;
const TABLES = `pushes join users on users.id = sender_id
  left join uploads on uploads.id = upload_id`;

export const PUSHES_SQL = `select ${COLUMNS} from ${TABLES}`;

/** A push as its recipients see it, so without the other rooms that it went to. */
export const pushView = (push) => ({
  id: push.id,
  sessionId: push.sessionId,
  kind: push.kind,
  body: push.body,
  senderName: push.senderName,
  sentAt: push.sentAt,
  ...(push.uploadId && {
    fileUrl: fileUrlOf(push.uploadId),
    fileName: push.fileName,
    fileSize: push.fileSize,
  }),
  ...(push.activityId && { activityId: push.activityId }),
});

export const staffView = (push) => ({
  ...pushView(push),
  senderId: push.senderId,
  roomIds: push.roomIds,
});

/** What was sent to one person in a session, or in one of its rooms, oldest first. */
export async function readReceived(db, { sessionId, userId, roomId = null }) {
  const pushes = await db.rows(
    `select ${COLUMNS}, delivered_at is not null as delivered from ${TABLES}
     join lateral (select delivered_at from push_recipients
                   where push_id = pushes.id and user_id = $2 limit 1) as mine on true
     where session_id = $1 and ($3::uuid is null or $3 = any(room_ids)) order by pushes.id`,
    [sessionId, userId, roomId],
  );
  return pushes.map((push) => ({ ...pushView(push), delivered: push.delivered }));
}

const ROOM_RECEIPTS = `select json_agg(json_build_object(
    'id', rooms.id, 'name', rooms.name, 'total', coalesce(total, 0),
    'delivered', coalesce(delivered, 0),
    'missing', array(select (select display_name from users where id = missing_id)
                     from unnest(missing) as missing_id order by 1)
  ) order by position)
  from breakout_rooms as rooms
  left join (
    select room_id, count(*) as total, count(delivered_at) as delivered,
      (array_agg(user_id order by user_id) filter (where delivered_at is null))
        [:${PUSH_LIMITS.namedMissing}] as missing
    from push_recipients where push_id = pushes.id group by room_id
  ) as counts on room_id = rooms.id
  where rooms.id = any(room_ids) and ($3::uuid is null or rooms.id = $3)`;

/** A session's pushes for staff, oldest first, each with a receipt for each of its `rooms`. */
export async function readSent(db, { sessionId, pushIds = null, exceptIds = [], roomId = null }) {
  const pushes = await db.rows(
    `select ${COLUMNS}, (${ROOM_RECEIPTS}) as rooms from ${TABLES}
     where session_id = $1 and ($2::bigint[] is null or pushes.id = any($2))
       and ($3 is null or $3 = any(room_ids)) and pushes.id <> all($4)
     order by pushes.id`,
    [sessionId, pushIds, roomId, exceptIds],
  );
  return pushes.map((push) => ({ ...staffView(push), rooms: push.rooms }));
}
