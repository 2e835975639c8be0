import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { factsOf } from '@/utils/activities';

export function ActivityHeading({ activity, grow }) {
  return (
    <Stack gap="tight" grow={grow}>
      <Text role="heading" aria-level={2} variant="cardTitle" color="berry">
        {activity.title}
      </Text>
      <Text variant="secondary" color="muted">
        {factsOf(activity).join(' · ')}
      </Text>
    </Stack>
  );
}
