import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';

import {
  answersTo,
  launchQuiz,
  submissionOf,
  submitAnswers,
  sumQuestions,
} from '../simulation/activities.js';
import { openRooms } from '../simulation/breakouts.js';
import { sendPush } from '../simulation/pushes.js';
import { buttonIn } from './support/accounts.js';
import { attachFile, groupIn, runnerPath, sumOption } from './support/activities.js';
import { classPath, enterClass, openClassPanel } from './support/classroom.js';
import { openFrayedLine } from './support/frayedLine.js';
import { expect, test, VIEWPORTS } from './support/index.js';

const reconnecting = (page) => page.getByText('Reconnecting…', { exact: true });
const roomBar = (page) => groupIn(page, 'Your room');

/** Ada, who is only in a browser, shares Room 1 with five `classmates`. Cleo is in Room 2. */
async function classInRooms(product, openAs) {
  const live = await product.school.openClass({
    students: ['Ada', 'Cleo', 'Ben', 'Dev', 'Eva', 'Finn', 'Gus'],
  });
  const [ada, cleo, ...classmates] = live.students;
  const rooms = await openRooms(live.instructor, [[ada, ...classmates], [cleo]]);
  const page = await openAs(ada, { path: classPath(live.session), viewport: VIEWPORTS.phone });
  await expect(roomBar(await enterClass(page))).toContainText('Room 1');
  ada.drop();
  return { ...live, ada, cleo, classmates, rooms, page };
}

const namesPresent = async (staff) => (await staff.snapshot()).people.map(({ name }) => name);

/** Moves the clock to this many minutes after the class began. */
const goToMinute = (product, { wentLiveAt }, minute) =>
  product.advance(Date.parse(wentLiveAt) + minute * MINUTE - product.now());

/** Ends the class after 40 minutes, and gives each student's attendance by name. */
async function finishClass(product, { instructor, session }) {
  await goToMinute(product, session, 40);
  await instructor.post(`/sessions/${session.id}/end`);
  const { students } = await instructor.get(`/sessions/${session.id}/attendance`);
  return Object.fromEntries(students.map((student) => [student.name, student]));
}

const THROUGHOUT = { status: 'present', minutes: 40 };

test('fault: the server is killed during a quiz', async ({ product, openAs }) => {
  const live = await classInRooms(product, openAs);
  const { instructor, ada, classmates, page } = live;
  const quiz = await launchQuiz(live, { questions: sumQuestions(2), timeLimitMin: 10 });
  const stored = (student) => submissionOf(instructor, quiz, student);
  const submit = (student) => submitAnswers(student, quiz, answersTo(quiz));
  await buttonIn(page, `Open ${quiz.title}`).click();
  await buttonIn(page, 'Start').click();
  await sumOption(page, 1).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  // The kill comes as the first submit is acknowledged, with the others on their way.
  const submits = classmates.map((student) => submit(student).then(() => student));
  await Promise.any(submits);
  await product.killServer();
  const acknowledged = (await Promise.allSettled(submits)).flatMap(({ value }) => value ?? []);
  await expect(reconnecting(page)).toBeVisible();
  await sumOption(page, 2).click();
  await buttonIn(page, 'Submit').click();

  await product.startServer();
  for (const student of acknowledged) expect(await stored(student)).toMatchObject({ autoScore: 2 });
  await Promise.all([instructor, ...classmates].map((person) => person.enter()));
  await Promise.all(classmates.map(submit));
  for (const student of [ada, ...classmates]) {
    await expect
      .poll(() => stored(student))
      .toMatchObject({ autoScore: 2, flagged: false, versions: [{ automatic: false }] });
  }
  await expect(reconnecting(page)).toBeHidden();
  await expect(roomBar(page)).toContainText('Room 1');

  expect(await finishClass(product, live)).toMatchObject({
    Ada: { ...THROUGHOUT, participation: { responses: 1 } },
    Ben: { ...THROUGHOUT, participation: { responses: 1 } },
  });
});

