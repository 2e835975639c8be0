import { AppState } from 'react-native';

import { attendClass } from '@/services/classSync';
import { connectAs } from '@/services/socket';
import { chatSlice, useChat } from '@/stores/chat';
import { classroomSlice, enterClass, phaseOf, useClassroom } from '@/stores/classroom';
import {
  messageFrom,
  personIn,
  SESSION,
  SNAPSHOT_ROUTE,
  snapshotFor,
  TEACHER,
} from '@/testing/snapshots';
import { refusal, standInServer } from '@/testing/standInServer';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';

const [me, classmate] = [personIn(1), personIn(2)];
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const phase = () => phaseOf(useClassroom.getState());
const seatsShown = () =>
  Object.values(useClassroom.getState().people).map((each) => each.seatNumber);
const chatOf = (ids, hasOlder) => ({
  roomId: null,
  messages: ids.map((id) => messageFrom(TEACHER, id)),
  hasOlder,
});

let server;
let leave;
let disconnect;
/** The snapshot requests that have not been answered, oldest first. */
let pending;

async function answerWith(snapshot, request = pending.shift()) {
  request(snapshot);
  await pass();
}

async function attend(handlers) {
  pending = [];
  const held = () => new Promise((resolve) => pending.push(resolve));
  server = standInServer({ [SNAPSHOT_ROUTE]: held, ...handlers });
  leave = attendClass(SESSION.id, [classroomSlice, chatSlice]);
  disconnect = connectAs('token');
  await pass();
}

async function blip() {
  server.setConnected(false);
  expect(useClassroom.getState().inSync).toBe(false);
  server.setConnected(true);
  await pass();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  leave();
  disconnect();
});

test('an event that overtakes the snapshot is not undone by it', async () => {
  await attend();
  server.emit(CLASS_EVENTS.presenceChanged, { people: [personIn(3)], gone: [classmate.userId] });
  await answerWith(snapshotFor(me, { others: [classmate] }));
  expect(seatsShown()).toEqual([0, 1, 3]);
});

test('a snapshot from before a drop never replaces the one from after it', async () => {
  await attend();
  await blip();
  await answerWith(snapshotFor(me), pending.pop());
  await answerWith(snapshotFor(me, { others: [classmate] }));
  expect(seatsShown()).toEqual([0, 1]);
  expect(server.received(CLASS_EVENTS.join)).toHaveLength(2);
});

test("admission during the lobby's snapshot fetches the class's", async () => {
  await attend();
  server.emit(CLASS_EVENTS.seatChanged, { ...me, status: 'admitted' });
  await answerWith({ session: SESSION, me: { ...me, status: 'waiting' } });
  await answerWith(snapshotFor(me));
  expect([phase(), seatsShown(), pending]).toEqual(['inside', [0, 1], []]);
});

test('someone at the door takes no seat until they enter, whatever the network does', async () => {
  await attend({ [CLASS_EVENTS.join]: ({ pauseAtDoor }) => ({ atDoor: pauseAtDoor }) });
  await answerWith({ session: SESSION, me: null });
  await blip();
  expect(phase()).toBe('door');
  enterClass();
  await pass();
  await answerWith(snapshotFor(me), pending.pop());
  await answerWith({ session: SESSION, me: null });
  expect(phase()).toBe('inside');
  const pauses = server.received(CLASS_EVENTS.join).map((join) => join.pauseAtDoor);
  expect(pauses).toEqual([true, true, false]);
});

test('a failing server is asked again with backoff, and a refusal is final', async () => {
  await attend({ [SNAPSHOT_ROUTE]: () => refusal(503, 'unavailable', 'Not now.') });
  await pass(MINUTE);
  const tries = server.received(SNAPSHOT_ROUTE).length;
  expect(tries).toBeGreaterThan(8);
  expect(tries).toBeLessThan(21);

  server.handlers[SNAPSHOT_ROUTE] = () => refusal(403, 'removed', 'Removed.');
  await pass(MINUTE);
  expect([phase(), server.received(SNAPSHOT_ROUTE).length]).toEqual(['removed', tries + 1]);
});

test('chat joins up after a short drop, and leaves no hidden gap after a long one', async () => {
  const chat = () => {
    const { messages, hasOlder, readUpTo } = useChat.getState().rooms.main;
    return { ids: messages.map((message) => message.id), hasOlder, readUpTo };
  };
  await attend();
  await answerWith(snapshotFor(me, { chat: chatOf([1, 2], false) }));
  await blip();
  await answerWith(snapshotFor(me, { chat: chatOf([2, 3], true) }));
  expect(chat()).toEqual({ ids: [1, 2, 3], hasOlder: false, readUpTo: 2 });

  await blip();
  server.emit(CLASS_EVENTS.chat, messageFrom(TEACHER, 9));
  await answerWith(snapshotFor(me, { chat: chatOf([7, 8], true) }));
  expect(chat()).toEqual({ ids: [7, 8, 9], hasOlder: true, readUpTo: 2 });
});

test('the class is fetched again after a long time in the background', async () => {
  await attend();
  await answerWith(snapshotFor(me));
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  for (const awayMs of [1000, MINUTE]) {
    changeTo('background');
    await pass(awayMs);
    changeTo('active');
    await pass();
  }
  expect(pending).toHaveLength(1);
});

test('leaving tells the server, and nothing that arrives later is kept', async () => {
  await attend();
  leave();
  server.emit(CLASS_EVENTS.sessionChanged, SESSION);
  await answerWith(snapshotFor(me));
  expect(server.received(CLASS_EVENTS.leave)).toEqual([{ sessionId: SESSION.id }]);
  expect(useClassroom.getState().session).toBeNull();
});
