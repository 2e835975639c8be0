import { useState } from 'react';

import { openerOf } from '@/components/activities/StudentTray';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useWorkToDo } from '@/stores/activities';
import { useClassroom } from '@/stores/classroom';
import { ACTIVITY_TYPES } from '#rules/activities.js';

/** Points a student to the newest activity that they have not submitted. */
export function ActivityBanner() {
  const [dismissedIds, setDismissedIds] = useState([]);
  const runningId = useClassroom(({ panel }) => panel?.params?.activityId);
  const listIsOpen = useClassroom(({ panel }) => panel?.key === 'activities') && !runningId;
  const activity = useWorkToDo().find(({ id }) => id !== runningId && !dismissedIds.includes(id));
  if (!activity || listIsOpen) return null;
  return (
    <Notice
      key={activity.id}
      icon="clipboard"
      message={`${ACTIVITY_TYPES[activity.type]}: ${activity.title}`}
      action={openerOf(activity)}
    >
      <IconButton
        label="Dismiss activity"
        icon="close"
        color="noticeText"
        onPress={() => setDismissedIds([...dismissedIds, activity.id])}
      />
    </Notice>
  );
}
