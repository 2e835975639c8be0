import { Keyboard, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { MessageList } from '@/components/chat/MessageList';
import { Text } from '@/components/Text';
import { useConversation } from '@/hooks/useConversation';
import { useSize } from '@/hooks/useSize';
import { themed } from '@/hooks/useTheme';
import { useRoom, useRound } from '@/stores/breakouts';

const ROOM_FOR_PICTURE = 280;

function useAudience(roomId) {
  const room = useRoom(roomId);
  const roomsAreOpen = useRound() !== null;
  return room?.name ?? (roomsAreOpen ? 'the main room' : 'everyone');
}

/** A tap here puts the keyboard away, which on an iPhone has no key for that. */
function NoMessages({ audience }) {
  const styles = useStyles();
  const [{ height }, onLayout] = useSize();
  return (
    <View style={styles.blank} onLayout={onLayout} onTouchEnd={() => Keyboard.dismiss()}>
      {height >= ROOM_FOR_PICTURE ? (
        <BlankSlate
          icon="chatbubbles-outline"
          title="No messages yet"
          detail={`What you write here goes to ${audience}, and is kept with the class.`}
        />
      ) : (
        <Text color="muted" centered>
          No messages yet
        </Text>
      )}
    </View>
  );
}

export function ChatPanel() {
  const styles = useStyles();
  const conversation = useConversation();
  const audience = useAudience(conversation.roomId);
  return (
    <>
      <View style={styles.ground}>
        {conversation.messages.length > 0 ? (
          <MessageList key={conversation.roomId} {...conversation} />
        ) : (
          <NoMessages audience={audience} />
        )}
      </View>
      <ChatComposer audience={audience} />
    </>
  );
}

const useStyles = themed((colors) => ({
  ground: { flex: 1, backgroundColor: colors.well },
  blank: { flex: 1, overflow: 'hidden', justifyContent: 'center' },
}));
