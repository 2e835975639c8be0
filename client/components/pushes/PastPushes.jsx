import { Fetched } from '@/components/Fetched';
import { PushCard } from '@/components/pushes/PushCard';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRoomPushes } from '@/hooks/usePushHistory';

/** What was sent to a breakout room, for its members and for staff. */
export function PastPushes({ sessionId, roomId }) {
  return (
    <Fetched query={useRoomPushes(sessionId, roomId)}>
      {(pushes) => (
        <Stack>
          {pushes.length === 0 && <Text color="muted">Nothing was sent to this room.</Text>}
          {pushes.map((push) => (
            <PushCard key={push.id} push={push} />
          ))}
        </Stack>
      )}
    </Fetched>
  );
}
