import { roomCapacity } from '#rules/breakouts.js';
import { aboutSession } from '#rules/fields.js';
import { isStaff } from '#rules/permissions.js';

import { readSession, sessionView } from '../classroom/views.js';
import { route } from '../core/operations.js';

export const historyRoutes = [
  // Latest round first: every room for staff; for anyone else, those that they have been in.
  route('GET /sessions/:sessionId/breakouts', {
    capability: 'reviewClass',
    schema: aboutSession(),
    handler: async ({ actor }, { db, settings }) => ({
      session: sessionView(await readSession(db, actor.sessionId), settings),
      role: actor.role,
      rooms: await db.rows(
        `select room.id, room.session_id, round_id, opened_at, name, state,
           help_asked_at is not null as help_flag,
           case when state = 'closed'
             then array(select user_id from room_visits where room_id = room.id)
             else array(select user_id from seats where session_id = $1 and room_id = room.id)
           end as member_ids,
           array(select display_name from room_visits join users on users.id = user_id
                 where room_id = room.id order by display_name) as visitor_names
         from breakout_rooms room join breakout_rounds round on round.id = round_id
         where room.session_id = $1
           and ($3 or exists (select from room_visits where room_id = room.id and user_id = $2))
         order by opened_at desc, position`,
        [actor.sessionId, actor.userId, isStaff(actor.role)],
      ),
    }),
  }),

  // What the planner needs: how many rooms there can be, and the course's last groups.
  route('GET /sessions/:sessionId/breakouts/options', {
    capability: 'runClass',
    schema: aboutSession(),
    handler: async ({ actor }, { db }) => ({
      capacity: roomCapacity((await readSession(db, actor.sessionId)).meetingLinks),
      lastRound: await db.rows(
        `select name, array(
           select unnest(group_ids) except
           select user_id from memberships
           where course_id = $1 and (role <> 'student' or removed_at is not null)) as member_ids
         from breakout_rooms where round_id = (
           select round.id from breakout_rounds round join sessions on sessions.id = session_id
           where course_id = $1 and closed_at is not null order by closed_at desc limit 1)
         order by position`,
        [actor.courseId],
      ),
    }),
  }),
];
