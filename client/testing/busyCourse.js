import { idOf, messageFrom, personIn, SESSION, snapshotFor, TEACHER } from '@/testing/snapshots';

const AT = SESSION.startsAt;
const ROOMS = [1, 2].map((number) => ({ id: idOf(8000 + number), name: `Room ${number}` }));
const [{ id: roomId }] = ROOMS;

export const ADA = personIn(1, { name: 'Ada Lindqvist', roomId, handRaisedAt: AT, micOn: true });
const BEN = personIn(2, { name: 'Ben Osei' });
const emailOf = ({ seatNumber }) => `person${seatNumber}@school.example`;

const QUESTIONS = [
  { kind: 'single', prompt: 'Which holds DNA?', options: ['Nucleus', 'Wall'], correct: [0] },
  { kind: 'multi', prompt: 'Which are alive?', options: ['Moss', 'Sand'], correct: [0] },
  { kind: 'text', prompt: 'Why do cells divide?', options: [], correct: [] },
  { kind: 'file', prompt: 'Draw a cell.', options: [], correct: [] },
].map((question, index) => ({ id: idOf(7100 + index), points: 2, ...question }));
const FILE = { fileUrl: `/uploads/${idOf(6000)}`, name: 'cell.png', size: 48_000 };
const ANSWERS = Object.fromEntries(
  [0, [0, 1], 'To grow.', FILE].map((answer, index) => [QUESTIONS[index].id, answer]),
);

const QUIZ = {
  id: idOf(7000),
  courseId: SESSION.courseId,
  sessionId: SESSION.id,
  type: 'quiz',
  title: 'Cells',
  questionCount: 4,
  totalPoints: 8,
  timeLimitMin: 10,
  dueAt: null,
  target: 'class',
  state: 'launched',
  launchedAt: AT,
  closedAt: null,
};
const DRAFT = { ...QUIZ, id: idOf(7001), title: 'Tissues', state: 'draft', launchedAt: null };
const COUNTS = { assigned: 2, working: 0, submitted: 1, ungraded: 1, flagged: 0, answered: 0 };
const PROGRESS = { ...QUIZ, ...COUNTS, rooms: [{ roomId, ...COUNTS }], tally: null };
const VOTES = { prompt: 'Ready?', answered: 1, options: [{ label: 'No', votes: 0 }], texts: [] };
const POLL = { ...PROGRESS, id: idOf(7002), type: 'poll', tally: [{ id: idOf(7200), ...VOTES }] };
const SUBMISSION = {
  id: idOf(7300),
  activityId: QUIZ.id,
  state: 'submitted',
  answers: ANSWERS,
  marks: {},
  revision: 1,
  startedAt: AT,
  submittedAt: AT,
  receivedAt: AT,
};

const PUSH = {
  id: 1,
  sessionId: SESSION.id,
  kind: 'file',
  body: 'Compare it with https://school.example/cells',
  senderName: TEACHER.name,
  sentAt: AT,
  fileUrl: FILE.fileUrl,
  fileName: 'worksheet.pdf',
  fileSize: FILE.size,
};
const RECEIPTS = {
  roomIds: [roomId],
  rooms: [{ ...ROOMS[0], total: 1, delivered: 0, missing: [ADA.name] }],
};
const CHAT = { messages: [messageFrom(ADA, 1, { body: 'Which page?' })], hasOlder: true };
const BREAKOUTS = {
  round: { id: idOf(8000), method: 'manual', openedAt: AT, timerEndsAt: '2027-01-06T09:10Z' },
  rooms: [
    { members: [ADA], help: { askedAt: AT, askedBy: ADA.name }, chatLine: CHAT.messages[0] },
    { members: [], help: null, chatLine: null },
  ].map((room, position) => ({ ...ROOMS[position], position, watchers: [], ...room })),
  inMainRoom: [BEN],
};
const KNOCK = { userId: idOf(3), name: 'Cy Visitor', status: 'waiting', knockedAt: AT };
const PARTICIPATION = { talkSeconds: 0, chatCount: 1, handRaises: 0, responses: 1, score: 12 };

