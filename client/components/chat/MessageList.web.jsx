import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Bubbles } from '@/components/chat/Bubble';
import { EarlierButton } from '@/components/chat/EarlierButton';
import { SPACE } from '@/constants/theme';
import { LIMITS } from '#rules/limits.js';

const startOfLastPage = (messages) => messages.at(-LIMITS.chatPage - 1)?.id ?? 0;

/**
 * In browsers an inverted list is read out, copied and scrolled by keys backwards. A reversed
 * column rests on its end just as well, and keeps the messages in order.
 */
export function MessageList({ messages, hasOlder, loadingOlder, loadOlder }) {
  const list = useRef(null);
  const [foldedUpTo, setFoldedUpTo] = useState(() => startOfLastPage(messages));
  const folded = messages.filter(({ id }) => id <= foldedUpTo);
  const newest = messages.at(-1);
  useEffect(() => {
    if (!newest.sentAt) list.current.scrollTo({ y: 0, animated: false });
  }, [newest]);

  function showEarlier() {
    setFoldedUpTo(startOfLastPage(folded));
    if (folded.length === 0) loadOlder();
  }

  return (
    <ScrollView
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      style={styles.fromTheEnd}
      contentContainerStyle={styles.messages}
    >
      {(hasOlder || folded.length > 0) && (
        <EarlierButton busy={loadingOlder} onPress={showEarlier} />
      )}
      <Bubbles messages={messages.slice(folded.length)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fromTheEnd: { flexDirection: 'column-reverse' },
  messages: { padding: SPACE.medium },
});
