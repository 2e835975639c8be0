import { aboutSession, roomId } from '#rules/fields.js';
import { isStaff } from '#rules/permissions.js';
import { pushId } from '#rules/pushes.js';

import { route } from '../core/operations.js';
import { readReceived, readSent } from './views.js';

/** Staff read all that was sent, with receipts. Anyone else reads only what was sent to them. */
export const readPushes = (db, { sessionId, userId, role }, inRoomId) =>
  (isStaff(role) ? readSent : readReceived)(db, { sessionId, userId, roomId: inRoomId });

/** A pushed file opens for the course's staff, and for recipients who were not put out since. */
export const mayOpenFile = ({ uploadId, userId }, { db }) =>
  db.row(
    `select pushes.id from pushes join sessions on sessions.id = session_id
     left join memberships on memberships.course_id = sessions.course_id and user_id = $2
     where upload_id = $1 and removed_at is null and (role <> 'student' or exists (
       select from push_recipients join seats using (user_id)
       where push_id = pushes.id and user_id = $2
         and seats.session_id = sessions.id and status = 'admitted'))
     limit 1`,
    [uploadId, userId],
  );

export const historyRoutes = [
  route('GET /sessions/:sessionId/pushes', {
    capability: 'reviewClass',
    schema: aboutSession({ roomId: roomId() }),
    handler: ({ input, actor }, { db }) => readPushes(db, actor, input.roomId),
  }),

  route('GET /sessions/:sessionId/pushes/:pushId/receipts', {
    capability: 'runClass',
    schema: aboutSession({ pushId: pushId() }),
    handler: ({ input }, { db }) =>
      db.rows(
        `select user_id, display_name as name, room_id, delivered_at
         from push_recipients join users on users.id = user_id
         where push_id = (select id from pushes where id = $2 and session_id = $1)`,
        [input.sessionId, input.pushId],
      ),
  }),
];