/**
 * The `user` and the `standInServer` handlers of TEACHER or ADA, in a course that has something
 * to show on every screen: a live class with rooms, a push, a quiz and records.
 */
export function busyCourseFor(me) {
  const { role } = me;
  const staff = me === TEACHER;
  const asUser = (person) => ({ ...person, displayName: person.name, email: emailOf(person) });
  const user = { ...asUser(me), id: me.userId, named: true, verified: true };
  const students = (staff ? [ADA, BEN] : [ADA]).map(asUser);
  const attempt = { ...SUBMISSION, state: 'in_progress', submittedAt: null };
  const quiz = staff ? PROGRESS : { ...QUIZ, submission: attempt };
  const course = {
    id: SESSION.courseId,
    title: SESSION.courseTitle,
    term: '',
    role,
    archived: false,
    taGrading: false,
    memberCount: 3,
    liveSessionId: SESSION.id,
    ...(staff && { joinCode: 'YCHCNA', meetingLinks: null }),
  };
  const under = (path, answers) =>
    Object.entries(answers).map(([rest, answer]) => [`GET ${path}${rest}`, () => answer]);

  const routes = [
    ...under('', { '/me': user, '/me/passkeys': [{ id: 1, createdAt: AT }], '/courses': [course] }),
    ...under(`/courses/${course.id}`, {
      '': course,
      '/sessions': [{ ...SESSION, state: 'ended', endedAt: AT }],
      '/activities': staff ? [quiz, DRAFT] : [quiz],
      '/roster': {
        members: [{ ...TEACHER, owner: true }, ADA, BEN].map(asUser),
        invitations: staff ? [{ id: idOf(4), email: 'tomas@school.example', role: 'ta' }] : [],
      },
      '/gradebook': {
        ownOnly: !staff,
        activities: [QUIZ],
        sessions: [{ id: SESSION.id, heldAt: AT }],
        students: students.map((student) => ({
          ...student,
          grades: ['not_graded'],
          total: 0,
          possible: 8,
          participation: [0],
        })),
      },
    }),
    ...under(`/activities/${QUIZ.id}`, {
      '': { ...quiz, questions: QUESTIONS },
      '/progress': PROGRESS,
      '/submissions': [
        { ...ADA, ...SUBMISSION },
        { ...BEN, state: null, submittedAt: null },
      ],
      [`/submissions/${SUBMISSION.id}`]: {
        ...SUBMISSION,
        versions: [{ ...SUBMISSION, flag: null, counts: true }],
      },
    }),
    ...under(`/activities/${DRAFT.id}`, { '': { ...DRAFT, questions: QUESTIONS } }),
    ...under(`/sessions/${SESSION.id}`, {
      '/classroom': snapshotFor(me, {
        others: [ADA, BEN],
        lobby: staff ? [KNOCK] : [],
        chat: { ...CHAT, roomId: me.roomId },
        breakouts: BREAKOUTS,
        talk: [{ userId: ADA.userId, roomId, talkMs: 40_000, lastSpokeAt: AT, speaking: false }],
        activities: staff ? [quiz, POLL] : [quiz],
        pushes: [{ ...PUSH, ...(staff ? RECEIPTS : { delivered: false }) }],
      }),
      '/attendance': {
        session: SESSION,
        provisional: true,
        ownOnly: !staff,
        judgedFrom: AT,
        judgedTo: AT,
        students: students.map((student) => ({
          ...student,
          status: 'present',
          minutes: 0,
          participation: PARTICIPATION,
        })),
      },
      '/breakouts': {
        session: SESSION,
        role,
        rooms: [{ ...ROOMS[0], openedAt: AT, visitorNames: [ADA.name] }],
      },
      '/breakouts/options': { capacity: 50, lastRound: [] },
      '/chat': CHAT,
      [`/pushes?roomId=${roomId}`]: [PUSH],
      [`/pushes/${PUSH.id}/receipts`]: [{ ...ADA, deliveredAt: null }],
    }),
  ];
  return { user, handlers: Object.fromEntries(routes) };
}
