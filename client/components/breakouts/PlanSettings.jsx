import { StyleSheet } from 'react-native';

import { Stepper } from '@/components/breakouts/Stepper';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/Chip';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { TIMER_MAX_MINUTES, tooFewLinks } from '#rules/breakouts.js';
import { LIMITS } from '#rules/limits.js';

const METHODS = [
  { value: 'random', label: 'Random', late: 'Late arrivals go to the smallest room.' },
  { value: 'manual', label: 'By hand', late: 'Late arrivals wait for you to place them.' },
  { value: 'repeat', label: 'Last round', late: 'Late arrivals rejoin their group.' },
];

export function PlanSettings({ planner, options: { capacity, lastRound } }) {
  const { method } = planner;
  return (
    <Card style={styles.card}>
      <ChipChoice
        label="How to fill the rooms"
        options={METHODS.filter(({ value }) => value !== 'repeat' || lastRound.length > 0)}
        value={method}
        onChange={planner.chooseMethod}
      />
      <Row style={styles.numbers}>
        <Stepper
          label="Rooms"
          noun="rooms"
          min={LIMITS.minRooms}
          max={capacity}
          onChange={planner.typeCount}
          {...planner.count}
        />
        <Stepper
          label="Timer (minutes)"
          noun="minutes"
          placeholder="Off"
          min={0}
          max={TIMER_MAX_MINUTES}
          step={5}
          onChange={planner.typeTimer}
          {...planner.timer}
        />
      </Row>
      <Row>
        <Stack grow>
          <Text variant="secondary" color="muted">
            Tap names to move them. {METHODS.find(({ value }) => value === method).late}
            {capacity < LIMITS.maxRooms && ` ${tooFewLinks(capacity)}`}
          </Text>
        </Stack>
        {method === 'random' && (
          <Button compact kind="quiet" icon="shuffle" label="Shuffle" onPress={planner.shuffle} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, padding: SPACE.medium, marginVertical: -SPACE.tight },
  numbers: { maxWidth: 400, alignItems: 'flex-start' },
});
