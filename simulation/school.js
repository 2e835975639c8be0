import { randomUUID } from 'node:crypto';

import { CLASS_EVENTS } from '#rules/classroom.js';

import { SimulatedPerson } from './person.js';

const AT_A_TIME = 25;

/** Runs `task` over `items`, a few at a time, and returns the results in order. */
export async function inBatches(items, task) {
  const results = [];
  for (let start = 0; start < items.length; start += AT_A_TIME) {
    results.push(...(await Promise.all(items.slice(start, start + AT_A_TIME).map(task))));
  }
  return results;
}

const freshAddress = () => `${randomUUID().slice(0, 13)}@school.example`;

/** Sets up people, courses and classes on the server at `origin`, whose mail goes to `mailbox`. */
export function createSchool(origin, mailbox) {
  const everyone = [];
  const remember = (person) => {
    everyone.push(person);
    return person;
  };

  const signUp = async (displayName, email = freshAddress()) =>
    remember(await SimulatedPerson.verified(origin, { email, displayName }, mailbox.readCode));

  const guest = async (displayName, email = freshAddress()) =>
    remember(await SimulatedPerson.guest(origin, { email, displayName }));

  /** `students` is a list of names, or a number of students to name. */
  function enrol(course, students) {
    const names = Array.isArray(students)
      ? students
      : Array.from({ length: students }, (_, index) => `Student ${index + 1}`);
    return inBatches(names, async (name) => {
      const student = await signUp(name);
      await student.post('/courses/join', { joinCode: course.joinCode });
      return student;
    });
  }

  async function appoint({ course, instructor }, displayName, role) {
    const person = await signUp(displayName);
    await instructor.post(`/courses/${course.id}/invitations`, { email: person.user.email, role });
    return person;
  }

  /** `{ course, instructor, students }` */
  async function openCourse({ students = 0, title = 'Biology 101', teacher = 'Ines Okafor' } = {}) {
    const instructor = await signUp(teacher);
    const course = await instructor.post('/courses', { title, term: 'Spring 2027' });
    return { course, instructor, students: await enrol(course, students) };
  }

  /** A course with a live `session` that its instructor and students have entered. */
  async function openClass({ durationMin = 60, meetingLinks, ...options } = {}) {
    const { course, instructor, students } = await openCourse(options);
    const session = await instructor.post(`/courses/${course.id}/sessions`, {
      durationMin,
      meetingLinks,
    });
    await instructor.enter(session.id);
    await inBatches(students, (student) => student.enter(session.id));
    await instructor.send(CLASS_EVENTS.admitMembers);
    return { course, session, instructor, students };
  }

  /** Has `person` knock, and the class's instructor admit them. */
  async function letIn({ session, instructor }, person) {
    await person.enter(session.id);
    await instructor.send(CLASS_EVENTS.admit, { userIds: [person.id] });
    return person;
  }

  const dismiss = () => everyone.forEach((person) => person.drop());

  return { signUp, guest, enrol, appoint, openCourse, openClass, letIn, dismiss };
}
