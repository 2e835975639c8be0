import { useEffect } from 'react';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { KIND_ICONS } from '@/components/pushes/kinds';
import { buzz } from '@/services/haptics';
import { openPanel } from '@/stores/classroom';
import { markPushesSeen, markPushSeen, useNewestUnseen, useUnseenCount } from '@/stores/pushes';
import { summaryOf } from '#rules/pushes.js';

const NOTICE_LETTERS = 100;

function shortened(text) {
  const letters = [...text];
  return letters.length > NOTICE_LETTERS ? `${letters.slice(0, NOTICE_LETTERS).join('')}…` : text;
}

function showAll() {
  markPushesSeen();
  openPanel('pushes');
}

/** Announces the newest push, and stays until it is opened or dismissed. */
export function PushNotice() {
  const push = useNewestUnseen();
  const others = useUnseenCount() - 1;
  useEffect(() => {
    if (push?.id) buzz();
  }, [push?.id]);

  if (!push) return null;
  return (
    <Notice
      key={push.id}
      icon={KIND_ICONS[push.kind]}
      message={`${push.senderName}: ${shortened(summaryOf(push))}`}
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
