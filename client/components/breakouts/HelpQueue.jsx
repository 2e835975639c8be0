import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { TimeSince } from '@/components/breakouts/clocks';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useSteadyList } from '@/hooks/useSteadyList';
import { resolveHelp, takeHelp } from '@/services/breakouts';
import { useHelpQueue, useRoom } from '@/stores/breakouts';
import { openPanel, useClassroom } from '@/stores/classroom';

function statusOf(help, myId) {
  if (!help) return 'No longer needs help';
  if (!help.takenBy) return `Asked by ${help.askedBy}`;
  return `Taken by ${help.takenBy.userId === myId ? 'you' : help.takenBy.name}`;
}

function Request({ roomId }) {
  const room = useRoom(roomId);
  const myId = useClassroom((state) => state.me?.userId);
  if (!room) return null;
  const { name, help } = room;
  const waiting = Boolean(help) && !help.takenBy;
  return (
    <Stack role="listitem" gap="small" style={styles.request}>
      <Row>
        <Text variant="cardTitle" color="berry" numberOfLines={1} style={styles.fill}>
          {name}
        </Text>
        {help && (
          <Text variant="label" color={waiting ? 'danger' : 'muted'}>
            {waiting ? 'Waiting' : 'Open for'} <TimeSince moment={help.askedAt} />
          </Text>
        )}
      </Row>
      <Row>
        <Text variant="secondary" color="muted" numberOfLines={2} style={styles.fill}>
          {statusOf(help, myId)}
        </Text>
        <Button
          compact
          kind="quiet"
          label="Resolve"
          aria-label={`Resolve ${name}`}
          disabled={!help}
          onPress={() => resolveHelp(roomId)}
        />
        <Button
          compact
          label="Go help"
          aria-label={`Go help ${name}`}
          disabled={!waiting}
          onPress={() => takeHelp(roomId)}
        />
      </Row>
      <Divider />
    </Stack>
  );
}

/** The one queue that all staff share, oldest first. */
export function HelpQueue() {
  const queue = useHelpQueue();
  const [roomIds] = useSteadyList(queue.map((room) => room.id));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="list">
        {roomIds.map((roomId) => (
          <Request key={roomId} roomId={roomId} />
        ))}
      </View>
      {queue.length === 0 && (
        <BlankSlate icon="help-buoy-outline" title="Nobody is waiting for help" />
      )}
      <Button kind="link" label="See all rooms" onPress={() => openPanel('breakouts')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.large },
  request: { paddingTop: SPACE.medium },
  fill: { flex: 1 },
});
