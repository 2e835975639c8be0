import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  answerQuiz,
  createQuiz,
  givePoints,
  launchQuiz,
  releaseGrades,
  submissionOf,
} from '../../simulation/activities.js';
import { openRooms } from '../../simulation/breakouts.js';
import { MIXED_QUESTIONS, inOrder } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';

const { school, clock, advance } = await serveForTests();

const gradebookFor = (person, course) => person.get(`/courses/${course.id}/gradebook`);

const rowsOf = ({ students }) =>
  students.map(({ name, grades, total, possible }) => [name, ...grades, total, possible]);

/** The file's lines. A Buffer keeps the byte order mark that `text()` would drop. */
async function exportedBy(person, course, query = '') {
  const response = await person.fetch('GET', `/courses/${course.id}/gradebook.csv${query}`);
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  return Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n');
}

test('every kind of cell, for staff, for a student and in the CSV', async () => {
  await advance(Date.parse('2090-03-01T08:00Z') - clock.now());
  const classroom = await school.openClass({ students: ['Ann', 'Bob', 'Gone'] });
  const { course, instructor } = classroom;
  const [ann, bob, gone] = classroom.students;
  await school.appoint(classroom, 'Tariq', 'ta');
  await createQuiz(classroom, { title: 'Draft' });

  const sums = await launchQuiz(classroom, { title: 'Sums' });
  await Promise.all([answerQuiz(ann, sums, 7), answerQuiz(bob, sums, 0), answerQuiz(gone, sums)]);
  await releaseGrades(instructor, sums);
  await instructor.request('DELETE', `/courses/${course.id}/members/${gone.id}`);

  const [room] = await openRooms(instructor, [[ann], [bob]]);
  await launchQuiz(classroom, { title: 'Room quiz', roomIds: [room.id] });
  const essay = await launchQuiz(classroom, { title: 'Essay', questions: MIXED_QUESTIONS });
  await Promise.all([answerQuiz(ann, essay), answerQuiz(bob, essay)]);
  const marks = inOrder(essay, [undefined, undefined, 2.5]);
  await givePoints(instructor, await submissionOf(instructor, essay, ann), marks);
  await answerQuiz(ann, await launchQuiz(classroom, { title: 'Mood', type: 'poll' }));

  assert.deepEqual(rowsOf(await gradebookFor(instructor, course)), [
    ['Ann', 7, 'not_submitted', 7.5, 'answered', 14.5, 34],
    ['Bob', 0, 'not_assigned', 'not_graded', 'not_submitted', 0, 24],
  ]);
  assert.deepEqual(rowsOf(await gradebookFor(ann, course)), [
    ['Ann', 7, 'not_submitted', 'not_released', 'answered', 7, 10],
  ]);
  assert.deepEqual(await exportedBy(instructor, course, '?timeZone=Asia/Kolkata'), [
    '\uFEFFStudent,E-mail,Sums (10 points),Room quiz (10 points),Essay (14 points),' +
      'Mood (no points),Total,Possible,Participation 2090-03-01 13:30',
    `Ann,${ann.user.email},7,Not submitted,7.5,Answered,14.5,34,30`,
    `Bob,${bob.user.email},0,Not assigned,Not yet graded,Not submitted,0,24,20`,
    '',
  ]);
});

test('names and titles stay text in the CSV', async () => {
  const written = {
    '-Minus': "'-Minus",
    '@SUM(A1)': "'@SUM(A1)",
    '+1': "'+1",
    '=1+1': "'=1+1",
    'Ann;=1+1': '"Ann;=1+1"',
    'Émile "Mimi" Núñez, Jr': '"Émile ""Mimi"" Núñez, Jr"',
    'Zoë 李': 'Zoë 李',
  };
  const { course, instructor, students } = await school.openCourse({
    students: Object.keys(written),
  });
  await launchQuiz({ course, instructor }, { title: '=A1' });

  const [headings, ...rows] = await exportedBy(instructor, course);
  assert.equal(headings, "\uFEFFStudent,E-mail,'=A1 (10 points),Total,Possible");
  assert.deepEqual(rows, [
    ...students.map(({ user }) => `${written[user.displayName]},${user.email},Not submitted,0,10`),
    '',
  ]);
});

test('an empty course exports its headings, and an unknown time zone is refused', async () => {
  const { course, instructor } = await school.openCourse();
  assert.deepEqual(await exportedBy(instructor, course), [
    '\uFEFFStudent,E-mail,Total,Possible',
    '',
  ]);
  await assert.rejects(instructor.get(`/courses/${course.id}/gradebook.csv?timeZone=Mars`), {
    status: 400,
    field: 'timeZone',
  });
});
