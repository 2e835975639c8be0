import { useEffect } from 'react';

import { runSubmissionQueue } from '@/services/submissionQueue';
import { warnBeforeUnload } from '@/services/unloadWarning';
import { useAccount } from '@/stores/account';
import { ownSheets, useAnswerSheets } from '@/stores/answerSheets';
import { hasWorkToSend } from '@/utils/answerSheet';

const isOnItsWay = (sheet) => hasWorkToSend(sheet) && !sheet.refusal;

/** Call once in the signed-in app, so that waiting answers are sent with no runner open. */
export function useSubmissionQueue() {
  const userId = useAccount((account) => account.user?.id);
  const waiting = useAnswerSheets(({ sheets }) => ownSheets(sheets).some(isOnItsWay));
  useEffect(() => runSubmissionQueue(), [userId]);
  useEffect(() => (waiting ? warnBeforeUnload() : undefined), [waiting]);
}
