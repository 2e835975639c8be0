import { readFile } from 'node:fs/promises';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';

import { answerQuiz, launchQuiz, releaseGrades } from '../simulation/activities.js';
import { fillTerm } from '../testing/term.js';
import { classPath, enterClass } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';

const gradebookPath = (course) => `/app/course/${course.id}/gradebook`;

test('acceptance 07: a student who joins at minute 15 is late, with 45 minutes', async ({
  product,
  openAs,
}) => {
  const { course, session, instructor } = await product.school.openClass({
    students: ['Ann Oduya'],
  });
  const [bob] = await product.school.enrol(course, ['Bob Meyer', 'Cy Tanaka']);
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  const skipToMinute = (minute) =>
    product.advance(Date.parse(session.wentLiveAt) + minute * MINUTE - product.now());

  const student = await openAs(bob, { path: classPath(session), viewport: VIEWPORTS.phone });
  await expect(student.getByRole('button', { name: 'Enter class' })).toBeVisible();
  await skipToMinute(15);
  await enterClass(student);
  await skipToMinute(60);
  await instructor.post(`/sessions/${session.id}/end`);

  const teacher = await openAs(instructor, { path: `/app/course/${course.id}/sessions` });
  await teacher.getByRole('button', { name: 'Attendance' }).click();
  await expect(teacher.getByRole('group', { name: 'Bob Meyer' })).toContainText(
    /Late\s*45 minutes/,
  );
  await expect(teacher.getByRole('img', { name: '1 present, 1 late, 1 absent' })).toBeVisible();
  await expectAccessible(teacher);

  await student.getByRole('button', { name: /attendance/i }).click();
  await expect(student.getByRole('group')).toHaveText([/Bob Meyer.*Late\s*45 minutes/]);
});

test('acceptance 11: the export has a row per student, a column per activity, and totals', async ({
  product,
  openAs,
}) => {
  const classroom = await product.school.openCourse({ students: ['Émile Núñez', 'Zoë Park'] });
  const { course, instructor } = classroom;
  const [emile, zoe] = classroom.students;
  const cells = await launchQuiz(classroom, { title: 'Cells' });
  const genes = await launchQuiz(classroom, { title: 'Genes' });
  await answerQuiz(emile, cells, 7);
  await answerQuiz(emile, genes, 9);
  await answerQuiz(zoe, cells, 4);
  await releaseGrades(instructor, cells);

  const teacher = await openAs(instructor, { path: gradebookPath(course) });
  const cellsOf = (name) => teacher.getByRole('row', { name }).getByRole('cell');
  await expect(cellsOf('Émile Núñez')).toHaveText(['16 / 20', '7', '9']);
  await expect(cellsOf('Zoë Park')).toHaveText(['4 / 20', '4', 'Not submitted']);
  await expectAccessible(teacher);

  const downloading = teacher.waitForEvent('download');
  await teacher.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Biology 101 gradebook.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFStudent,E-mail,Cells (10 points),Genes (10 points),Total,Possible',
    `Émile Núñez,${emile.user.email},7,9,16,20`,
    `Zoë Park,${zoe.user.email},4,Not submitted,4,20`,
    '',
  ]);

  const student = await openAs(emile, { path: gradebookPath(course), viewport: VIEWPORTS.phone });
  await expect(student.getByText('Not yet released')).toBeVisible();
  await expect(student.getByText(/^\d+ \/ \d+$/)).toHaveText(['7 / 10', '7 / 10']);
  await expect(student.getByText('Zoë Park')).toBeHidden();
  await expectAccessible(student);
});

test('a large gradebook keeps its names and headings in view on a phone', async ({
  product,
  openAs,
}) => {
  const { course, instructor } = await product.school.openCourse();
  await fillTerm(product, course, { students: 120, activities: 30, sessions: 0 });
  const page = await openAs(instructor, { path: gradebookPath(course), viewport: VIEWPORTS.phone });

  await page.getByRole('rowheader', { name: 'Student 3', exact: true }).hover();
  await page.mouse.wheel(10_000, 10_000);
  await expect(page.getByRole('rowheader', { name: 'Student 120' })).toBeInViewport();
  await expect(page.getByRole('columnheader', { name: 'Quiz 30' })).toBeInViewport();
  expect(await page.getByRole('cell').count()).toBeLessThan(300);
});
