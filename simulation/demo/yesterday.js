import { CLASS_EVENTS } from '#rules/classroom.js';
import { DAY, MINUTE } from '#rules/limits.js';

import { answerQuiz, launchQuiz, releaseGrades } from '../activities.js';
import { EARLIER_QUIZ } from './quizzes.js';

const DURATION_MIN = 50;
const LATE_MIN = 15;
const RIGHT_ANSWERS = [5, 4, 3, 5, 4, 2, 4];

/**
 * Runs a whole class and then moves the clock on to the same time a day later, so that the
 * gradebook and attendance have something to show: one student absent, two late, and a quiz.
 */
export async function teachYesterday({ instructor, course, students }, advance) {
  const [first, absent, late, fourth, alsoLate, ...others] = students;
  const attending = students.filter((student) => student !== absent);
  const session = await instructor.post(`/courses/${course.id}/sessions`, {
    durationMin: DURATION_MIN,
  });
  async function letIn(people) {
    await Promise.all(people.map((person) => person.enter(session.id)));
    await instructor.send(CLASS_EVENTS.admitMembers);
  }

  await instructor.enter(session.id);
  await letIn([first, fourth, ...others]);
  await advance(LATE_MIN * MINUTE);
  await letIn([late, alsoLate]);

  const quiz = await launchQuiz({ instructor, course, session }, EARLIER_QUIZ);
  await Promise.all(
    attending.map(async (student, place) => {
      if (place % 2 === 0) await student.say('I can see the cell walls.');
      if (place % 3 === 0) await student.send(CLASS_EVENTS.raiseHand, { raised: true });
      await answerQuiz(student, quiz, RIGHT_ANSWERS[place % RIGHT_ANSWERS.length]);
    }),
  );
  await releaseGrades(instructor, quiz);

  await advance((DURATION_MIN - LATE_MIN) * MINUTE);
  await instructor.post(`/sessions/${session.id}/end`);
  for (const person of [instructor, ...attending]) person.drop();
  await advance(DAY - DURATION_MIN * MINUTE);
}
