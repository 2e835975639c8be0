import { useEffect, useRef, useState } from 'react';

import { showFailure } from '@/services/feedback';
import { sendDraft, usePushDraft } from '@/stores/pushDraft';
import { pushContentSchema } from '#rules/pushes.js';

const SAFE_TO_RETRY = 'Send it again. Nobody will get it twice.';

/** Sends the draft to these rooms. `problem` says why the last try failed, until something changes. */
export function usePushForm(roomIds, onSent) {
  const { body, file, upload } = usePushDraft();
  const [sending, setSending] = useState(false);
  const [failed, setFailed] = useState(null);
  const content = { roomIds, body, fileUrl: file?.fileUrl };
  const version = JSON.stringify(content);
  const showing = useRef(false);
  useEffect(() => {
    showing.current = true;
    return () => void (showing.current = false);
  }, []);

  async function submit() {
    setFailed(null);
    setSending(true);
    try {
      await sendDraft(pushContentSchema.validateSync(content));
      onSent();
    } catch ({ message, transient }) {
      setFailed({ version, problem: { message, detail: transient && SAFE_TO_RETRY } });
      if (!showing.current)
        showFailure({ message: `Your broadcast may not have gone. ${message}` });
    }
    setSending(false);
  }

  return {
    sending,
    awaitingFile: Boolean(upload?.picked),
    problem: failed?.version === version ? failed.problem : null,
    submit,
  };
}
