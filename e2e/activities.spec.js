import { HOUR, MINUTE } from '#rules/limits.js';

import {
  answerQuiz,
  createQuiz,
  launchQuiz,
  saveAnswers,
  submissionOf,
  submitAnswers,
  sumQuestions,
} from '../simulation/activities.js';
import { openRooms } from '../simulation/breakouts.js';
import { inOrder, MIXED_QUESTIONS } from '../testing/activities.js';
import { buttonIn } from './support/accounts.js';
import {
  activitiesPath,
  attachFile,
  confirmWith,
  goOffline,
  goOnline,
  groupIn,
  questionIn,
  runnerPath,
  sumOption,
} from './support/activities.js';
import { classPath, enterClass, openClassPanel, pressControl } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';
import { expectToSee, joinWithMedia } from './support/media.js';

const phone = { viewport: VIEWPORTS.phone };

test('acceptance 08: seven right answers score 7, which the student sees only after release', async ({
  product,
  openAs,
}) => {
  const lesson = await product.school.openClass({ students: ['Ada'] });
  const { course, session, instructor, students } = lesson;
  const quiz = await createQuiz(lesson, { questions: sumQuestions(9) });
  const [teacher, ada] = await Promise.all([
    joinWithMedia(openAs, instructor, session, { path: activitiesPath(course), enter: false }),
    joinWithMedia(openAs, students[0], session, phone),
  ]);

  await buttonIn(teacher, 'Edit').click();
  await buttonIn(teacher, 'Add question').click();
  const tenth = questionIn(teacher, 10);
  await tenth.getByLabel('Question text').fill('What is 10 + 10?');
  await tenth.getByRole('textbox', { name: 'Option 1' }).fill('100');
  await tenth.getByRole('textbox', { name: 'Option 2' }).fill('20');
  await expect(teacher.getByText('Question 10 needs one correct answer.')).toBeVisible();
  await tenth.getByRole('radio', { name: 'Option 2 is correct' }).click();
  await expectAccessible(teacher);
  await buttonIn(teacher, 'Save draft').click();
  await expect(groupIn(teacher, quiz.title)).toContainText('10 questions · 10 points');
  await expectAccessible(teacher);

  await teacher.goto(classPath(session));
  const tray = await openClassPanel(await enterClass(teacher), 'Activities');
  await tray.getByRole('radio', { name: quiz.title }).click();
  await buttonIn(tray, 'Launch').click();

  await buttonIn(ada, `Open ${quiz.title}`).click();
  for (let number = 1; number <= 10; number++) await sumOption(ada, number, number > 3).click();
  await expectAccessible(ada);
  await pressControl(teacher, 'Camera');
  await expectToSee(ada, instructor);
  await pressControl(teacher, 'Camera');
  await buttonIn(ada, 'Submit').click();
  await expect(ada.getByRole('region', { name: 'Activities' })).toBeHidden();
  await expect(tray).toContainText('1 of 1 submitted');
  expect((await submissionOf(instructor, quiz, students[0])).autoScore).toBe(7);

  const own = await openClassPanel(ada, 'Activities');
  await buttonIn(own, `Open ${quiz.title}`).click();
  await buttonIn(tray, 'Close activity').click();
  await confirmWith(teacher, 'Close it');
  await buttonIn(tray, 'Release grades').click();
  await expect(own).toContainText('Your grade shows here once it is released.');
  await expect(own).not.toContainText(/7 of 10|Correct/);
  await confirmWith(teacher, 'Release');
  await expect(own).toContainText('Your grade: 7 of 10 points');
});

test('acceptance 09: a submit tapped offline is stored on time and not flagged', async ({
  product,
  openAs,
}) => {
  const lesson = await product.school.openCourse({ students: 1 });
  const [student] = lesson.students;
  const quiz = await launchQuiz(lesson, { questions: sumQuestions(2), timeLimitMin: 10 });
  const stored = () => submissionOf(lesson.instructor, quiz, student);
  const page = await openAs(student, { path: runnerPath(quiz), ...phone });
  await buttonIn(page, 'Start').click();
  await expect(page.getByRole('timer')).toBeVisible();

  await goOffline(page);
  await sumOption(page, 1).click();
  await sumOption(page, 2).click();
  await buttonIn(page, 'Submit').click();
  await expect(page.getByText('Your submit is queued')).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toMatchObject({ state: 'in_progress', revision: 0 });

  const backOnlineAt = Number(product.now());
  await goOnline(page);
  await expect(page.getByText('Your answers are in')).toBeVisible();
  const { submittedAt, receivedAt, ...submission } = await stored();
  expect(submission).toMatchObject({
    autoScore: 2,
    late: false,
    flagged: false,
    versions: [{ flag: null }],
  });
  expect(Date.parse(submittedAt)).toBeLessThan(backOnlineAt);
  expect(Date.parse(receivedAt)).toBeGreaterThanOrEqual(backOnlineAt);
});

