import { useEffect } from 'react';

import { runSubmissionQueue } from '@/services/submissionQueue';
import { useAccount } from '@/stores/account';

/** Call once in the signed-in app, so that waiting answers are sent with no runner open. */
export function useSubmissionQueue() {
  const userId = useAccount((account) => account.user?.id);
  useEffect(() => runSubmissionQueue(), [userId]);
}
