import { ACTIVITIES } from '@/config/endpoints/activities';
import { api } from '@/services/api';
import { showFailure, showToast } from '@/services/feedback';
import { uploadFile } from '@/services/files';
import { discardKeptFile, findKeptFile } from '@/services/keptFiles';
import { refreshResources } from '@/services/queries';
import { listen } from '@/services/socket';
import {
  changeSheet,
  isOwnKey,
  noteForSheet,
  restoreSheets,
  sheetAt,
  sheetKey,
  useAnswerSheets,
} from '@/stores/answerSheets';
import { hasWorkToSend, isLateDraft, withNews } from '@/utils/answerSheet';
import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { SECOND } from '#rules/limits.js';

const AUTOSAVE_MS = 2 * SECOND;
const LONGEST_WAIT_MS = 20 * SECOND;

const sending = new Set();

/** An expired sign-in passes too: the answers go once the student has signed in again. */
const mayPass = (failure) => failure.transient || failure.status === 401;

const answersTo = (questionIds, answers) =>
  Object.fromEntries(questionIds.map((id) => [id, answers[id]]));

async function saveChanges(key, { activity, answers, changedAt }, questionIds) {
  const changes = answersTo(questionIds, answers);
  try {
    const submission = await api.patch(ACTIVITIES.attempt(activity.id), {
      answers: changes,
      changedAt: new Date(changedAt),
    });
    await changeSheet(key, (sheet) => {
      const unsaved = sheet.unsaved.filter((id) => sheet.answers[id] !== changes[id]);
      return withNews({ ...sheet, unsaved }, { submission });
    });
  } catch (failure) {
    if (failure.code !== 'conflict') throw failure;
    // The attempt ended meanwhile. These changes are submitted as of when they were made.
    const fresh = await api.get(ACTIVITIES.one(activity.id));
    if (!isOwnKey(key)) return;
    await changeSheet(key, (before) => {
      const sheet = withNews(before, fresh);
      return isLateDraft(sheet) ? sheet : { ...sheet, tappedAt: sheet.tappedAt ?? sheet.changedAt };
    });
  }
}

async function uploadAnswer(key, { activity, answers }, questionId) {
  const waiting = answers[questionId];
  const replaceWith = (answer, more) =>
    changeSheet(key, (sheet) =>
      sheet.answers[questionId] === waiting
        ? { answers: { ...sheet.answers, [questionId]: answer }, ...more }
        : {},
    );
  try {
    const bytes = await findKeptFile(waiting.keptAs);
    if (!bytes) throw new Error('It is no longer on this device.');
    if (!isOwnKey(key)) return;
    const { fileUrl, name, size } = await uploadFile({ ...waiting, ...bytes });
    await replaceWith({ fileUrl, name, size });
  } catch (failure) {
    if (mayPass(failure)) throw failure;
    // The other answers are still saved, and the student can attach another file and submit.
    await replaceWith(null, { tappedAt: null });
    showFailure(new Error(`${activity.title}: ${waiting.name} was not sent. ${failure.message}`));
  }
  await discardKeptFile(waiting.keptAs);
}

/** The server has the other answers, perhaps newer ones from a second device. */
async function sendSubmit(key, { activity, answers, unsaved, tappedAt }) {
  const submission = await api.post(ACTIVITIES.submissions(activity.id), {
    answers: answersTo(unsaved, answers),
    submittedAt: new Date(tappedAt),
  });
  await changeSheet(key, (sheet) =>
    withNews({ ...sheet, tappedAt: null, unsaved: [] }, { submission }),
  );
  showToast(
    submission.flagged ? 'Sent, and flagged for your teacher' : 'Answers sent',
    activity.title,
  );
  refreshResources();
}

function nextStep(key) {
  const sheet = sheetAt(key);
  if (!isOwnKey(key) || sheet.refusal || !hasWorkToSend(sheet)) return null;
  const ready = sheet.unsaved.filter((id) => !sheet.answers[id]?.keptAs);
  const fileId = sheet.unsaved.find((id) => sheet.answers[id]?.keptAs);
  if (ready.length > 0 && !sheet.tappedAt) return () => saveChanges(key, sheet, ready);
  return fileId ? () => uploadAnswer(key, sheet, fileId) : () => sendSubmit(key, sheet);
}

function noteFailure(key, failure) {
  if (mayPass(failure)) {
    const failures = (useAnswerSheets.getState().stalled[key]?.failures ?? 0) + 1;
    const waitMs = Math.min(SECOND * 2 ** failures, LONGEST_WAIT_MS) * Math.random();
    noteForSheet('stalled', key, { failures, retryAt: Date.now() + waitMs });
  } else {
    // Answers that the server finds fault with must open again, to be put right.
    const reopened = failure.code === 'invalid' && { tappedAt: null };
    changeSheet(key, () => ({ refusal: failure.message, ...reopened }));
    showFailure(new Error(`${sheetAt(key).activity.title} was not sent. ${failure.message}`));
  }
}

/** Sends what a sheet has waiting, one request at a time: changes, then files, then the submit. */
export async function sendSheet(key) {
  if (sending.has(key)) return;
  sending.add(key);
  try {
    for (let step = nextStep(key); step; step = nextStep(key)) {
      await step();
      noteForSheet('stalled', key, undefined);
    }
  } catch (failure) {
    if (isOwnKey(key)) noteFailure(key, failure);
  } finally {
    sending.delete(key);
  }
}

function sendSheets({ patiently }) {
  const { sheets, stalled } = useAnswerSheets.getState();
  for (const key of Object.keys(sheets)) {
    if (!(patiently && stalled[key]?.retryAt > Date.now())) sendSheet(key);
  }
}

async function followActivity(news) {
  refreshResources();
  const key = sheetKey(news.id);
  await restoreSheets();
  if (sheetAt(key)) await changeSheet(key, (sheet) => withNews(sheet, news));
}

/** Keeps sending the signed-in person's answers, on any screen, until the returned function is called. */
export function runSubmissionQueue() {
  const sendNow = () => restoreSheets().then(() => sendSheets({ patiently: false }), showFailure);
  sendNow();
  const timer = setInterval(() => sendSheets({ patiently: true }), AUTOSAVE_MS);
  const stops = [
    () => clearInterval(timer),
    listen('connect', sendNow),
    listen(ACTIVITY_EVENTS.launched, followActivity),
    listen(ACTIVITY_EVENTS.changed, followActivity),
  ];
  return () => stops.forEach((stop) => stop());
}
