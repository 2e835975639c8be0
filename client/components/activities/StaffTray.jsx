import { useState } from 'react';

import { ActivityPicker } from '@/components/activities/ActivityPicker';
import { ActivityStatus } from '@/components/activities/ActivityStatus';
import { Scroller } from '@/components/activities/Scroller';
import { Divider } from '@/components/Card';
import { ChipChoice } from '@/components/Chip';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLaunchedInClass } from '@/stores/activities';
import { choicesOf } from '@/utils/activities';

function Launched({ activities }) {
  if (activities.length === 0) return <Text color="muted">Nothing has been launched yet.</Text>;
  return activities.map((activity) => (
    <Stack key={activity.id} gap="large">
      <Divider />
      <ActivityStatus progress={activity} />
    </Stack>
  ));
}

/** Drafts have a view of their own, so that live results never move the Launch button. */
export function StaffTray() {
  const launched = useLaunchedInClass();
  const [view, setView] = useState(launched.length > 0 ? 'launched' : 'drafts');
  const views = choicesOf({
    drafts: 'Launch a draft',
    launched: `In this class (${launched.length})`,
  });
  return (
    <Scroller>
      <ChipChoice label="Activities to show" options={views} value={view} onChange={setView} />
      {view === 'drafts' ? (
        <ActivityPicker onLaunched={() => setView('launched')} />
      ) : (
        <Launched activities={launched} />
      )}
    </Scroller>
  );
}
