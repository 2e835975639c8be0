import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';

import { answerQuiz, launchQuiz, startAttempt } from '../../simulation/activities.js';
import { openRooms } from '../../simulation/breakouts.js';
import { serveForTests } from '../../testing/server.js';

const { school, db } = await serveForTests();

async function participationOf({ instructor, session }) {
  const { students } = await instructor.get(`/sessions/${session.id}/attendance`);
  return students.map((student) => student.participation);
}

test('participation adds up across the main and breakout rooms, in this class only', async () => {
  const classroom = await school.openClass({ students: ['Ann', 'Bob'] });
  const { course, session, instructor } = classroom;
  const [ann, bob] = classroom.students;
  await ann.say('Good morning');
  await ann.send(CLASS_EVENTS.raiseHand);
  await ann.send(CLASS_EVENTS.raiseHand);
  await ann.send(CLASS_EVENTS.raiseHand, { raised: false });

  const [room] = await openRooms(instructor, [[ann], [bob]]);
  await ann.say('Shall we start?');
  await ann.send(CLASS_EVENTS.raiseHand);
  await db.row(
    `insert into talk_time (session_id, user_id, room_id, talk_ms, last_spoke_at)
     values ($1, $2, null, 40000, now()), ($1, $2, $3, 35000, now())`,
    [session.id, ann.id, room.id],
  );
  const quiz = await launchQuiz(classroom);
  await answerQuiz(ann, quiz);
  await startAttempt(bob, quiz);

  await instructor.post(`/sessions/${session.id}/end`);
  await answerQuiz(ann, await launchQuiz({ instructor, course }));
  await school.enrol(course, ['Cy']);

  const nothing = { talkSeconds: 0, chatCount: 0, handRaises: 0, responses: 0, score: 0 };
  assert.deepEqual(await participationOf(classroom), [
    { talkSeconds: 75, chatCount: 2, handRaises: 2, responses: 1, score: 27 },
    nothing,
    nothing,
  ]);
  const { students } = await instructor.get(`/courses/${course.id}/gradebook`);
  assert.deepEqual(
    students.map((student) => student.participation),
    [[27], [0], ['not_enrolled']],
  );
});

test('talk time in a linked meeting is not measured, and never 0', async () => {
  const meetingLinks = { url: 'https://meet.school.example/biology' };
  const classroom = await school.openClass({ students: ['Ann'], meetingLinks });
  await classroom.students[0].say('Hello');
  assert.deepEqual(await participationOf(classroom), [
    { talkSeconds: null, chatCount: 1, handRaises: 0, responses: 0, score: 2 },
  ]);
});
