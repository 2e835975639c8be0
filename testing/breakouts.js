import assert from 'node:assert/strict';

import { openRooms } from '../simulation/breakouts.js';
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

/** A live class with a TA in the main room, Ada in Room 1 and Ben in Room 2. */
export async function classInRooms(school, plan) {
  const live = await school.openClass({ students: ['Ada', 'Ben'] });
  const [ada, ben] = live.students;
  const assistant = await school.appoint(live, 'Tariq', 'ta');
  await assistant.enter(live.session.id);
  const rooms = await openRooms(live.instructor, [[ada], [ben]], plan);
  return { ...live, assistant, ada, ben, rooms };
}
