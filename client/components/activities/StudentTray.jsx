import { ActivityHeading } from '@/components/activities/ActivityHeading';
import { Runner } from '@/components/activities/Runner';
import { Scroller } from '@/components/activities/Scroller';
import { Badge } from '@/components/Badge';
import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { useOwnClassWork } from '@/stores/activities';
import { closePanel, openPanel } from '@/stores/classroom';
import { ownBadge } from '@/utils/activities';

/** The props of a Button that opens the runner in class. */
export const openerOf = ({ id, title }) => ({
  label: 'Open',
  'aria-label': `Open ${title}`,
  onPress: () => openPanel('activities', { activityId: id }),
});

export function StudentTray({ activityId }) {
  const activities = useOwnClassWork();
  if (activityId) {
    const toList = activities.length > 1 && (
      <Button kind="link" label="All activities" onPress={() => openPanel('activities')} />
    );
    return <Runner activityId={activityId} onSubmitted={closePanel} footer={toList} />;
  }
  return (
    <Scroller>
      {activities.length === 0 && (
        <BlankSlate
          icon="clipboard-outline"
          title="Nothing to do yet"
          detail="Quizzes and polls show here when your teacher launches them."
        />
      )}
      {activities.map((activity) => (
        <Stack key={activity.id} role="group" aria-label={activity.title} gap="small">
          <Row>
            <ActivityHeading grow activity={activity} />
            <Button compact kind="quiet" {...openerOf(activity)} />
          </Row>
          <Row>
            <Badge {...ownBadge(activity)} />
          </Row>
          <Divider />
        </Stack>
      ))}
    </Scroller>
  );
}
