import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { HOUR } from '#rules/limits.js';

import { answerQuiz, launchQuiz } from '../simulation/activities.js';
import { moveToRoom, openRooms } from '../simulation/breakouts.js';
import { sendPush } from '../simulation/pushes.js';
import { buttonIn } from './support/accounts.js';
import { classPath, enterClass, openClassPanel } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';

const card = (within, name) => within.getByRole('group', { name, exact: true });
const roomBar = (page) => card(page, 'Your room');

async function secondsShownOn(page) {
  const text = await roomBar(page).getByRole('timer').textContent();
  const [, minutes, seconds] = text.match(/^Closing in (\d+):(\d\d)$/);
  return minutes * 60 + Number(seconds);
}

const onPhoneIn = (session, openAs) => async (person, options) =>
  enterClass(
    await openAs(person, { path: classPath(session), viewport: VIEWPORTS.phone, ...options }),
  );

test('acceptance 06: closing all rooms counts down from 60 seconds in each, then brings everyone back', async ({
  product,
  openAs,
}) => {
  const { session, instructor, students } = await product.school.openClass({
    students: ['Ada', 'Ben', 'Cleo'],
  });
  const [ada, ben, cleo] = students;
  await openRooms(instructor, [[ada, cleo], [ben]]);
  await cleo.say('Our answer is osmosis');
  const onPhone = onPhoneIn(session, openAs);
  const threeHoursFast = (page) => page.clock.setSystemTime(+product.now() + 3 * HOUR);
  const pages = await Promise.all([
    onPhone(instructor),
    onPhone(ada),
    onPhone(ben, { beforeLoad: threeHoursFast }),
  ]);
  const [teacher, inRoom1, inRoom2] = pages;
  const roomStates = async () =>
    (await instructor.get(`/sessions/${session.id}/breakouts`)).rooms.map((room) => room.state);
  await expect(roomBar(inRoom1)).toContainText('Room 1');
  await expect(roomBar(inRoom2)).toContainText('Room 2');

  const monitor = await openClassPanel(teacher, 'Breakout rooms');
  await buttonIn(monitor, 'Close all').click();
  await expect(roomBar(inRoom1)).toContainText('Closing in');
  await expectAccessible(inRoom1);
  await buttonIn(teacher, 'Keep open').click();
  await expect(roomBar(inRoom1)).not.toContainText('Closing in');

  // Ben's clock was wrong from the start. Ada's is put back now, in the middle of class.
  await inRoom1.clock.setSystemTime(product.now() - HOUR);
  await buttonIn(monitor, 'Close all').click();
  for (const page of pages) await expect(roomBar(page)).toContainText('within 60 seconds');
  const deadline = new Date((await instructor.snapshot()).breakouts.round.closesAt);
  for (const page of pages) {
    const error = async () =>
      Math.abs((await secondsShownOn(page)) - (deadline - product.now()) / 1000);
    await expect.poll(error).toBeLessThan(5);
  }
  expect(await roomStates()).toEqual(['closing', 'closing']);

  // Cleo's connection goes with the server, and she stays offline until after the deadline.
  await product.killServer();
  await product.startServer();
  await product.advance(CLOSING_COUNTDOWN_MS);
  for (const page of pages) await expect(roomBar(page)).toBeHidden();
  await expect(monitor).toBeHidden();
  expect(await roomStates()).toEqual(['closed', 'closed']);
  for (const student of students) expect((await student.enter()).me.roomId).toBeUndefined();
  await ben.say('Back together');
  await expect(await openClassPanel(inRoom1, 'Chat')).toContainText('Back together');
  await expect(await openClassPanel(inRoom1, 'Class notes')).toContainText('Our answer is osmosis');

  await inRoom2.goto(`${classPath(session)}/notes`);
  await expect(inRoom2.getByText('Back together')).toBeVisible();
  await expect(inRoom2.getByRole('radio')).toHaveText([/Main room/, /Room 2/]);
  await expectAccessible(inRoom2);
});

