import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';
import { PUSH_EVENTS } from '#rules/pushes.js';

import { answersTo, launchQuiz, saveAnswers, submissionOf } from '../simulation/activities.js';
import { openRooms } from '../simulation/breakouts.js';
import { isErrorLine } from '../simulation/product.js';
import { acknowledge, sendPush, watchReceipts } from '../simulation/pushes.js';
import { upload } from '../simulation/uploads.js';
import { startTwoServers } from '../testing/twoServers.js';
import { eventually, heardBy } from '../testing/waiting.js';

const { east, west, advance, restartDatabase, stop } = await startTwoServers();
after(stop);

const expectLast = (heard, fields) =>
  eventually(() => assert.deepEqual(heard.at(-1), { ...heard.at(-1), ...fields }));

test('two server processes run one class', async (t) => {
  const live = await east.school.openClass({ students: ['Ada', 'Ben'] });
  const { course, session, instructor } = live;
  async function moveWest(person) {
    person.drop();
    const moved = person.otherDevice(west.origin);
    t.after(() => moved.drop());
    await moved.enter(session.id);
    return moved;
  }
  const ada = live.students[0];
  const ben = await moveWest(live.students[1]);
  const colleague = await moveWest(await east.school.appoint(live, 'Omar', 'instructor'));
  const [adaSeats, benSeats] = [ada, ben].map((each) => heardBy(each, CLASS_EVENTS.seatChanged));
  const [adaChat, benChat] = [ada, ben].map((each) => heardBy(each, CLASS_EVENTS.chat));

  /** Once a message has crossed each way, whatever was sent before it has arrived too. */
  async function chatBothWays(body) {
    await Promise.all([ada.say(body), ben.say(body)]);
    for (const chat of [adaChat, benChat]) {
      await eventually(() => assert.equal(chat.filter((each) => each.body === body).length, 2));
    }
  }

  await t.test('the podium crosses', async () => {
    const sessions = heardBy(ada, CLASS_EVENTS.sessionChanged);
    await colleague.send(CLASS_EVENTS.takePodium);
    await expectLast(sessions, { podiumUserId: colleague.id });
  });

  const rooms = await openRooms(instructor, [[ada], [ben]], { timerMin: 5 });

  await t.test('a file pushed through one opens through the other, with a receipt', async () => {
    const [toAda, toBen] = [ada, ben].map((each) => heardBy(each, PUSH_EVENTS.push));
    const receiptsOf = watchReceipts(instructor);
    const { fileUrl } = await upload(instructor, 'cell.txt', 'Label the cell');
    const push = await sendPush(instructor, [rooms[1]], { fileUrl });

    await expectLast(toBen, { fileUrl });
    assert.equal(await (await ben.fetch('GET', fileUrl)).text(), 'Label the cell');
    await acknowledge(ben, toBen);
    await eventually(() => assert.equal(receiptsOf(push)[0].delivered, 1));
    assert.deepEqual([toAda.length, toBen.length], [0, 1]);
  });

  await t.test('each deadline fires once', async () => {
    const quiz = await launchQuiz(live, { timeLimitMin: 2 });
    await saveAnswers(ben, quiz, answersTo(quiz, 7));
    const countdowns = [ada, ben].map((each) => heardBy(each, BREAKOUT_EVENTS.close));

    await advance(5 * MINUTE);
    await advance(CLOSING_COUNTDOWN_MS);

    for (const seats of [adaSeats, benSeats]) {
      await eventually(() => assert.equal(seats.at(-1).roomId, undefined));
    }
    await chatBothWays('Back together');
    assert.deepEqual([countdowns[0].length, countdowns[1].length], [1, 1]);
    const { autoScore, versions } = await submissionOf(instructor, quiz, ben);
    assert.deepEqual([autoScore, versions.length], [7, 1]);
  });

  await t.test('after PostgreSQL restarts, devices are made to catch up', async () => {
    const everyone = [instructor, colleague, ada, ben];
    await restartDatabase();
    await eventually(() => assert.ok(everyone.every((person) => !person.socket.connected)));
    for (const person of everyone) await person.enter();
    await chatBothWays('Still here');
  });

  await t.test('a microphone locked through one is locked on the other', async () => {
    await ben.send(CLASS_EVENTS.setMedia, { micOn: true });
    await instructor.send(CLASS_EVENTS.moderate, { userId: ben.id, micLocked: true });
    await expectLast(benSeats, { micLock: true });
    assert.equal(benSeats.at(-1).micOn, undefined);
  });

  await t.test('removal through one ends access through the other', async () => {
    await instructor.request('DELETE', `/courses/${course.id}/members/${ben.id}`);
    await expectLast(benSeats, { status: 'removed' });

    const colleagueChat = heardBy(colleague, CLASS_EVENTS.chat);
    await ada.say('Not for Ben');
    await expectLast(colleagueChat, { body: 'Not for Ben' });
    await assert.rejects(ben.snapshot(), { status: 403, code: 'removed' });
    assert.notEqual(benChat.at(-1).body, 'Not for Ben');
  });

  assert.deepEqual([...east.output, ...west.output].filter(isErrorLine), []);
});
