import { CLASS_EVENTS } from '#rules/classroom.js';
import { DAY } from '#rules/limits.js';

import { createQuiz } from '../activities.js';
import { SimulatedStudent } from '../student.js';
import { QUIZ, recall } from './quizzes.js';
import { teachYesterday } from './yesterday.js';

const NAMES = `Amara Anton Carlos Dalia Emeka Freya Gil Hana Idris Jun Kavya Luca Mei Noor Oskar
  Priya Quinn Rafael Sofia Tariq Uma Viktor Wanjiru`.split(/\s+/);
const ASSISTANTS = ['Xenia', 'Zane'];
const MEMBERS_IN_LOBBY = 4;

const simulated = (name) => `${name} (simulated)`;

const OPENING_CHAT = [
  'Good morning, everyone!',
  'Did anyone finish the reading on organelles?',
  'I did, and I have a question about it.',
];

/** So that the instructor walks in on some chat and two raised hands. */
async function startTalking(students) {
  for (const [place, line] of OPENING_CHAT.entries()) await students[place].say(line);
  for (const student of [students[2], students[5]]) {
    await student.send(CLASS_EVENTS.raiseHand, { raised: true });
  }
}

/**
 * A course with yesterday's records, and a live class that only lacks its instructor: a draft quiz,
 * two TAs, and 24 students, of whom a few and one unverified guest still wait in the lobby.
 * `ownStudent` is an account for a real person. `advance(ms)` moves the server's clock.
 */
export async function stageLesson({ school, advance }, options) {
  await advance(-DAY);
  const instructor = await school.signUp('Demo Instructor', 'instructor@demo.example');
  const course = await instructor.post('/courses', { title: 'Biology 101 (demo)', term: 'Spring' });
  async function enrol(displayName, mailName) {
    const student = await school.signUp(displayName, `${mailName.toLowerCase()}@demo.example`);
    await student.post('/courses/join', { joinCode: course.joinCode });
    return student;
  }
  const ownStudent = await enrol('Demo Student', 'student');
  const members = await Promise.all(NAMES.map((name) => enrol(simulated(name), name)));
  await teachYesterday({ instructor, course, students: [...members, ownStudent] }, advance);

  const quiz = await createQuiz({ instructor, course }, QUIZ);
  const session = await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 60 });

  const assistants = await Promise.all(
    ASSISTANTS.map((name) => school.appoint({ course, instructor }, simulated(name), 'ta')),
  );
  const guest = await school.guest(simulated('Yusuf'));
  const play = (person, traits) => new SimulatedStudent(person, { recall, ...traits, ...options });
  const cast = [
    ...members.map((person, place) => play(person, { outspoken: place === 0 })),
    ...[...assistants, guest].map((person) => play(person, { silent: true })),
  ];
  await Promise.all(cast.map((student) => student.attend(session.id)));

  await instructor.connect();
  const userIds = members.slice(0, -MEMBERS_IN_LOBBY).map((person) => person.id);
  await instructor.send(CLASS_EVENTS.admit, { sessionId: session.id, userIds });
  instructor.drop();
  await startTalking(members);

  const stop = () => Promise.all(cast.map((student) => student.stop()));
  return { course, session, quiz, instructor, ownStudent, stop };
}