test('on a phone, a teacher plans rooms by hand, looks in, answers a call for help and moves people', async ({
  product,
  openAs,
}) => {
  const { school } = product;
  const live = await school.openClass({ students: ['Ada', 'Ben', 'Cleo'] });
  const [ada, , cleo] = live.students;
  await live.instructor.send(CLASS_EVENTS.lockMics, { locked: true });
  const onPhone = onPhoneIn(live.session, openAs);
  const [teacher, student] = await Promise.all([onPhone(live.instructor), onPhone(ada)]);
  const panel = await openClassPanel(teacher, 'Breakout rooms');

  await test.step('plan', async () => {
    await buttonIn(panel, 'Unlock').click();
    await expect(buttonIn(panel, 'Unlock')).toBeHidden();
    await panel.getByRole('radio', { name: 'By hand' }).click();
    await panel.getByLabel('Timer (minutes)').fill('12');
    for (const [room, names] of [
      ['Room 1', ['Ada', 'Ben']],
      ['Room 2', ['Cleo']],
    ]) {
      for (const name of names) await panel.getByRole('checkbox', { name }).click();
      await buttonIn(panel, `Move to ${room}`).click();
    }
    await buttonIn(panel, 'Rename Room 1').click();
    await teacher.getByLabel('Room name').fill('Enzymes');
    await buttonIn(teacher, 'Save').click();
    await expect(card(panel, 'Enzymes').getByRole('checkbox')).toHaveText(['Ada', 'Ben']);
    await expectAccessible(teacher);
    await buttonIn(panel, 'Open 2 rooms').click();
    await expect(roomBar(student)).toContainText(/Enzymes1[12]:\d\d left/);
  });

  await test.step('look in', async () => {
    const told = student.getByText('Ines Okafor is looking in');
    await buttonIn(panel, 'Look in on Enzymes').click();
    await expect(told).toBeVisible();
    await buttonIn(teacher, 'Stop looking in').click();
    await expect(told).toBeHidden();
  });

  await test.step('help', async () => {
    await buttonIn(student, 'Ask for help').click();
    await expect(card(panel, 'Enzymes')).toContainText('Help ·');
    await cleo.send(BREAKOUT_EVENTS.askHelp);
    await expectAccessible(teacher);
    await buttonIn(teacher, 'Help needed in Enzymes and 1 other').click();
    const queue = teacher.getByRole('region', { name: 'Help requests' });
    await expect(queue.getByRole('listitem')).toHaveText([/Asked by Ada/, /Asked by Cleo/]);
    await buttonIn(queue, 'Go help Enzymes').click();
    await expect(roomBar(student)).toContainText('Ines Okafor is helping');
    await expectAccessible(teacher);
    await buttonIn(queue, 'Resolve Enzymes').click();
    await expect(buttonIn(student, 'Ask for help')).toBeVisible();
    await buttonIn(queue, 'See all rooms').click();
  });

  await test.step('join', async () => {
    await buttonIn(panel, 'Join Room 2').click();
    await expect(card(panel, 'Room 2')).toContainText('Ines Okafor is here');
    await buttonIn(teacher, 'Resolve this request').click();
    await buttonIn(teacher, 'Back to the main room').click();
    await expect(card(panel, 'Room 2')).not.toContainText(/Ines Okafor|Help/);
  });

  await test.step('read chat', async () => {
    await panel.getByRole('button', { name: 'People in Room 2' }).click();
    await buttonIn(teacher, 'Read the room’s chat').click();
    const chat = teacher.getByRole('dialog', { name: 'Room 2: chat' });
    await expect(chat).toContainText('No messages');
    await cleo.say('Is it diffusion?');
    await expect(chat).toContainText('Is it diffusion?');
    await buttonIn(chat, 'Close').click();
  });

  await test.step('move', async () => {
    await school.letIn(live, await school.guest('Gus'));
    await buttonIn(panel, 'Assign').click();
    await buttonIn(teacher, 'Put in the smallest rooms').click();
    await expect(card(panel, 'Room 2')).toContainText('Gus');
    await panel.getByRole('button', { name: 'People in Enzymes' }).click();
    await buttonIn(teacher, 'Move Ada').click();
    await buttonIn(teacher, 'Room 2 (2)').click();
    await expect(roomBar(student)).toContainText('Room 2');
  });
});

test('neither news from the rooms nor joining one moves a card or a button', async ({
  product,
  openAs,
}) => {
  const { school } = product;
  const longName = 'Maria-Alejandra Fernández de la Cruz y Villaseñor';
  const live = await school.openClass({ students: [longName, 'Ben', 'Cleo', 'Dev'] });
  const [maria, ben, cleo, dev] = live.students;
  const assistant = await school.appoint(live, 'Tariq', 'ta');
  await assistant.enter(live.session.id);
  const rooms = await openRooms(live.instructor, [[maria, ben], [cleo], [dev]]);
  const teacher = await onPhoneIn(live.session, openAs)(live.instructor);
  const panel = await openClassPanel(teacher, 'Breakout rooms');
  const places = () =>
    panel
      .getByRole('group')
      .or(panel.getByRole('button', { name: /^(Join|Leave|Look in|People in|Send|Close all)/ }))
      .filter({ hasNotText: 'Unassigned' })
      .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  await expect(card(panel, 'Room 2')).toBeInViewport({ ratio: 1 });
  const before = await places();

  await maria.say('A long answer\nover several lines. '.repeat(20));
  await maria.send(CLASS_EVENTS.raiseHand, { raised: true });
  await maria.send(BREAKOUT_EVENTS.askHelp);
  ben.drop();
  await answerQuiz(cleo, await launchQuiz(live, { roomIds: [rooms[1].id, rooms[2].id] }));
  await moveToRoom(assistant, [assistant], rooms[1]);
  await school.letIn(live, await school.guest('Gus'));
  await assistant.send(BREAKOUT_EVENTS.close);

  await expect(card(panel, 'Room 1')).toContainText(/1 offline.*Help ·.*A long answer/);
  await expect(card(panel, 'Room 2')).toContainText(/Tariq is here.*1 of 1 submitted/);
  await expect(card(panel, 'Room 3')).toContainText(/Behind.*Missing: Dev.*0 of 1 submitted/);
  await expect(card(panel, 'Unassigned')).toContainText('1 student');
  await expect(roomBar(teacher)).toContainText('Closing in');
  expect(await places()).toEqual(before);

  await buttonIn(panel, 'Join Room 1').click();
  await expect(buttonIn(panel, 'Leave Room 1')).toBeVisible();
  await sendPush(assistant, [rooms[0]], { body: 'Page 12' });
  await expect(buttonIn(teacher, 'Open broadcasts')).toBeVisible();
  expect(await places()).toEqual(before);
});
