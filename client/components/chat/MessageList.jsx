import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Bubble, keyOfMessage } from '@/components/chat/Bubble';
import { EarlierButton } from '@/components/chat/EarlierButton';
import { List } from '@/components/List';
import { SPACE } from '@/constants/theme';

const KEEP_READERS_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Rests on the newest message, unless the reader has scrolled back. Sending returns to it. */
export function MessageList({ messages, hasOlder, loadingOlder, loadOlder }) {
  const list = useRef(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const [newest] = newestFirst;
  useEffect(() => {
    if (!newest.sentAt) list.current.scrollToOffset({ offset: 0 });
  }, [newest]);
  return (
    <List
      inverted
      ref={list}
      role="log"
      aria-label="Messages"
      data={newestFirst}
      initialNumToRender={20}
      keyExtractor={keyOfMessage}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_READERS_PLACE}
      contentContainerStyle={styles.messages}
      renderItem={({ item, index }) => <Bubble message={item} previous={newestFirst[index + 1]} />}
      ListFooterComponent={hasOlder && <EarlierButton busy={loadingOlder} onPress={loadOlder} />}
    />
  );
}

const styles = StyleSheet.create({ messages: { padding: SPACE.medium } });
