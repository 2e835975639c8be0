import { View } from 'react-native';

import { submittedText } from '@/components/breakouts/wording';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { useRoomWork } from '@/hooks/useRoomWork';

/** How far those now in this room are with its activity. */
export function RoomProgress({ roomId }) {
  const work = useRoomWork(roomId);
  if (!work) return null;
  const unfinished = work.open ? 'berry' : 'muted';
  const color = work.submitted === work.assigned ? 'success' : unfinished;
  return (
    <View>
      <Text variant="caption" color={color} numberOfLines={1}>
        {submittedText(work)}
      </Text>
      <Meter label={`Answered in ${work.title}`} value={work.share} max={1} color={color} />
    </View>
  );
}
