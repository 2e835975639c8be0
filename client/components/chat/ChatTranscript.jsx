import { View } from 'react-native';

import { Bubbles } from '@/components/chat/Bubble';
import { EarlierButton } from '@/components/chat/EarlierButton';
import { Fetched } from '@/components/Fetched';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTranscript } from '@/hooks/useConversation';
import { themed } from '@/hooks/useTheme';

/** A room's stored chat, to read. Whatever holds it does the scrolling. */
export function ChatTranscript({ sessionId, roomId }) {
  const styles = useStyles();
  const query = useTranscript(sessionId, roomId);
  return (
    <Fetched query={query}>
      {(messages) =>
        messages.length === 0 ? (
          <Text color="muted">No messages in this room.</Text>
        ) : (
          <View style={styles.ground}>
            {query.hasNextPage && (
              <EarlierButton
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
            <Bubbles messages={messages} />
          </View>
        )
      }
    </Fetched>
  );
}

const useStyles = themed((colors) => ({
  ground: {
    padding: SPACE.medium,
    paddingTop: 0,
    borderRadius: RADIUS.header,
    backgroundColor: colors.well,
  },
}));
