import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Bubble } from '@/components/chat/Bubble';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { EarlierButton } from '@/components/chat/EarlierButton';
import { SPACE } from '@/constants/theme';
import { useConversation } from '@/hooks/useConversation';
import { themed } from '@/hooks/useTheme';
import { useRoom, useRound } from '@/stores/breakouts';

function useAudience(roomId) {
  const room = useRoom(roomId);
  const roomsAreOpen = useRound() !== null;
  return room?.name ?? (roomsAreOpen ? 'the main room' : 'everyone');
}

function Messages({ newestFirst, hasOlder, loadingOlder, loadOlder }) {
  const styles = useStyles();
  const list = useRef(null);
  const [newest] = newestFirst;
  useEffect(() => {
    if (!newest.sentAt) list.current.scrollToOffset({ offset: 0 });
  }, [newest]);
  return (
    <FlatList
      inverted
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={newestFirst}
      initialNumToRender={20}
      keyExtractor={({ id, clientId }) => String(id ?? clientId)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      renderItem={({ item, index }) => (
        <Bubble message={item} follows={newestFirst[index + 1]?.userId === item.userId} />
      )}
      ListFooterComponent={hasOlder && <EarlierButton busy={loadingOlder} onPress={loadOlder} />}
    />
  );
}

export function ChatPanel() {
  const styles = useStyles();
  const conversation = useConversation();
  const audience = useAudience(conversation.roomId);
  return (
    <>
      <View style={styles.ground}>
        {conversation.newestFirst.length > 0 ? (
          <Messages {...conversation} />
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={styles.blank}>
            <BlankSlate
              icon="chatbubbles-outline"
              title="No messages yet"
              detail={`What you write here goes to ${audience}, and is kept with the class.`}
            />
          </ScrollView>
        )}
      </View>
      <ChatComposer audience={audience} />
    </>
  );
}

const useStyles = themed((colors) => ({
  ground: { flex: 1, backgroundColor: colors.well },
  messages: { paddingVertical: SPACE.small, paddingHorizontal: SPACE.medium },
  blank: { flexGrow: 1, justifyContent: 'center' },
}));
