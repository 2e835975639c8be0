import { CLASS_EVENTS } from '#rules/classroom.js';

import { createQuiz } from '../activities.js';
import { SimulatedStudent } from '../student.js';

const NAMES = `Amara Bao Carlos Dalia Emeka Freya Gil Hana Idris Jun Kavya Luca Mei Noor Oskar
  Priya Quinn Rafael Sofia Tariq Uma Viktor Wanjiru`.split(/\s+/);
const MEMBERS_IN_LOBBY = 4;

const simulated = (name) => `${name} (simulated)`;

const choice = (prompt, options, ...correct) => ({
  kind: correct.length > 1 ? 'multi' : 'single',
  prompt,
  options,
  correct,
  points: 2,
});

const QUIZ = {
  title: 'Parts of a cell',
  timeLimitMin: 5,
  questions: [
    choice('Where does a plant cell keep most of its DNA?', ['Vacuole', 'Nucleus', 'Cell wall'], 1),
    choice('Which part builds proteins?', ['Ribosome', 'Lysosome', 'Cell membrane'], 0),
    choice('Which of these has no nucleus?', ['A yeast cell', 'A nerve cell', 'A bacterium'], 2),
    choice(
      'Which do plant cells have that animal cells lack?',
      ['Chloroplasts', 'Mitochondria', 'A cell wall', 'Cytoplasm'],
      0,
      2,
    ),
    choice('Which gas do mitochondria use up?', ['Nitrogen', 'Oxygen', 'Carbon dioxide'], 1),
  ],
};

/** The key to a question of the quiz, unless the question has since been edited. */
const recall = ({ prompt, options }) =>
  QUIZ.questions.find((known) => known.prompt === prompt && `${known.options}` === `${options}`)
    ?.correct;

/**
 * A live class that only lacks its instructor: a draft quiz, and 24 simulated people, of whom a few
 * and one unverified guest still wait in the lobby. `ownStudent` is an account for a real person.
 */
export async function stageLesson(school, options) {
  const instructor = await school.signUp('Demo Instructor', 'instructor@demo.example');
  const course = await instructor.post('/courses', { title: 'Biology 101 (demo)', term: 'Demo' });
  async function enrol(displayName, mailName) {
    const student = await school.signUp(displayName, `${mailName.toLowerCase()}@demo.example`);
    await student.post('/courses/join', { joinCode: course.joinCode });
    return student;
  }
  const ownStudent = await enrol('Demo Student', 'student');
  const members = await Promise.all(NAMES.map((name) => enrol(simulated(name), name)));
  const quiz = await createQuiz({ instructor, course }, QUIZ);
  const session = await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 60 });

  const people = [...members, await school.guest(simulated('Yusuf'))];
  const cast = people.map((person) => new SimulatedStudent(person, { recall, ...options }));
  await Promise.all(cast.map((student) => student.attend(session.id)));

  await instructor.connect();
  const userIds = members.slice(0, -MEMBERS_IN_LOBBY).map((person) => person.id);
  await instructor.send(CLASS_EVENTS.admit, { sessionId: session.id, userIds });
  instructor.drop();

  const stop = () => Promise.all(cast.map((student) => student.stop()));
  return { course, session, quiz, instructor, ownStudent, stop };
}
