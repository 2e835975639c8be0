import { useRef } from 'react';

import { ActivityPicker } from '@/components/activities/ActivityPicker';
import { ActivityStatus } from '@/components/activities/ActivityStatus';
import { Scroller } from '@/components/activities/Scroller';
import { Divider } from '@/components/Card';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLaunchedInClass } from '@/stores/activities';

export function StaffTray() {
  const launched = useLaunchedInClass();
  const scroller = useRef(null);
  return (
    <Scroller ref={scroller}>
      {launched.map((activity) => (
        <Stack key={activity.id} gap="large">
          <ActivityStatus progress={activity} />
          <Divider />
        </Stack>
      ))}
      <Text role="heading" aria-level={2} variant="strong">
        Launch an activity
      </Text>
      <ActivityPicker onLaunched={() => scroller.current?.scrollTo({ y: 0 })} />
    </Scroller>
  );
}
