import { Meter } from '@/components/Meter';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRoomActivity } from '@/stores/activities';
import { shareDone } from '#rules/progress.js';

/** On a monitor card: how far those now in this room are. The bar also moves with saved answers. */
export function RoomProgress({ roomId }) {
  const activity = useRoomActivity(roomId);
  if (!activity) return null;
  const room = activity.rooms.find((each) => each.roomId === roomId);
  return (
    <Stack gap="tight">
      <Text variant="caption" numberOfLines={1}>
        {room.submitted} of {room.assigned} submitted
      </Text>
      <Meter
        label={`Answered in ${activity.title}`}
        value={shareDone(room, activity.questionCount)}
        max={1}
        color={room.submitted === room.assigned ? 'success' : 'berry'}
      />
      <Text variant="caption" color="muted" numberOfLines={1}>
        {activity.state !== 'launched' && 'Closed · '}
        {activity.title}
      </Text>
    </Stack>
  );
}
