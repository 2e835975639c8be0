import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { MINUTE } from '#rules/limits.js';

import { answersTo, launchQuiz, saveAnswers, submissionOf } from '../simulation/activities.js';
import { openRooms } from '../simulation/breakouts.js';
import { isErrorLine } from '../simulation/product.js';
import { startTwoServers } from '../testing/twoServers.js';
import { eventually } from '../testing/waiting.js';

const { east, west, advance, stop } = await startTwoServers();
after(stop);

test('fault: one of two servers is killed, and the other carries on its class', async (t) => {
  const live = await east.school.openClass({ students: ['Ada', 'Cleo'] });
  const { session } = live;
  const rooms = await openRooms(
    live.instructor,
    live.students.map((student) => [student]),
  );
  const quiz = await launchQuiz(live, { timeLimitMin: 2 });
  for (const student of live.students) await saveAnswers(student, quiz, answersTo(quiz, 7));
  await live.students[0].say('Before the kill');
  await live.instructor.send(BREAKOUT_EVENTS.close);

  await east.killServer();

  // Cleo never comes back.
  const [instructor, ada] = [live.instructor, live.students[0]].map((person) =>
    person.otherDevice(west.origin),
  );
  t.after(() => [instructor, ada].forEach((person) => person.drop()));
  await instructor.enter(session.id);

  await t.test('people find their room and its chat', async () => {
    const { me, chat } = await ada.enter(session.id);
    assert.equal(me.roomId, rooms[0].id);
    assert.deepEqual(
      chat.messages.map(({ body }) => body),
      ['Before the kill'],
    );
  });

  await t.test('the deadlines that it set fire, once', async () => {
    await advance(CLOSING_COUNTDOWN_MS);
    assert.equal((await ada.snapshot()).me.roomId, undefined);
    await advance(39 * MINUTE);
    for (const student of live.students) {
      const { autoScore, versions } = await submissionOf(instructor, quiz, student);
      assert.deepEqual([autoScore, versions.length], [7, 1]);
    }
  });

  await t.test('whoever went with it is counted only until then', async () => {
    // A dead server's connections lapse by the database's clock, which no test can move.
    await eventually(async () => {
      const { people } = await instructor.snapshot();
      assert.deepEqual(people.map(({ name }) => name).sort(), ['Ada', 'Ines Okafor']);
    }, MINUTE);
    await instructor.post(`/sessions/${session.id}/end`);
    const { students } = await instructor.get(`/sessions/${session.id}/attendance`);
    assert.deepEqual(
      students.map(({ name, status, minutes }) => [name, status, Math.min(minutes, 40)]),
      [
        ['Ada', 'present', 40],
        ['Cleo', 'absent', 0],
      ],
    );
  });

  assert.deepEqual(west.output.filter(isErrorLine), []);
});
