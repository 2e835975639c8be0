import { useState } from 'react';

import { sendDraft, usePushDraft } from '@/stores/pushDraft';
import { pushContentSchema } from '#rules/pushes.js';

/** Sends the draft to these rooms. `problem` says why the last try failed, until something changes. */
export function usePushForm(roomIds, onSent) {
  const { body, file, upload } = usePushDraft();
  const [sending, setSending] = useState(false);
  const [failed, setFailed] = useState(null);
  const content = { roomIds, body, fileUrl: file?.fileUrl };
  const version = JSON.stringify(content);

  async function submit() {
    setFailed(null);
    setSending(true);
    try {
      await sendDraft(pushContentSchema.validateSync(content));
      onSent();
    } catch ({ message }) {
      setFailed({ message, version });
    }
    setSending(false);
  }

  return {
    body,
    sending,
    awaitingFile: Boolean(upload?.picked),
    problem: failed?.version === version ? failed.message : null,
    submit,
  };
}
