// Written from what the product promises. It must not import the permission table.
import { PLANTED } from './scene.js';

const INSTRUCTOR = ['instructor'];
export const STAFF = ['ta', ...INSTRUCTOR];
const MEMBERS = ['student', ...STAFF];
const SPEAKERS = ['visitor', ...MEMBERS];
const ADMITTED = ['guest', ...SPEAKERS];
const LINK_HOLDERS = ['waiting', 'putOut', 'otherStaff', ...ADMITTED];
const SIGNED_IN = ['removed', ...LINK_HOLDERS];
const VERIFIED = SIGNED_IN.filter((who) => who !== 'guest');
const ANYONE = ['signedOut', ...SIGNED_IN];

/** The instructor, and also the TA once the instructor allows it. */
export const GRADERS = [...INSTRUCTOR];

const USER = 'id email displayName named verified createdAt';
const PASSKEY = 'id createdAt lastUsedAt';
const COURSE =
  'id title term ownerId archived taGrading role memberCount liveSessionId nextSessionAt';
const OWN_COURSE = `${COURSE} joinCode meetingLinks`;
const SESSION = `id courseId courseTitle startsAt durationMin state wentLiveAt endedAt meetingKind
  autoAdmit micsLocked podiumUserId podiumInBreakout classLink`;
const PERSON = `userId name role guest roomId seatNumber status`;
const MESSAGE = 'id roomId userId name role clientId body sentAt';
const CHAT = `messages hasOlder ${MESSAGE}`;
const PUSH =
  'id sessionId kind body senderName sentAt fileUrl fileName fileSize activityId delivered';
const ACTIVITY = `id courseId sessionId type title questionCount totalPoints timeLimitMin dueAt
  target state launchedAt closedAt submission startedAt submittedAt late flagged`;
const OWN_WORK = `id activityId userId answers revision startedAt changedAt submittedAt automatic
  late flagged state fileUrl name size`;
const QUESTIONS = `${ACTIVITY} ${OWN_WORK} questions kind prompt options points`;
const CLASSROOM = `session ${SESSION} me member people ${PERSON} chat ${CHAT} pushes ${PUSH}
  activities ${ACTIVITY} meeting meetingRef sharedWithClass hasBackup classOnBackup apart
  breakouts hasHadRooms round method openedAt timerEndsAt closesAt rooms position help watchers`;

