import { SECOND } from '#rules/limits.js';
import { VIDEO_EVENTS } from '#rules/media.js';

import { channels } from '../core/channels.js';
import { repeat } from '../core/repeat.js';

const BATCH_MS = 250;
// A server that is killed loses at most this much of each speech under way.
const SAVE_EVERY_MS = 2 * SECOND;

const placeOf = ({ sessionId, userId, roomId }) => `${sessionId} ${userId} ${roomId}`;

function addTalk(db, speeches, now) {
  const column = (field) => speeches.map((speech) => speech[field]);
  return db.rows(
    `insert into talk_time (session_id, user_id, room_id, talk_ms, last_spoke_at)
     select *, $5 from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::int[])
     on conflict (session_id, user_id, coalesce(room_id, session_id)) do update
       set talk_ms = talk_time.talk_ms + excluded.talk_ms, last_spoke_at = excluded.last_spoke_at
     returning *`,
    [column('sessionId'), column('userId'), column('roomId'), column('ms'), now],
  );
}

export async function readTalk(db, sessionId) {
  return db.rows(
    `select user_id, room_id, talk_ms, last_spoke_at, false as speaking
     from talk_time where session_id = $1`,
    [sessionId],
  );
}

/** Staff get every room's totals. A room is told only who in it is speaking. */
function relayTalk(io, totals) {
  const batches = new Map();
  function add(channel, except, entry) {
    if (!batches.has(channel)) batches.set(channel, { except, entries: [] });
    batches.get(channel).entries.push(entry);
  }
  for (const { sessionId, ...total } of totals) {
    const { userId, roomId, speaking } = total;
    add(channels.staff(sessionId), [], total);
    add(channels.room(sessionId, roomId), channels.staff(sessionId), { userId, speaking });
  }
  for (const [channel, { except, entries }] of batches) {
    io.local.to(channel).except(except).emit(VIDEO_EVENTS.talk, entries);
  }
}

/** Times the speech of this process's microphones, and stores and announces it in batches. */
export function createTalkMeter({ db, bus, io, clock, log }) {
  /** By place: `{ sessionId, userId, roomId, speaking, since, ms, changed }`. */
  const speeches = new Map();

  function accrue(speech) {
    const now = Math.round(performance.now());
    if (speech.speaking) speech.ms += now - speech.since;
    speech.since = now;
  }

  async function save() {
    speeches.forEach(accrue);
    const due = [...speeches.values()].filter(({ changed, ms }) => changed || ms >= SAVE_EVERY_MS);
    if (due.length === 0) return;
    const saved = new Map(due.map((speech) => [placeOf(speech), { ...speech }]));
    const totals = await addTalk(db, [...saved.values()], clock.now());

    for (const [place, { ms, speaking }] of saved) {
      const speech = speeches.get(place);
      speech.ms -= ms;
      speech.changed = speech.speaking !== speaking || (!speaking && speech.ms > 0);
      if (!speech.speaking && !speech.changed) speeches.delete(place);
    }
    for (const total of totals) total.speaking = saved.get(placeOf(total)).speaking;
    // Someone who moves in mid-sentence stops in one room before starting in the next.
    totals.sort((a, b) => a.speaking - b.speaking);
    await bus.publish('talk:saved', totals);
  }

  bus.subscribe('talk:saved', (totals) => relayTalk(io, totals));
  const stopSaving = repeat(BATCH_MS, log, save);

  return {
    /** Returns `(speaking) => void` for the person in this seat, in the room where they now are. */
    voiceOf({ sessionId, userId, roomId }) {
      const who = { sessionId, userId, roomId };
      return (speaking) => {
        const speech = speeches.get(placeOf(who)) ?? { ...who, speaking: false, ms: 0 };
        if (speech.speaking === speaking) return;
        accrue(speech);
        speeches.set(placeOf(who), Object.assign(speech, { speaking, changed: true }));
      };
    },
    async stop() {
      await stopSaving();
      await save().catch((error) => log.warn(`The last talk time was lost: ${error.message}`));
    },
  };
}
