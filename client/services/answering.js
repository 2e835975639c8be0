import { randomUUID } from 'expo-crypto';

import { ACTIVITIES } from '@/config/endpoints/activities';
import { api } from '@/services/api';
import { pickFile } from '@/services/files';
import { discardKeptFile, keepFile } from '@/services/keptFiles';
import { serverNow } from '@/services/serverClock';
import { sendSheet } from '@/services/submissionQueue';
import { changeSheet, isOwnKey, restoreSheets, sheetAt, sheetKey } from '@/stores/answerSheets';
import { stampFor, withNews } from '@/utils/answerSheet';

async function takeIn(activityId, request) {
  const key = sheetKey(activityId);
  const [activity] = await Promise.all([request, restoreSheets()]);
  // Staff get the activity without a submission, and have no sheet.
  if ('submission' in activity && isOwnKey(key)) {
    await changeSheet(key, (sheet) => withNews({ ...sheet, refusal: null }, activity));
  }
  return activity;
}

export const fetchWork = (activityId) => takeIn(activityId, api.get(ACTIVITIES.one(activityId)));

export const startWork = (activityId) =>
  takeIn(activityId, api.post(ACTIVITIES.attempt(activityId)));

export async function setAnswer(key, questionId, answer) {
  const replaced = sheetAt(key).answers[questionId];
  await changeSheet(key, (sheet) => ({
    answers: { ...sheet.answers, [questionId]: answer },
    unsaved: [...new Set([...sheet.unsaved, questionId])],
    changedAt: stampFor(sheet, serverNow()),
    refusal: null,
  }));
  if (replaced?.keptAs) await discardKeptFile(replaced.keptAs);
}

/** Asks for a file and keeps a copy that outlasts a restart. Resolves to the answer, or to null. */
export async function pickFileAnswer() {
  const picked = await pickFile();
  if (!picked) return null;
  const keptAs = randomUUID();
  await keepFile(keptAs, picked).catch(() => {
    throw new Error('That file could not be kept on this device. Free some space and try again.');
  });
  return { keptAs, name: picked.name, size: picked.size, mimeType: picked.mimeType };
}

/** The tap is stored before anything is sent, so that it survives whatever happens next. */
export async function queueSubmit(key) {
  await changeSheet(key, (sheet) => {
    const tappedAt = sheet.tappedAt ?? stampFor(sheet, serverNow());
    return { tappedAt, changedAt: tappedAt, refusal: null };
  });
  await sendSheet(key);
}

export async function sendAgain(key) {
  await changeSheet(key, () => ({ refusal: null }));
  await sendSheet(key);
}
