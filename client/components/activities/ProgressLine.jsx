import { Meter } from '@/components/Meter';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

/** How far a class or a room is with the activity called `title`. */
export function ProgressLine({ title, counts: { assigned, working, submitted } }) {
  const unstarted = assigned - working - submitted;
  const parts = [
    `${submitted} of ${assigned} submitted`,
    working > 0 && `${working} working`,
    unstarted > 0 && `${unstarted} not started`,
  ];
  return (
    <Stack gap="tight">
      <Meter
        label={`Submitted: ${title}`}
        value={submitted}
        max={assigned}
        color={submitted === assigned ? 'success' : 'berry'}
      />
      <Text variant="caption" color="muted">
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
