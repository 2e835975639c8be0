import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { VIDEO_EVENTS } from '#rules/media.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { openMeetingPage, ticketFor } from '../../simulation/meetingPage.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school } = await serveForTests();

const LINKS = {
  url: 'https://meet.school.example/biology',
  backupUrl: 'https://meet.school.example/spare',
  viewOnlyUrl: 'https://watch.school.example/biology',
  breakoutUrls: ['https://meet.school.example/group-{room}'],
};

const linkOf = async (person) => (await person.snapshot()).meeting.meetingRef;

test('someone waiting is given no link, by any route', async () => {
  const { course, session } = await school.openClass({ meetingLinks: LINKS });
  const [ada] = await school.enrol(course, ['Ada']);
  const paths = ['/courses', `/courses/${course.id}`, `/courses/${course.id}/sessions`];
  const answers = await Promise.all([ada.enter(session.id), ...paths.map((path) => ada.get(path))]);
  assert.doesNotMatch(JSON.stringify(answers), /(meet|watch)\.school/);
});

test("each person gets only their own room's link, under a name of its own", async () => {
  const { instructor, students } = await school.openClass({ students: 2, meetingLinks: LINKS });
  const told = students.map((student) => heardBy(student, VIDEO_EVENTS.meetingChanged));
  assert.equal(await linkOf(students[0]), LINKS.url);
  await assert.rejects(ticketFor(students[0]), { status: 409 });

  await openRooms(instructor, [[students[0]], [students[1]]]);
  const links = await Promise.all(students.map(linkOf));
  for (const link of links) assert.match(link, /\/group-[0-9a-f]{32}$/);
  assert.notEqual(links[0], links[1]);
  assert.deepEqual(JSON.stringify(await students[0].snapshot()).match(/https:[^"]+/g), [links[0]]);

  await eventually(() => assert.equal(told[0].length, 1));
  await moveToRoom(instructor, [students[0]], null);
  await eventually(() => {
    const linksTold = told.map((meetings) => meetings.map((meeting) => meeting.meetingRef));
    assert.deepEqual(linksTold, [[links[0], LINKS.url], [links[1]]]);
  });
});

test('a guest gets the view-only link or none, also in the backup room', async () => {
  for (const viewOnlyUrl of [LINKS.viewOnlyUrl, null]) {
    const opened = await school.openClass({ meetingLinks: { ...LINKS, viewOnlyUrl } });
    const guest = await school.letIn(opened, await school.guest('Gil'));
    assert.equal(await linkOf(guest), viewOnlyUrl);

    await opened.instructor.send(VIDEO_EVENTS.fallBack, { apart: true });
    await opened.instructor.send(VIDEO_EVENTS.moveClass);
    assert.equal(await linkOf(opened.instructor), LINKS.backupUrl);
    assert.equal(await linkOf(guest), viewOnlyUrl);
  }
});

test('without Janus, video is unavailable and has no backup, and the class goes on', async () => {
  const { instructor } = await school.openClass();
  await instructor.send(CLASS_EVENTS.setMedia, { micOn: true });
  const page = await openMeetingPage(instructor);
  assert.equal(page.plan.available, false);
  await assert.rejects(page.publish('mic'), { status: 503 });
  await assert.rejects(instructor.send(VIDEO_EVENTS.fallBack, { apart: true }), /no backup room/);

  await instructor.say('We will use the chat today.');
  assert.match(JSON.stringify((await instructor.snapshot()).chat), /use the chat/);
});
