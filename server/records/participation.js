import { SECOND } from '#rules/limits.js';
import { participationScore } from '#rules/participation.js';

import { JOIN_STUDENTS } from './students.js';

const NOTHING = { talkMs: 0, chatCount: 0, handRaises: 0, responses: 0 };

/** For each session in order, what each student who came to it did in any of its rooms, by place. */
export async function countContributions(db, sessions, studentIds) {
  const lists = await db.rows(
    `select (
       select json_agg(counts) from (
         select array[place, sum(talk_ms), sum(chats), sum(hand_raises), sum(responses)] as counts
         from (select session_id, user_id, talk_ms, 0, 0, 0 from talk_time
               union all select session_id, user_id, 0, 1, 0, 0 from chat_messages
               union all select session_id, user_id, 0, 0, hand_raises, 0 from seats
               union all select session_id, user_id, 0, 0, 0, 1 from submissions
              ) as contributions (session_id, user_id, talk_ms, chats, hand_raises, responses)
         ${JOIN_STUDENTS} where session_id = chosen.id group by place) as per_student) as counts
     from unnest($1::uuid[]) with ordinality as chosen (id, position) order by position`,
    [sessions.map((session) => session.id), studentIds],
  );
  return lists.map(({ counts }) => {
    const byPlace = new Array(studentIds.length);
    for (const [place, talkMs, chatCount, handRaises, responses] of counts ?? []) {
      byPlace[place] = { talkMs, chatCount, handRaises, responses };
    }
    return byPlace;
  });
}

export function participationIn(session, { talkMs, chatCount, handRaises, responses } = NOTHING) {
  const talkSeconds = session.meetingLinks ? null : Math.round(talkMs / SECOND);
  const counts = { talkSeconds, chatCount, handRaises, responses };
  return Object.assign(counts, { score: participationScore(counts) });
}
