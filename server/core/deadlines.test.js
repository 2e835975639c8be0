import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';

import { classInRooms, roomIdOf } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { countBlocked, eventually } from '../../testing/waiting.js';
import { lockSession } from '../classroom/seats.js';

const { school, db, advance } = await serveForTests();

test('a deadline that is called off just as it falls due neither fires nor deadlocks', async () => {
  const { session, instructor, ada, rooms } = await classInRooms(school);
  await instructor.send(BREAKOUT_EVENTS.close);

  const racing = await db.transaction(async (tx) => {
    await lockSession(tx, session.id);
    const callingOff = instructor.send(BREAKOUT_EVENTS.keepOpen);
    await eventually(async () => assert.equal(await countBlocked(db), 1));
    const firing = advance(CLOSING_COUNTDOWN_MS);
    await eventually(async () => assert.equal(await countBlocked(db), 2));
    await assert.doesNotReject(db.rows('select from deadlines for update nowait'));
    return [callingOff, firing];
  });
  await Promise.all(racing);
  assert.equal(await roomIdOf(ada), rooms[0].id);
});
