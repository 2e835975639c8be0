import { randomUUID } from 'node:crypto';

import { closeActivity, createQuiz, launchQuiz } from '../../simulation/activities.js';
import { SimulatedPerson } from '../../simulation/person.js';
import { upload } from '../../simulation/uploads.js';
import { inOrder, MIXED_QUESTIONS } from '../../testing/activities.js';
import { createAuthenticator } from '../../testing/authenticator.js';
import { signIn } from '../accounts/signIn.js';

const LATER = '2099-01-01T09:00:00.000Z';

const DRAFT = {
  type: 'quiz',
  title: 'Cells',
  questions: MIXED_QUESTIONS,
  timeLimitMin: 10,
  dueAt: LATER,
  target: 'class',
};

const newAddress = () => `${randomUUID()}@school.example`;

function accountSamples({ server, people, classmate }, person) {
  const { origin, services, db, mailbox, school, stranger } = server;
  return {
    'POST /auth/code': { email: newAddress() },
    'POST /auth/verify': async () => {
      const email = newAddress();
      await stranger.post('/auth/code', { email });
      // A guest who verifies would take their seat away with them.
      const sender = person === people.guest ? await school.guest('Gus') : person;
      return { email, code: mailbox.readCode(email), sender };
    },
    'POST /auth/guest': { email: newAddress(), displayName: 'Gus' },
    'POST /auth/sign-out': async () => ({
      sender:
        person.user &&
        new SimulatedPerson(
          origin,
          await db.transaction((tx) => signIn(tx, services, person.user)),
        ),
    }),
    'PATCH /me': { displayName: 'Alex' },
    'POST /auth/passkey/options': { purpose: 'add' },
    'POST /auth/passkey/verify': async () => {
      const asker = person.user?.verified ? person : classmate;
      const options = await asker.post('/auth/passkey/options', { purpose: 'add' });
      const credential = createAuthenticator(services.settings.publicUrl).create(options);
      const undo = () => db.row('delete from passkeys');
      return { challenge: options.challenge, credential, undo, singleUse: true };
    },
    'DELETE /me/passkeys/:passkeyId': { passkeyId: randomUUID() },
  };
}

function courseSamples({ server: { school }, course, club, instructor, classmate }) {
  const path = `/courses/${course.id}`;
  const invite = (email) => instructor.post(`${path}/invitations`, { email, role: 'student' });
  const aSession = (startsAt) => async () => ({
    sessionId: (await instructor.post(`${path}/sessions`, { startsAt, durationMin: 30 })).id,
  });
  const link = 'https://meet.school.example/biology';
  return {
    'POST /courses': { title: 'Pottery', term: 'Autumn' },
    'POST /courses/join': { joinCode: club.joinCode },
    'PATCH /courses/:courseId': {
      title: course.title,
      term: course.term,
      archived: false,
      taGrading: false,
      undo: () => instructor.request('PATCH', path, { archived: false, taGrading: false }),
    },
    'POST /courses/:courseId/invitations': { email: newAddress(), role: 'ta' },
    'DELETE /courses/:courseId/invitations/:invitationId': async () => {
      await invite(newAddress());
      return { invitationId: (await instructor.get(`${path}/roster`)).invitations[0].id };
    },
    'PATCH /courses/:courseId/members/:userId': { userId: classmate.id, role: 'student' },
    'DELETE /courses/:courseId/members/:userId': async () => ({
      userId: (await school.enrol(course, 1))[0].id,
    }),
    'POST /courses/:courseId/sessions': {
      startsAt: LATER,
      durationMin: 45,
      meetingLinks: {
        url: link,
        backupUrl: `${link}-2`,
        viewOnlyUrl: `${link}-view`,
        breakoutUrls: [`${link}-{room}`],
      },
    },
    'DELETE /sessions/:sessionId': aSession(LATER),
    'POST /sessions/:sessionId/end': aSession(null),
    'GET /courses/:courseId/gradebook.csv': { timeZone: 'Europe/Madrid' },
  };
}

function classSamples({ rooms, handout, push }) {
  const form = new FormData();
  form.append('file', new Blob(['My notes']), 'notes.txt');
  return {
    'GET /sessions/:sessionId/chat': { before: 1000 },
    'GET /sessions/:sessionId/pushes': { roomId: rooms[0].id },
    'GET /sessions/:sessionId/pushes/:pushId/receipts': { pushId: push.id },
    'POST /uploads': { form },
    'GET /uploads/:uploadId': { uploadId: handout.id },
  };
}

function activitySamples(scene) {
  const { server, session, instructor, people, rooms, submission, marks } = scene;
  const aDraft = (fields) => async () => ({ activityId: (await createQuiz(scene)).id, ...fields });
  const someAnswers = (timeField) => async () => {
    const quiz = await launchQuiz(scene, { questions: MIXED_QUESTIONS });
    const { fileUrl } = await upload(people.student, 'cell.txt', 'A drawing');
    const answers = inOrder(quiz, [0, [0, 1], 'To grow', { fileUrl }]);
    return { activityId: quiz.id, answers, [timeField]: server.clock.now().toISOString() };
  };
  const submissionId = submission.id;
  return {
    'POST /courses/:courseId/activities': DRAFT,
    'PUT /activities/:activityId': aDraft(DRAFT),
    'DELETE /activities/:activityId': aDraft(),
    'POST /activities/:activityId/launch': aDraft({
      sessionId: session.id,
      roomIds: [rooms[0].id],
    }),
    'POST /activities/:activityId/close': async () => ({
      activityId: (await launchQuiz(scene)).id,
    }),
    'POST /activities/:activityId/release': async () => ({
      activityId: (await closeActivity(instructor, await launchQuiz(scene))).id,
    }),
    'PATCH /activities/:activityId/attempt': someAnswers('changedAt'),
    'POST /activities/:activityId/submissions': someAnswers('submittedAt'),
    'GET /activities/:activityId/submissions/:submissionId': { submissionId },
    'PATCH /activities/:activityId/submissions/:submissionId': { submissionId, marks },
    'POST /activities/:activityId/submissions/:submissionId/accept': {
      submissionId,
      versionId: submission.versions[0].id,
    },
  };
}

export const routeSamples = (scene, person) => ({
  ...accountSamples(scene, person),
  ...courseSamples(scene),
  ...classSamples(scene),
  ...activitySamples(scene),
});
