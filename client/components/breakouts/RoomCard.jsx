import { memo } from 'react';
import { View } from 'react-native';

import { flagOf } from '@/components/breakouts/flags';
import { RoomPeople } from '@/components/breakouts/RoomPeople';
import { RoomProgress } from '@/components/breakouts/RoomProgress';
import { headcountOf } from '@/components/breakouts/wording';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardLine } from '@/components/CardLine';
import { Icon } from '@/components/Icon';
import { RoomReceipt } from '@/components/pushes/RoomReceipt';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { joinRoom, lookIn } from '@/services/breakouts';
import { setRoomSelected, useIsRoomSelected, useRoom } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';

function Visiting({ room: { id, name } }) {
  const styles = useStyles();
  const inside = useClassroom((state) => state.me?.roomId === id);
  const watching = useClassroom((state) => state.me?.lookingInRoomId === id);
  return (
    <>
      <Button
        compact
        kind={watching ? 'confirm' : 'quiet'}
        label={watching ? 'Stop' : 'Look in'}
        aria-label={`${watching ? 'Stop looking in' : 'Look in'} on ${name}`}
        disabled={inside}
        style={styles.visit}
        onPress={() => lookIn(watching ? null : id)}
      />
      <Button
        compact
        kind={inside ? 'confirm' : 'quiet'}
        label={inside ? 'Leave' : 'Join'}
        aria-label={`${inside ? 'Leave' : 'Join'} ${name}`}
        style={styles.visit}
        onPress={() => joinRoom(inside ? null : id)}
      />
    </>
  );
}

/**
 * One room, live. It reads its own state, so that other rooms' news does not redraw it, and each
 * line keeps its space when empty, so that its own news does not move the cards below.
 */
export const RoomCard = memo(function RoomCard({ roomId, concern, large, onInspect }) {
  const styles = useStyles();
  const room = useRoom(roomId);
  const selected = useIsRoomSelected(roomId);
  const { name, members, help, chatLine } = room;
  return (
    <Card
      role="group"
      aria-label={name}
      style={[
        styles.card,
        large && styles.large,
        help && !help.takenBy && styles.calling,
        selected && styles.selected,
      ]}
    >
      <Row style={styles.heading}>
        <Touchable
          role="checkbox"
          aria-label={`Select ${name}`}
          aria-checked={selected}
          style={styles.title}
          onPress={() => setRoomSelected(roomId, !selected)}
        >
          <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} color="berry" />
          <View style={styles.words}>
            <Text variant="cardTitle" color="berry" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {headcountOf(members)}
            </Text>
          </View>
        </Touchable>
        <Visiting room={room} />
      </Row>
      <RoomPeople room={room} flag={flagOf(room, concern)} onPress={() => onInspect({ roomId })} />
      <CardLine icon="chatbubble-outline" color={chatLine ? 'text' : 'muted'}>
        {chatLine ? `${chatLine.name}: ${chatLine.body}` : 'No chat yet'}
      </CardLine>
      <Row style={styles.work}>
        <Stack grow>
          <RoomReceipt roomId={roomId} />
        </Stack>
        <RoomProgress roomId={roomId} />
      </Row>
    </Card>
  );
});

const useStyles = themed((colors) => ({
  card: {
    gap: 2,
    // Closer together than other cards, as a phone has room for so few.
    margin: -SPACE.tight,
    paddingVertical: SPACE.tight,
    paddingHorizontal: SPACE.small,
    borderWidth: 2,
    borderColor: colors.card,
  },
  large: {
    gap: SPACE.tight,
    margin: -2,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.large,
  },
  calling: { borderColor: colors.danger },
  selected: { borderColor: colors.berry },
  heading: { gap: SPACE.tight, marginRight: -SPACE.tight },
  title: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  // Wide enough for either of its labels, so that a tap moves nothing.
  visit: { minWidth: 62, paddingHorizontal: SPACE.tight },
  work: { minHeight: 22 },
}));