test('answers, a file and a queued submit outlast offline restarts on a wrong clock', async ({
  product,
  openAs,
}) => {
  const lesson = await product.school.openCourse({ students: 1 });
  const { instructor, students } = lesson;
  const quiz = await launchQuiz(lesson, { questions: MIXED_QUESTIONS, timeLimitMin: 10 });
  const stored = () => submissionOf(instructor, quiz, students[0]);
  const page = await openAs(students[0], {
    path: runnerPath(quiz),
    beforeLoad: (blank) => blank.clock.setSystemTime(Number(product.now()) + 3 * HOUR),
    ...phone,
  });
  await buttonIn(page, 'Start').click();
  await page.getByRole('radio', { name: 'Nucleus' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await goOffline(page);
  await page.getByLabel('Answer to question 3').fill('To grow');
  await attachFile(page, 'cell.txt', 'my drawing');
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await page.goto('/app/');
  await buttonIn(page, `Open ${quiz.title}`).click();
  await expect(page.getByRole('timer')).toHaveText(/^[6-9]:\d\d$/);
  await expect(page.getByLabel('Answer to question 3')).toHaveValue('To grow');
  await buttonIn(page, 'Submit').click();
  await confirmWith(page, 'Submit anyway');
  await expect(page.getByText('Your submit is queued')).toBeVisible();

  await page.goto('about:blank');
  await product.advance(20 * MINUTE);
  await expect.poll(stored).toMatchObject({ automatic: true });
  await goOnline(page);
  await page.goto('/app/');
  await expect.poll(stored).toMatchObject({ automatic: false, flagged: false });
  const { answers, versions } = await stored();
  const file = answers[quiz.questions[3].id];
  expect(answers).toEqual(inOrder(quiz, [0, undefined, 'To grow', file]));
  expect(await (await instructor.fetch('GET', file.fileUrl)).text()).toBe('my drawing');
  expect(versions.map((version) => version.automatic)).toEqual([true, false]);
});

test('an activity pushed to two of four rooms shows its progress on the monitor', async ({
  product,
  openAs,
}) => {
  const lesson = await product.school.openClass({ students: ['Ada', 'Bo', 'Cy', 'Di', 'Ed'] });
  const { session, instructor, students } = lesson;
  const [ada, bo, cy, di, ed] = students;
  await openRooms(instructor, [[ada, bo], [cy], [di], [ed]]);
  const poll = await createQuiz(lesson, { type: 'poll', questions: [MIXED_QUESTIONS[0]] });
  const [teacher, adaPage] = await Promise.all(
    [instructor, ada].map((person) =>
      openAs(person, { path: classPath(session) }).then(enterClass),
    ),
  );
  const monitor = await openClassPanel(teacher, 'Breakout rooms');
  const card = (number) => groupIn(monitor, `Room ${number}`);

  await monitor.getByRole('checkbox', { name: 'Select Room 1' }).click();
  await monitor.getByRole('checkbox', { name: 'Select Room 3' }).click();
  await buttonIn(monitor, 'Send to 2 rooms').click();
  await teacher.getByRole('radio', { name: 'Activity', exact: true }).click();
  await teacher.getByRole('radio', { name: poll.title }).click();
  await confirmWith(teacher, 'Launch');
  await expect(card(1)).toContainText('0 of 2 submitted');
  await expect(card(1)).toContainText('Delivered 1 of 2');
  await expect(card(3)).toContainText('0 of 1 submitted');
  await expect(card(3)).not.toContainText('Behind');

  await buttonIn(adaPage, `Open ${poll.title}`).click();
  await adaPage.getByRole('radio', { name: 'Membrane' }).click();
  await buttonIn(adaPage, 'Submit').click();
  await answerQuiz(bo, poll);
  await expect(card(1)).toContainText('2 of 2 submitted');
  await expect(card(3)).toContainText('Behind');
  for (const number of [2, 4]) await expect(card(number)).not.toContainText(/submitted|Behind/);
  expect((await cy.snapshot()).activities).toEqual([]);

  const tray = await openClassPanel(teacher, 'Activities');
  await expect(tray).toContainText(/Nucleus1 · 50%.*Membrane1 · 50%.*Ribosome0 · 0%/);
  await expectAccessible(teacher);
});

test('the editor guards typed work, and a grader accepts and marks a late version', async ({
  product,
  openAs,
}) => {
  const { course, instructor, students } = await product.school.openCourse({ students: ['Ada'] });
  const page = await openAs(instructor, { path: activitiesPath(course), ...phone });
  await buttonIn(page, 'New activity').click();
  await buttonIn(page, 'Save draft').click();
  await expect(page.getByText('Enter a title.').last()).toBeInViewport();
  await page.getByLabel('Title').fill('Essay');
  await page.getByRole('radio', { name: 'Short text' }).click();
  await page.getByLabel('Question text').fill('Why do cells divide?');
  await page.getByLabel('Points').fill('1,5');
  await page.goBack();
  await confirmWith(page, 'Keep editing');
  await buttonIn(page, 'Save draft').click();
  await expect(groupIn(page, 'Essay')).toContainText('1.5 points');
  await buttonIn(page, 'Launch').click();
  await confirmWith(page, 'Launch');
  await expect(groupIn(page, 'Essay')).toContainText('0 of 1 submitted');

  const [{ id }] = await instructor.get(`/courses/${course.id}/activities`);
  const essay = await instructor.post(`/activities/${id}/close`);
  await saveAnswers(students[0], essay, inOrder(essay, ['To gr']));
  await product.advance(MINUTE);
  await submitAnswers(students[0], essay, inOrder(essay, ['To grow and to heal']));

  await buttonIn(page, 'Grade').click();
  const row = page.getByRole('button', { name: /^Ada/ });
  await expect(row).toContainText('Flagged version');
  await expectAccessible(page);
  await row.click();
  await page.getByRole('radio', { name: 'Version 2' }).click();
  await expect(questionIn(page, 1)).toContainText('To grow and to heal');
  await buttonIn(page, 'Accept').click();
  await page.getByLabel('Points for question 1').fill('2');
  await expect(questionIn(page, 1)).toContainText('from 0 to 1.5');
  await expectAccessible(page);
  await page.getByLabel('Points for question 1').fill('1,25');
  await buttonIn(page, 'Save points').click();
  await expect(row).toContainText(/1\.25 of 1\.5 points.*Late.*Arrived/);
});
