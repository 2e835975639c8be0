import { SECOND } from '#rules/limits.js';
import { participationScore } from '#rules/participation.js';

const NOTHING = { talkMs: 0, chatCount: 0, handRaises: 0, responses: 0 };

/** For each session in order, a Map of what each person who came to it did, in any of its rooms. */
export async function countContributions(db, sessions, onlyUserId) {
  const rows = await db.rows(
    `select place, counts.* from unnest($1::uuid[]) with ordinality as chosen (id, place), lateral (
       select user_id, sum(talk_ms) as talk_ms, sum(chats) as chat_count,
         sum(hand_raises) as hand_raises, sum(responses) as responses
       from (select session_id, user_id, 0::bigint, 0, hand_raises, 0 from seats
             union all select session_id, user_id, talk_ms::bigint, 0, 0, 0 from talk_time
             union all select session_id, user_id, 0::bigint, 1, 0, 0 from chat_messages
             union all select session_id, user_id, 0::bigint, 0, 0, 1 from submissions
            ) as contributions (session_id, user_id, talk_ms, chats, hand_raises, responses)
       where session_id = chosen.id and ($2::uuid is null or user_id = $2)
       group by user_id) as counts`,
    [sessions.map((session) => session.id), onlyUserId],
  );
  const bySession = sessions.map(() => new Map());
  for (const row of rows) bySession[row.place - 1].set(row.userId, row);
  return bySession;
}

export function participationIn(session, { talkMs, chatCount, handRaises, responses } = NOTHING) {
  const talkSeconds = session.meetingLinks ? null : Math.round(talkMs / SECOND);
  const counts = { talkSeconds, chatCount, handRaises, responses };
  return { ...counts, score: participationScore(counts) };
}
