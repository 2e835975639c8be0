import { CLASS_EVENTS } from '#rules/classroom.js';
import { aboutSession, flag, id, idList } from '#rules/fields.js';
import { RATES } from '#rules/limits.js';

import { event } from '../core/operations.js';
import { staffEvent } from './lobby.js';
import { announceSeats, END_TURN, userIdsOf } from './seats.js';

export const handEvents = [
  event(CLASS_EVENTS.raiseHand, {
    capability: 'participate',
    schema: aboutSession({ raised: flag().default(true) }),
    rate: RATES.hand,
    async handler({ input, actor }, { db, bus, clock }) {
      const { sessionId, userId } = actor;
      await db.row(
        `update seats set hand_raised_at = $3, hand_raises = hand_raises + $4::boolean::int
         where session_id = $1 and user_id = $2 and status = 'admitted'
           and (hand_raised_at is not null) <> $4`,
        [sessionId, userId, input.raised ? clock.now() : null, input.raised],
      );
      await bus.publish('seats:changed', { sessionId, userIds: [userId] });
    },
  }),

  // Without `userIds`, every hand in the class goes down.
  staffEvent(
    CLASS_EVENTS.lowerHands,
    { userIds: idList().optional() },
    async (tx, services, session, { userIds }) => {
      const lowered = await tx.rows(
        `update seats set hand_raised_at = null
         where session_id = $1 and hand_raised_at is not null
           and ($2::uuid[] is null or user_id = any($2))
         returning user_id`,
        [session.id, userIds],
      );
      announceSeats(tx, services, session.id, userIdsOf(lowered));
    },
  ),

  // Gives the student their room's turn to speak. Their own lock goes for good, and the class's for
  // as long as the turn lasts. Unmuting stays their own choice.
  staffEvent(CLASS_EVENTS.callOn, { userId: id() }, async (tx, services, session, { userId }) => {
    const replaced = await tx.rows(
      `with called as (
         update seats set hand_raised_at = null, called_on_at = $3, mic_lock = nullif(mic_lock, true)
         where session_id = $1 and user_id = $2 and status = 'admitted' returning room_id)
       update seats set ${END_TURN} from called
       where session_id = $1 and user_id <> $2 and called_on_at is not null
         and seats.room_id is not distinct from called.room_id
       returning user_id`,
      [session.id, userId, services.clock.now()],
    );
    announceSeats(tx, services, session.id, [userId, ...userIdsOf(replaced)]);
  }),
];