test('fault: the server is killed during the closing countdown', async ({ product, openAs }) => {
  const live = await classInRooms(product, openAs);
  const { instructor, session, ada, rooms, page } = live;
  const receipts = async () =>
    (await instructor.get(`/sessions/${session.id}/pushes`)).map((push) => push.rooms);
  await sendPush(instructor, [rooms[0]], { body: 'One minute left' });
  await expect.poll(receipts).toMatchObject([[{ delivered: 1 }]]);
  const { deadline } = await instructor.send(BREAKOUT_EVENTS.close);
  await expect(roomBar(page)).toContainText('Closing in');

  await product.killServer();
  await expect(reconnecting(page)).toBeVisible();
  await product.startServer();
  await expect(reconnecting(page)).toBeHidden();
  await expect(roomBar(page)).toContainText(/Room 1.*Closing in/);
  const { breakouts, people } = await instructor.enter();
  expect(breakouts.round.closesAt).toBe(deadline);
  expect(people.find(({ userId }) => userId === ada.id).roomId).toBe(rooms[0].id);

  await product.advance(CLOSING_COUNTDOWN_MS);
  await expect(roomBar(page)).toBeHidden();
  const after = await instructor.get(`/sessions/${session.id}/breakouts`);
  expect(after.rooms.map((room) => room.state)).toEqual(['closed', 'closed']);
  expect(await receipts()).toMatchObject([[{ delivered: 1 }]]);
  await instructor.say('Back together');
  await expect(await openClassPanel(page, 'Chat')).toContainText('Back together');
  expect(await finishClass(product, live)).toMatchObject({ Ada: THROUGHOUT });
});

test('fault: PostgreSQL crashes and restarts mid-class', async ({ product, openAs, errors }) => {
  errors.allow(/The database is unavailable/);
  const live = await classInRooms(product, openAs);
  const { instructor, session, ada, cleo, classmates, page } = live;
  const chat = await openClassPanel(page, 'Chat');
  const said = [];
  /** Each classmate sends one message, again and again until it is acknowledged. */
  const everyoneSays = (word) =>
    Promise.all(
      classmates.map((student) => {
        const message = {
          clientId: randomUUID(),
          body: `${word} from ${student.user.displayName}`,
        };
        said.push(message.body);
        return expect(() => student.send(CLASS_EVENTS.chat, message)).toPass();
      }),
    );

  await everyoneSays('Before');
  await Promise.all([everyoneSays('During'), product.restartDatabase()]);
  await everyoneSays('After');

  const { messages } = (await ada.snapshot()).chat;
  expect(messages.map(({ body }) => body).sort()).toEqual(said.sort());
  for (const body of said) await expect(chat.getByText(body)).toHaveCount(1);
  await expect(chat.getByPlaceholder('Message Room 1')).toBeVisible();

  await goToMinute(product, session, 10);
  cleo.drop();
  await expect.poll(() => namesPresent(instructor)).not.toContain('Cleo');
  expect(await finishClass(product, live)).toMatchObject({
    Ada: THROUGHOUT,
    Ben: { ...THROUGHOUT, participation: { chatCount: 3 } },
    Cleo: { status: 'absent', minutes: 10 },
  });
});

test('fault: an upload is cut halfway', async ({ product, openAs }) => {
  const lesson = await product.school.openCourse({ students: 1 });
  const { instructor, students } = lesson;
  const homework = await launchQuiz(lesson, {
    type: 'assignment',
    questions: [{ kind: 'file', prompt: 'Attach your drawing.', points: 5 }],
  });
  const stored = () => submissionOf(instructor, homework, students[0]);
  const { uploadsDir } = await product.settings();
  const filesBefore = await readdir(uploadsDir);
  const drawing = randomBytes(2 * 1024 * 1024);
  const line = await openFrayedLine(product.origin, drawing.length / 2);
  const page = await openAs(students[0], { baseURL: line.origin, path: runnerPath(homework) });

  await attachFile(page, 'cell.png', drawing);
  await expect.poll(line.cuts).toBeGreaterThan(0);
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await buttonIn(page, 'Submit').click();
  await expect(page.getByText('Your submit is queued')).toBeVisible();
  expect((await stored())?.submittedAt).toBeFalsy();

  line.mend();
  await expect(page.getByText('Your answers are in')).toBeVisible();
  const { answers, versions } = await stored();
  const download = await instructor.fetch('GET', Object.values(answers)[0].fileUrl);
  expect(drawing.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
  expect(versions).toHaveLength(1);
  await expect.poll(() => readdir(uploadsDir)).toHaveLength(filesBefore.length + 1);
});