/** For each operation: who may use it, and the only fields that anyone but staff may get back. */
export const EXPECTATIONS = {
  'POST /auth/code': [ANYONE, 'delivery'],
  'POST /auth/verify': [ANYONE, `token user ${USER}`],
  'POST /auth/guest': [ANYONE, `token user ${USER}`],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN, USER],
  'PATCH /me': [VERIFIED, USER],
  // These two are tried for adding a passkey. Anyone may sign in with one.
  'POST /auth/passkey/options': [
    VERIFIED,
    `challenge rp user id name displayName pubKeyCredParams alg type timeout attestation hints
     excludeCredentials authenticatorSelection residentKey userVerification requireResidentKey`,
  ],
  'POST /auth/passkey/verify': [VERIFIED, PASSKEY],
  'GET /me/passkeys': [VERIFIED, PASSKEY],
  'DELETE /me/passkeys/:passkeyId': [VERIFIED],
  'GET /.well-known/apple-app-site-association': [
    ANYONE,
    'webcredentials apps applinks details appIDs components /',
  ],
  'GET /.well-known/assetlinks.json': [
    ANYONE,
    'relation target namespace package_name sha256_cert_fingerprints',
  ],

  'GET /courses': [SIGNED_IN, OWN_COURSE],
  'POST /courses': [VERIFIED, OWN_COURSE],
  'POST /courses/join': [VERIFIED, COURSE],
  'GET /courses/:courseId': [MEMBERS, COURSE],
  'PATCH /courses/:courseId': [INSTRUCTOR],
  'GET /courses/:courseId/roster': [
    MEMBERS,
    'members courseId userId displayName role addedAt owner invitations',
  ],
  'POST /courses/:courseId/invitations': [INSTRUCTOR],
  'DELETE /courses/:courseId/invitations/:invitationId': [INSTRUCTOR],
  'PATCH /courses/:courseId/members/:userId': [INSTRUCTOR],
  'DELETE /courses/:courseId/members/:userId': [INSTRUCTOR],

  'GET /courses/:courseId/sessions': [MEMBERS, SESSION],
  'POST /courses/:courseId/sessions': [INSTRUCTOR],
  'GET /sessions/:sessionId': [LINK_HOLDERS, `${SESSION} meetingRef`],
  'DELETE /sessions/:sessionId': [INSTRUCTOR],
  'GET /sessions/:sessionId/classroom': [LINK_HOLDERS, CLASSROOM],
  'POST /sessions/:sessionId/start': [STAFF],
  'POST /sessions/:sessionId/end': [STAFF],
  'GET /sessions/:sessionId/chat': [ADMITTED, CHAT],
  'GET /sessions/:sessionId/breakouts': [
    ADMITTED,
    `session ${SESSION} role rooms sessionId roundId openedAt name helpFlag memberIds visitorNames`,
  ],
  'GET /sessions/:sessionId/breakouts/options': [STAFF],
  'GET /sessions/:sessionId/pushes': [ADMITTED, PUSH],
  'GET /sessions/:sessionId/pushes/:pushId/receipts': [STAFF],
  'POST /uploads': [VERIFIED, 'id fileUrl name size'],
  'GET /uploads/:uploadId': [ADMITTED],

  'GET /courses/:courseId/activities': [MEMBERS, ACTIVITY],
  'POST /courses/:courseId/activities': [INSTRUCTOR],
  'GET /activities/:activityId': [MEMBERS, QUESTIONS],
  'PUT /activities/:activityId': [INSTRUCTOR],
  'DELETE /activities/:activityId': [INSTRUCTOR],
  'POST /activities/:activityId/launch': [STAFF],
  'POST /activities/:activityId/close': [STAFF],
  'GET /activities/:activityId/progress': [STAFF],
  'POST /activities/:activityId/attempt': [['student'], QUESTIONS],
  'PATCH /activities/:activityId/attempt': [['student'], OWN_WORK],
  'POST /activities/:activityId/submissions': [['student'], OWN_WORK],
  'GET /activities/:activityId/submissions': [GRADERS],
  'GET /activities/:activityId/submissions/:submissionId': [GRADERS],
  'PATCH /activities/:activityId/submissions/:submissionId': [GRADERS],
  'POST /activities/:activityId/submissions/:submissionId/accept': [GRADERS],
  'POST /activities/:activityId/release': [GRADERS],

  'GET /sessions/:sessionId/attendance': [
    MEMBERS,
    `session ${SESSION} provisional ownOnly judgedFrom judgedTo students sessionId userId name status
     minutes participation talkSeconds chatCount handRaises responses score`,
  ],
  'GET /courses/:courseId/gradebook': [
    MEMBERS,
    `ownOnly activities id title type state totalPoints sessions heldAt students userId name email
     grades total possible participation`,
  ],
  'GET /courses/:courseId/gradebook.csv': [STAFF],

  'presence:join': [LINK_HOLDERS, 'atDoor'],
  'presence:leave': [LINK_HOLDERS],
  'lobby:admit': [STAFF],
  'lobby:admit-members': [STAFF],
  'lobby:deny': [STAFF],
  'lobby:auto-admit': [STAFF],
  'podium:take': [INSTRUCTOR],
  'hand:raise': [SPEAKERS],
  'hand:lower': [STAFF],
  'hand:call-on': [STAFF],
  'media:set': [SPEAKERS],
  'media:moderate': [STAFF],
  'media:mute-students': [STAFF],
  'media:lock-mics': [STAFF],
  'chat:message': [SPEAKERS, MESSAGE],

  'breakout:open': [STAFF],
  'breakout:move': [STAFF],
  'breakout:look-in': [STAFF],
  'breakout:close': [STAFF],
  'breakout:keep-open': [STAFF],
  'breakout:add-time': [STAFF],
  'breakout:stop-timer': [STAFF],
  'breakout:broadcast': [STAFF],
  'push:acknowledge': [ADMITTED],
  'help:ask': [SPEAKERS],
  'help:withdraw': [SPEAKERS],
  'help:take': [STAFF],
  'help:resolve': [STAFF],

  'video:ticket': [ADMITTED, 'ticket'],
  'video:fall-back': [ADMITTED],
  'video:move-class': [STAFF],
  'media:watch': [ADMITTED],
  'link:publish': [SPEAKERS],
  'link:answer': [ADMITTED],
  'link:candidate': [ADMITTED],
  'link:close': [ADMITTED],
};

/** The status and code that someone who may not use an operation gets. */
export function refusalFor(who, operationName) {
  if (operationName === 'POST /auth/passkey/verify') return '403 forbidden';
  if (who === 'signedOut') return '401 unauthenticated';
  if (operationName === 'GET /uploads/:uploadId') return '404 not_found';
  return `403 ${{ guest: 'unverified', removed: 'removed' }[who] ?? 'forbidden'}`;
}

/** Text in the scene, and the only people whom any answer or event may show it to. */
export const secretsOf = ({ course, classmate, people }, roomNameKey) => ({
  'the join code': [`"${course.joinCode}"`, STAFF],
  "a classmate's e-mail address": [classmate.user.email, STAFF],
  "the instructor's e-mail address": [people.instructor.user.email, STAFF],
  "a guest's e-mail address": [people.guest.user.email, ['guest']],
  'a launched activity': [PLANTED.quizTitle, MEMBERS],
  "a classmate's answer": [PLANTED.classmateAnswer, STAFF],
  'who is in the lobby': [people.waiting.id, ['waiting', ...STAFF]],
  'who is in the class': [classmate.id, ADMITTED],
  'an answer key': ['"correct":', STAFF],
  'an unreleased score': ['"autoScore":', STAFF],
  'a draft': [PLANTED.draftTitle, STAFF],
  'chat from before a visitor came': [PLANTED.earlyChat, MEMBERS],
  "another room's chat": [PLANTED.otherRoomChat, STAFF],
  "another room's push": [PLANTED.otherRoomPush, STAFF],
  'the meeting': ['"meetingRef":', ADMITTED],
  "a later class's meeting link": [PLANTED.meetingLink, INSTRUCTOR],
  'the key to video room names': [roomNameKey, []],
});
