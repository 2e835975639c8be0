import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChatTranscript } from '@/components/chat/ChatTranscript';
import { ChipChoice } from '@/components/Chip';
import { Fetched } from '@/components/Fetched';
import { PastPushes } from '@/components/pushes/PastPushes';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { usePastRooms } from '@/hooks/useBreakoutHistory';
import { useClassroom } from '@/stores/classroom';
import { whenText } from '@/utils/wording';

/** Rooms of different rounds may share a name, so then each says which round it is from. */
function optionsFor(rooms) {
  const roundIds = [...new Set(rooms.map((room) => room.roundId))];
  const labelOf = ({ name, roundId }) =>
    roundIds.length > 1 ? `${name} · round ${roundIds.length - roundIds.indexOf(roundId)}` : name;
  return [
    { value: null, label: 'Main room' },
    ...rooms.map((room) => ({ value: room.id, label: labelOf(room) })),
  ];
}

/** The chat and pushes of the main room and of each of `rooms`, to read. */
export function ClassNotes({ sessionId, rooms, firstRoomId = null }) {
  const [roomId, setRoomId] = useState(firstRoomId);
  const room = rooms.find(({ id }) => id === roomId);
  return (
    <Stack gap="large">
      {rooms.length > 0 && (
        <ScrollView horizontal>
          <ChipChoice
            label="Room"
            options={optionsFor(rooms)}
            value={roomId}
            onChange={setRoomId}
          />
        </ScrollView>
      )}
      <Stack key={roomId}>
        {room && (
          <>
            <Text variant="secondary" color="muted" numberOfLines={4}>
              Opened at {whenText(room.openedAt, 'p')} ·{' '}
              {room.visitorNames.join(', ') || 'Nobody joined'}
            </Text>
            <PastPushes sessionId={sessionId} roomId={roomId} />
          </>
        )}
        <Text role="heading" variant="cardTitle" color="berry">
          Chat
        </Text>
        <ChatTranscript sessionId={sessionId} roomId={roomId} />
      </Stack>
    </Stack>
  );
}

/** The same notes during class, starting at the latest room, for reporting back. */
export function NotesPanel() {
  const sessionId = useClassroom((state) => state.session?.id);
  const query = usePastRooms(sessionId);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
      <Fetched query={query}>
        {({ rooms }) => (
          <ClassNotes sessionId={sessionId} rooms={rooms} firstRoomId={rooms[0]?.id} />
        )}
      </Fetched>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACE.large, paddingTop: SPACE.tight } });
