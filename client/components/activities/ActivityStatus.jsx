import { ActivityHeading } from '@/components/activities/ActivityHeading';
import { ProgressLine } from '@/components/activities/ProgressLine';
import { Tally } from '@/components/activities/Tally';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Row, Stack } from '@/components/Stack';
import { useActivityActions } from '@/hooks/useActivities';
import { useMayGrade } from '@/hooks/useGrading';
import { STATE_BADGES } from '@/utils/activities';

/** For staff: an activity's state and progress, a poll's tally, and the next step. */
export function ActivityStatus({ progress }) {
  const { title, type, state, tally, courseId } = progress;
  const { close, release } = useActivityActions(progress);
  const mayRelease = useMayGrade(courseId) && type !== 'poll';
  const nextStep = {
    launched: { kind: 'quiet', icon: 'lock-closed-outline', label: 'Close activity', ...close },
    closed: mayRelease && { icon: 'ribbon', label: 'Release grades', ...release },
  }[state];
  return (
    <Stack role="group" aria-label={title}>
      <Row>
        <ActivityHeading grow activity={progress} />
        <Badge {...STATE_BADGES[state]} />
      </Row>
      <ProgressLine title={title} counts={progress} />
      {tally && <Tally tally={tally} />}
      {nextStep && (
        <ButtonRow>
          <Button compact {...nextStep} />
        </ButtonRow>
      )}
    </Stack>
  );
}
