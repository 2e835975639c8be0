import { TimeUntil } from '@/components/breakouts/clocks';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { addTime, stopTimer } from '@/services/breakouts';

const STEPS_MIN = [1, 5, 10];

export function TimerSheet({ round: { timerEndsAt, closesAt }, onClose }) {
  return (
    <Sheet title="Timer" onClose={onClose}>
      <Text role="timer" variant="screen" centered>
        {timerEndsAt ? <TimeUntil moment={timerEndsAt} /> : 'No timer'}
      </Text>
      <Text color="muted" centered>
        {closesAt
          ? 'Rooms are closing. Adding time keeps them open.'
          : 'When a timer runs out, rooms get 60 seconds to finish.'}
      </Text>
      <Row>
        {STEPS_MIN.map((minutes) => (
          <Stack key={minutes} grow>
            <Button compact label={`+${minutes} min`} onPress={() => addTime(minutes)} />
          </Stack>
        ))}
      </Row>
      <Button kind="quiet" label="Remove timer" disabled={!timerEndsAt} onPress={stopTimer} />
    </Sheet>
  );
}
