import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon } from '@/components/Icon';
import { Summary, SummaryCard } from '@/components/Summary';
import { Text } from '@/components/Text';
import { useActivityActions } from '@/hooks/useActivities';
import { useColors } from '@/hooks/useTheme';
import { ACTIVITY_LOOKS, factsOf, LATE_BADGE, ownBadge, STATE_BADGES } from '@/utils/activities';
import { isSubmitted } from '@/utils/answerSheet';
import { canInCourse, isStaff } from '#rules/permissions.js';

function StaffBadges({ activity: { state, target, assigned, submitted, ungraded, flagged } }) {
  return (
    <>
      <Badge {...STATE_BADGES[state]} />
      {target === 'rooms' && <Badge label="Chosen rooms" icon="grid" />}
      {ungraded > 0 && <Badge label={`${ungraded} to grade`} icon="create" tone="berry" />}
      {flagged > 0 && <Badge {...LATE_BADGE} label={`${flagged} flagged`} />}
      {state !== 'draft' && (
        <Text variant="secondary">
          {submitted} of {assigned} submitted
        </Text>
      )}
    </>
  );
}

function OwnBadges({ activity }) {
  return (
    <>
      <Badge {...ownBadge(activity)} />
      {activity.submission?.late && <Badge {...LATE_BADGE} />}
    </>
  );
}

/** The props of the buttons that this person's role gives them. */
function useButtons(course, activity) {
  const navigation = useNavigation();
  const { launch, remove } = useActivityActions(activity);
  const to = (screen, label, params) => ({
    label,
    kind: 'quiet',
    onPress: () => navigation.navigate(screen, { activityId: activity.id, ...params }),
  });

  if (!isStaff(course.role)) {
    const waits = activity.state === 'launched' && !isSubmitted(activity.submission);
    return [{ ...to('ActivityRunner', 'Open'), kind: waits ? 'main' : 'quiet' }];
  }
  const questions = to('ActivityRunner', 'Questions');
  if (activity.state !== 'draft') {
    const grades = activity.type !== 'poll' && canInCourse('grade', course);
    return [{ ...to('Grading', grades ? 'Grade' : 'Results'), kind: 'confirm' }, questions];
  }
  const writing = [
    to('ActivityEditor', 'Edit', { courseId: course.id }),
    { label: 'Delete', kind: 'quiet', ...remove },
  ];
  return [
    ...(activity.target === 'class' && !course.archived ? [{ label: 'Launch', ...launch }] : []),
    ...(canInCourse('editActivities', course) ? writing : [questions]),
  ];
}

export function ActivityCard({ course, activity }) {
  const colors = useColors();
  const { icon, fill } = ACTIVITY_LOOKS[activity.type];
  const Badges = isStaff(course.role) ? StaffBadges : OwnBadges;
  const forRooms = activity.state === 'draft' && activity.target === 'rooms';
  return (
    <SummaryCard label={activity.title}>
      <Summary
        title={activity.title}
        facts={[...factsOf(activity), forRooms && 'Launch it in class']}
        badges={<Badges activity={activity} />}
        tile={<Icon name={icon} size={30} color="onFill" />}
        tileFill={colors[fill]}
      />
      <ButtonRow>
        {useButtons(course, activity).map((button) => (
          <Button key={button.label} compact {...button} />
        ))}
      </ButtonRow>
    </SummaryCard>
  );
}
