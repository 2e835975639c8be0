import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { ActionBar } from '@/components/breakouts/ActionBar';
import { MicLockNotice } from '@/components/breakouts/MicLockNotice';
import { PlannedRoom } from '@/components/breakouts/PlannedRoom';
import { PlanSettings } from '@/components/breakouts/PlanSettings';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { Fetched } from '@/components/Fetched';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { usePlanOptions } from '@/hooks/useBreakoutHistory';
import { useRoomPlanner } from '@/hooks/useRoomPlanner';
import { useClassroom } from '@/stores/classroom';
import { countOf } from '@/utils/wording';
import { tooFewLinks } from '#rules/breakouts.js';
import { LIMITS } from '#rules/limits.js';

const UNASSIGNED = { id: null, name: 'Unassigned' };

function MoveBar({ planner }) {
  const places = planner.method === 'manual' ? [...planner.rooms, UNASSIGNED] : planner.rooms;
  return (
    <ActionBar>
      <IconButton
        label="Clear selection"
        icon="close"
        style={styles.clear}
        onPress={() => planner.select([])}
      />
      <Text variant="label">Move {planner.selectedIds.length} to</Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.fill}>
        <Row>
          {places.map(({ id, name }) => (
            <Button
              key={id}
              compact
              kind="confirm"
              label={name}
              aria-label={`Move to ${name}`}
              onPress={() => planner.moveSelected(id)}
            />
          ))}
        </Row>
      </ScrollView>
    </ActionBar>
  );
}

function OpenBar({ planner }) {
  const { rooms, unassigned } = planner;
  const sizes = rooms.map((room) => room.members.length);
  const range = [...new Set([Math.min(...sizes), Math.max(...sizes)])].join(' to ');
  return (
    <ActionBar>
      <View style={styles.fill}>
        <Text variant="label">{countOf(planner.studentCount, 'student')}</Text>
        <Text variant="secondary" color={unassigned.length > 0 ? 'warning' : 'muted'}>
          {unassigned.length > 0 ? `${unassigned.length} without a room` : `${range} in each room`}
        </Text>
      </View>
      <Button
        compact
        label={`Open ${rooms.length} rooms`}
        busy={planner.opening}
        disabled={!planner.isValid}
        onPress={planner.open}
      />
    </ActionBar>
  );
}

function Plan({ options }) {
  const planner = useRoomPlanner(options);
  const Bar = planner.selectedIds.length > 0 ? MoveBar : OpenBar;
  return (
    <View style={styles.fill}>
      <CardGrid
        data={planner.rooms}
        minCardWidth={280}
        contentContainerStyle={styles.cards}
        initialNumToRender={4}
        windowSize={5}
        renderCard={(room) => <PlannedRoom room={room} planner={planner} />}
        ListHeaderComponent={
          <Stack gap="large">
            <MicLockNotice />
            <PlanSettings planner={planner} options={options} />
            {planner.method === 'manual' && (
              <PlannedRoom
                room={{ ...UNASSIGNED, members: planner.unassigned }}
                planner={planner}
              />
            )}
          </Stack>
        }
      />
      <Bar planner={planner} />
    </View>
  );
}

export function Planner() {
  const sessionId = useClassroom((state) => state.session?.id);
  const query = usePlanOptions(sessionId);
  return (
    <Fetched query={query}>
      {(options) =>
        options.capacity < LIMITS.minRooms ? (
          <BlankSlate
            icon="link-outline"
            title="Rooms need breakout links"
            detail={`${tooFewLinks(options.capacity)} Add them when you schedule a class.`}
          />
        ) : (
          <Plan options={options} />
        )
      }
    </Fetched>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { paddingBottom: SPACE.small },
  clear: { marginLeft: -SPACE.small, marginRight: -SPACE.small },
});
