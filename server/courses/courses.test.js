import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { RATES } from '#rules/limits.js';

import { serveForTests } from '../../testing/server.js';

const { school, mailbox } = await serveForTests();

const rolesIn = async (person, course) =>
  (await person.get(`/courses/${course.id}/roster`)).members.map((member) => member.role);

test('a join code has no look-alikes and works as people type it', async () => {
  const { course, instructor } = await school.openCourse();
  assert.match(course.joinCode, /^[^0O1IL2Z5S8B]{6}$/);
  const student = await school.signUp('Sam');
  const typed = ` ${course.joinCode.slice(0, 3)} - ${course.joinCode.slice(3)} `.toLowerCase();
  const joined = await student.post('/courses/join', { joinCode: typed });

  assert.deepEqual([joined.id, joined.role, joined.joinCode], [course.id, 'student', undefined]);
  await instructor.post('/courses/join', { joinCode: course.joinCode });
  assert.deepEqual(await rolesIn(instructor, course), ['instructor', 'student']);
});

test('an invitation waits for its address to be verified', async () => {
  const { course, instructor } = await school.openCourse();
  const email = 'new.ta@school.example';
  const path = `/courses/${course.id}/invitations`;
  assert.deepEqual(await instructor.post(path, { email, role: 'ta' }), { mailed: true });
  assert.match(mailbox.messagesFor(email)[0].text, /Biology 101/);

  assert.deepEqual(await (await school.guest('Not them', email)).get('/courses'), []);
  const ta = await school.signUp('Tara', email);
  assert.equal((await ta.get('/courses'))[0].role, 'ta');
  await assert.rejects(instructor.post(path, { email, role: 'student' }), /already in this course/);
});

test('a removed member stays out until invited again', async () => {
  const { course, instructor, students } = await school.openCourse({ students: 1 });
  const [student] = students;
  await instructor.request('DELETE', `/courses/${course.id}/members/${student.id}`);

  assert.deepEqual(await student.get('/courses'), []);
  await assert.rejects(student.get(`/courses/${course.id}`), { status: 403, code: 'removed' });
  await assert.rejects(student.post('/courses/join', course), { code: 'removed' });

  const invitation = { email: student.user.email, role: 'student' };
  await instructor.post(`/courses/${course.id}/invitations`, invitation);
  assert.equal((await student.get(`/courses/${course.id}`)).role, 'student');
});

test('the owner can be neither removed nor demoted', async () => {
  const taught = await school.openCourse();
  const colleague = await school.appoint(taught, 'Colleague', 'instructor');
  const owner = `/courses/${taught.course.id}/members/${taught.instructor.id}`;
  await assert.rejects(colleague.request('DELETE', owner), { status: 403 });
  await assert.rejects(colleague.request('PATCH', owner, { role: 'ta' }), { status: 403 });
  assert.deepEqual(await rolesIn(colleague, taught.course), ['instructor', 'instructor']);
});

test('an archived course takes no new students or classes', async () => {
  const { course, instructor } = await school.openCourse();
  await instructor.request('PATCH', `/courses/${course.id}`, { archived: true });
  await assert.rejects(school.enrol(course, 1), /archived/);
  await assert.rejects(
    instructor.post(`/courses/${course.id}/sessions`, { durationMin: 5 }),
    /archived/,
  );
});

test('meeting links must be https, are remembered, and are not listed to students', async () => {
  const { course, instructor, students } = await school.openCourse({ students: 1 });
  const path = `/courses/${course.id}/sessions`;
  const schedule = (url) =>
    instructor.post(path, {
      startsAt: '2099-01-01T09:00Z',
      durationMin: 45,
      meetingLinks: { url },
    });

  for (const url of ['javascript:alert(1)', 'http://meet.example/a', 'meet.example/a']) {
    await assert.rejects(schedule(url), { status: 400, field: 'meetingLinks.url' });
  }
  assert.equal((await schedule(' https://meet.example/bio ')).meetingKind, 'linked');
  const remembered = (await instructor.get(`/courses/${course.id}`)).meetingLinks;
  assert.equal(remembered.url, 'https://meet.example/bio');
  const seen = [await students[0].get(path), await students[0].get('/courses')];
  assert.doesNotMatch(JSON.stringify(seen), /meet\.example/);
});

test('a request sent again makes one course and one class, as last described', async () => {
  const teacher = await school.signUp('Ines');
  const clientId = randomUUID();
  const twice = (path, details) =>
    Promise.all([1, 2].map(() => teacher.post(path, { ...details, clientId })));

  await twice('/courses', { title: 'Potery' });
  const course = await teacher.post('/courses', { title: 'Pottery', clientId });
  assert.deepEqual(await teacher.get('/courses'), [{ ...course, title: 'Pottery' }]);
  const colleague = await school.signUp('Otto');
  assert.notEqual((await colleague.post('/courses', { title: 'Art', clientId })).id, course.id);

  const path = `/courses/${course.id}/sessions`;
  const [first, second] = await twice(path, { durationMin: 45 });
  assert.deepEqual([second, await teacher.get(path)], [first, [{ ...first, state: 'live' }]]);
});

test('the roster lists staff first, then names as a dictionary would', async () => {
  const students = ['Zoë', 'Émile', 'Student 10', 'ana', 'Student 2', 'Fay'];
  const { course, instructor } = await school.openCourse({ students, teacher: 'Ines' });
  const { members } = await instructor.get(`/courses/${course.id}/roster`);
  assert.deepEqual(
    members.map((member) => member.displayName),
    ['Ines', 'ana', 'Émile', 'Fay', 'Student 2', 'Student 10', 'Zoë'],
  );
});

test("a course's title stays text in an invitation's subject", async () => {
  const { course, instructor } = await school.openCourse({
    title: 'Économie\r\nBcc: spy@school.example',
  });
  const email = 'invited@school.example';
  await instructor.post(`/courses/${course.id}/invitations`, { email, role: 'ta' });
  const [{ subject }] = mailbox.messagesFor(email);
  assert.equal(subject, 'You are invited to Économie Bcc: spy@school.example');
  assert.deepEqual(mailbox.messagesFor('spy@school.example'), []);
});

test('guessing join codes is cut short, for that account alone', async () => {
  const { course } = await school.openCourse();
  const guesser = await school.signUp('Guesser');
  for (let guess = 0; guess < RATES.joinCourse.points; guess++) {
    await assert.rejects(guesser.post('/courses/join', { joinCode: '000000' }), { status: 404 });
  }
  await assert.rejects(guesser.post('/courses/join', course), { status: 429 });
  const [student] = await school.enrol(course, 1);
  assert.deepEqual(await rolesIn(student, course), ['instructor', 'student']);
});

test('a join code that got out can be replaced, and members stay', async () => {
  const { course, instructor } = await school.openCourse({ students: 1 });
  const change = (fields) => instructor.request('PATCH', `/courses/${course.id}`, fields);
  assert.equal((await change({ newJoinCode: false })).joinCode, course.joinCode);
  const changed = await change({ newJoinCode: true });
  await assert.rejects(school.enrol(course, 1), /No course has that code/);
  await school.enrol(changed, 1);
  assert.deepEqual(await rolesIn(instructor, course), ['instructor', 'student', 'student']);
});
