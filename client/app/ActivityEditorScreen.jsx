import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ActivityForm } from '@/components/activities/ActivityForm';
import { Fetched } from '@/components/Fetched';
import { Notice } from '@/components/Notice';
import { Screen, ScrollBody } from '@/components/Screen';
import { saveDraft, useBackToActivities, useDraft } from '@/hooks/useActivities';
import { NOT_A_DRAFT_MESSAGE } from '#rules/activities.js';

function SavedDraft({ activityId, ...form }) {
  return (
    <Fetched query={useDraft(activityId)}>
      {(draft) =>
        draft.state === 'draft' ? (
          <ActivityForm draft={draft} {...form} />
        ) : (
          <ScrollBody>
            <Notice message={NOT_A_DRAFT_MESSAGE} />
          </ScrollBody>
        )
      }
    </Fetched>
  );
}

export function ActivityEditorScreen({ route }) {
  const { courseId, activityId } = route.params;
  const goBack = useBackToActivities(courseId);
  const [clientId, setClientId] = useState(randomUUID);
  async function onSave(draft) {
    await saveDraft(route.params, { ...draft, clientId });
    setClientId(randomUUID());
  }
  const form = { onSave, onDone: goBack };
  return (
    <Screen title={activityId ? 'Edit activity' : 'New activity'} icon="create" onBack={goBack}>
      {activityId ? (
        <SavedDraft key={activityId} activityId={activityId} {...form} />
      ) : (
        <ActivityForm {...form} />
      )}
    </Screen>
  );
}
