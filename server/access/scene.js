import { RATES } from '#rules/limits.js';

import {
  createQuiz,
  givePoints,
  launchQuiz,
  submissionOf,
  submitAnswers,
} from '../../simulation/activities.js';
import { openRooms } from '../../simulation/breakouts.js';
import { sendPush } from '../../simulation/pushes.js';
import { upload } from '../../simulation/uploads.js';
import { inOrder, MIXED_QUESTIONS } from '../../testing/activities.js';
import { janusForTests } from '../../testing/janus.js';
import { serveForTests } from '../../testing/server.js';
import { OPERATIONS } from './operations.js';

/** Words that are put where only some people may read them. */
export const PLANTED = {
  quizTitle: 'The quiz on cells',
  draftTitle: 'The surprise test',
  classmateAnswer: 'To grow and to heal',
  earlyChat: 'Said before any visitor came',
  otherRoomChat: 'Said in Room 2',
  otherRoomPush: 'Sent to Room 2',
  meetingLink: 'https://meet.school.example/next-week',
};

const PHONE_APPS = {
  iosAppId: 'TEAM123456.example.school.classroom',
  androidPackage: 'example.school.classroom',
  androidFingerprints: [],
};

async function gatherPeople({ school, stranger }, classroom) {
  const { session, instructor } = classroom;
  const [student, classmate, removed] = classroom.students;
  await classmate.say(PLANTED.earlyChat);
  const [ta, guest, visitor, waiting, putOut, elsewhere] = await Promise.all([
    school.appoint(classroom, 'Tariq', 'ta'),
    school.guest('Gail'),
    school.signUp('Vera'),
    school.signUp('Walt'),
    school.signUp('Pete'),
    school.openClass({ title: 'History', teacher: 'Otto' }),
  ]);
  for (const person of [ta, guest, visitor, putOut]) await school.letIn(classroom, person);
  await instructor.send('lobby:deny', { userIds: [putOut.id] });
  await waiting.enter(session.id);
  const outsiders = { signedOut: stranger, guest, visitor, waiting, putOut, removed };
  const people = { ...outsiders, otherStaff: elsewhere.instructor, student, ta, instructor };
  return { people, classmate, elsewhere };
}

/** A quiz that both students have submitted, graded but not released. */
async function gradeQuiz(classroom, student, classmate) {
  const { instructor } = classroom;
  const quiz = await launchQuiz(classroom, {
    title: PLANTED.quizTitle,
    questions: MIXED_QUESTIONS,
  });
  const answerFile = await upload(classmate, 'cell.txt', PLANTED.classmateAnswer);
  const answers = [0, [0], PLANTED.classmateAnswer, { fileUrl: answerFile.fileUrl }];
  await submitAnswers(classmate, quiz, inOrder(quiz, answers));
  await submitAnswers(student, quiz, inOrder(quiz, [0, [0, 1]]));
  const marks = inOrder(quiz, [undefined, undefined, 3]);
  const submission = await givePoints(
    instructor,
    await submissionOf(instructor, quiz, classmate),
    marks,
  );
  return { quiz, marks, submission, answerFile };
}

/**
 * A live class in breakout rooms, with one of every kind of person. `guest` and `visitor` were
 * admitted without being members; `waiting` is in the lobby; `putOut` was admitted and then denied;
 * `otherStaff` teaches `elsewhere`. None of them belongs to `club`.
 */
export async function setScene() {
  // A refusal for speed would hide the answer that is being tested.
  const rates = [RATES.anyRequest, ...OPERATIONS.flatMap((operation) => operation.rate ?? [])];
  for (const rate of rates) rate.points = Number.MAX_SAFE_INTEGER;

  const server = await serveForTests({ janus: await janusForTests(), phoneApps: PHONE_APPS });
  const classroom = await server.school.openClass({ students: ['Sam', 'Cleo', 'Rex'] });
  const { course, session, instructor } = classroom;
  const { people, classmate, elsewhere } = await gatherPeople(server, classroom);
  const { student, guest, visitor, removed } = people;

  const rooms = await openRooms(instructor, [[student, guest, visitor, removed], [classmate]]);
  const handout = await upload(instructor, 'handout.txt', 'Label the cell.');
  const push = await sendPush(instructor, [rooms[0]], { fileUrl: handout.fileUrl });
  await sendPush(instructor, [rooms[1]], { body: PLANTED.otherRoomPush });
  await classmate.say(PLANTED.otherRoomChat);
  await student.say('Said in Room 1');

  const graded = await gradeQuiz(classroom, student, classmate);
  const draft = await createQuiz(classroom, { title: PLANTED.draftTitle });
  await instructor.post(`/courses/${course.id}/sessions`, {
    startsAt: '2099-01-01T09:00Z',
    durationMin: 60,
    meetingLinks: { url: PLANTED.meetingLink },
  });
  await instructor.request('DELETE', `/courses/${course.id}/members/${removed.id}`);

  return {
    ...classroom,
    ...graded,
    server,
    people,
    classmate,
    elsewhere,
    club: await (await server.school.signUp('Cass')).post('/courses', { title: 'Chess club' }),
    rooms,
    handout,
    push,
    draft,
    subjects: { courseId: course.id, sessionId: session.id, activityId: graded.quiz.id },
  };
}
