import assert from 'node:assert/strict';

import { eventually } from './waiting.js';

/** The round and rooms as this person's device would load them now. */
export const monitorOf = async (person) => (await person.snapshot()).breakouts;

export const roomIdOf = async (person) => (await person.snapshot()).me.roomId ?? null;

/** Drops a person's connection, and waits until staff can tell. */
export function untilOffline(staff, person) {
  person.drop();
  return eventually(async () => {
    const { people } = await staff.snapshot();
    assert.ok(people.every(({ userId }) => userId !== person.id));
  });
}
