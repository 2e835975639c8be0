import { useEffect } from 'react';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { KIND_ICONS } from '@/components/pushes/kinds';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { buzz } from '@/services/haptics';
import { openPanel } from '@/stores/classroom';
import { markPushesSeen, markPushSeen, useNewestUnseen, useUnseenCount } from '@/stores/pushes';
import { summaryOf } from '#rules/pushes.js';

const NOTICE_LETTERS = { usual: 100, narrow: 45 };

function shortened(text, most) {
  const letters = [...text];
  return letters.length > most ? `${letters.slice(0, most).join('')}…` : text;
}

function showAll() {
  markPushesSeen();
  openPanel('pushes');
}

/** Announces the newest push, and stays until it is opened or dismissed. */
export function PushNotice() {
  const push = useNewestUnseen();
  const others = useUnseenCount() - 1;
  const letters = NOTICE_LETTERS[useIsNarrow() ? 'narrow' : 'usual'];
  useEffect(() => {
    if (push?.id) buzz();
  }, [push?.id]);

  if (!push) return null;
  return (
    <Notice
      key={push.id}
      icon={KIND_ICONS[push.kind]}
      message={`${push.senderName}: ${shortened(summaryOf(push), letters)}`}
      detail={others > 0 && `and ${others} more`}
      action={{ label: 'Open', 'aria-label': 'Open broadcasts', onPress: showAll }}
    >
      <IconButton
        label="Dismiss broadcast"
        icon="close"
        color="noticeText"
        onPress={() => markPushSeen(push.id)}
      />
    </Notice>
  );
}
