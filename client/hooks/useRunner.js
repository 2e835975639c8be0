import { useCallback } from 'react';

import { ACTIVITIES } from '@/config/endpoints/activities';
import { useChange, useResource } from '@/hooks/useResource';
import { useServerNow } from '@/hooks/useServerNow';
import { fetchWork, queueSubmit, sendAgain, setAnswer, startWork } from '@/services/answering';
import { askToConfirm } from '@/services/feedback';
import { ownSheets, sheetKey, useAnswerSheets } from '@/stores/answerSheets';
import { isWorthKeeping, phaseOf } from '@/utils/answerSheet';
import { countOf } from '@/utils/wording';
import { answeredCount } from '#rules/answers.js';
import { SECOND } from '#rules/limits.js';

/** An activity's query, and its `sheet` if this device has one, which needs no connection. */
export function useWork(activityId) {
  const path = ACTIVITIES.one(activityId);
  const key = sheetKey(activityId);
  const query = useResource(path, { queryKey: [path, key], queryFn: () => fetchWork(activityId) });
  const sheet = useAnswerSheets((state) => state.sheets[key]);
  const refused = query.error && !query.error.transient;
  const nowStaff = query.data && !('submission' in query.data);
  return { query, sheet: refused || nowStaff ? undefined : sheet };
}

export function useRunner(sheet) {
  const { activity, answers } = sheet;
  const key = sheetKey(activity.id);
  const starting = useChange(() => startWork(activity.id));

  async function submit() {
    const blanks = activity.questionCount - answeredCount(answers);
    const question = {
      title: `Submit with ${countOf(blanks, 'question')} unanswered?`,
      message: 'You cannot change your answers afterwards.',
      confirmLabel: 'Submit anyway',
      cancelLabel: 'Keep working',
    };
    if (blanks === 0 || (await askToConfirm(question))) await queueSubmit(key);
  }

  return {
    phase: phaseOf(sheet, useServerNow(SECOND)),
    offline: useAnswerSheets((state) => Boolean(state.stalled[key])),
    unstored: useAnswerSheets((state) => Boolean(state.unstored[key])),
    starting: starting.isPending,
    start: () => starting.mutate(),
    answer: useCallback((questionId, value) => setAnswer(key, questionId, value), [key]),
    submit,
    retry: () => sendAgain(key),
  };
}

/** The sheets on this device that the student has begun and the server has not had in full. */
export function useUnfinishedSheets() {
  const sheets = useAnswerSheets((state) => state.sheets);
  const now = useServerNow(5 * SECOND);
  return ownSheets(sheets)
    .filter((sheet) => isWorthKeeping(sheet, now))
    .filter((sheet) => sheet.activity.submission || sheet.changedAt);
}
