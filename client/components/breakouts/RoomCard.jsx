import { memo } from 'react';

import { RoomProgress } from '@/components/activities/RoomProgress';
import { Badge } from '@/components/Badge';
import { CardLine } from '@/components/breakouts/CardLine';
import { TimeSince } from '@/components/breakouts/clocks';
import { flagOf, FLAGS } from '@/components/breakouts/flags';
import { RoomPeople } from '@/components/breakouts/RoomPeople';
import { RoomTalk } from '@/components/breakouts/RoomTalk';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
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

function Flag({ room, concern }) {
  const flag = flagOf(room, concern);
  if (flag !== FLAGS.help) return flag && <Badge {...flag} />;
  return (
    <Badge
      {...flag}
      label={
        <>
          Help · <TimeSince moment={room.help.askedAt} />
        </>
      }
    />
  );
}

function Visiting({ room: { id, name } }) {
  const inside = useClassroom((state) => state.me?.roomId === id);
  const watching = useClassroom((state) => state.me?.lookingInRoomId === id);
  return (
    <>
      <Button
        compact
        kind={watching ? 'confirm' : 'quiet'}
        icon={watching ? 'eye-off' : 'eye-outline'}
        label={watching ? 'Stop' : 'Look in'}
        aria-label={`${watching ? 'Stop looking in' : 'Look in'} on ${name}`}
        disabled={inside}
        onPress={() => lookIn(watching ? null : id)}
      />
      <Button
        compact
        kind={inside ? 'confirm' : 'quiet'}
        icon={inside ? 'exit' : 'enter-outline'}
        label={inside ? 'Leave' : 'Join'}
        aria-label={`${inside ? 'Leave' : 'Join'} ${name}`}
        onPress={() => joinRoom(inside ? null : id)}
      />
    </>
  );
}

/**
 * One room, live. It reads its own state, so that other rooms' news does not redraw it, and each
 * line keeps its space when empty, so that its own news does not move the cards below.
 */
export const RoomCard = memo(function RoomCard({ roomId, concern, onInspect }) {
  const styles = useStyles();
  const room = useRoom(roomId);
  const selected = useIsRoomSelected(roomId);
  const { name, help, chatLine } = room;
  return (
    <Card
      role="group"
      aria-label={name}
      style={[styles.card, help && !help.takenBy && styles.calling, selected && styles.selected]}
    >
      <Row>
        <Touchable
          role="checkbox"
          aria-label={`Select ${name}`}
          aria-checked={selected}
          style={styles.title}
          onPress={() => setRoomSelected(roomId, !selected)}
        >
          <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} color="berry" />
          <Text variant="cardTitle" color="berry" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Touchable>
        <Flag room={room} concern={concern} />
      </Row>
      <RoomPeople room={room} onPress={() => onInspect({ roomId })} />
      <RoomTalk room={room} />
      <CardLine icon="chatbubble-outline" color={chatLine ? 'text' : 'muted'}>
        {chatLine ? `${chatLine.name}: ${chatLine.body}` : 'No chat yet'}
      </CardLine>
      <RoomReceipt roomId={roomId} />
      <Row>
        <Stack grow>
          <RoomProgress roomId={roomId} />
        </Stack>
        <Visiting room={room} />
      </Row>
    </Card>
  );
});

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.tight,
    paddingTop: 0,
    paddingBottom: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderWidth: 2,
    borderColor: colors.card,
  },
  calling: { borderColor: colors.danger },
  selected: { borderColor: colors.berry },
  title: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  name: { flexShrink: 1 },
}));
