import { ActivityHeading } from '@/components/activities/ActivityHeading';
import { ProgressLine } from '@/components/activities/ProgressLine';
import { Tally } from '@/components/activities/Tally';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useActivityActions } from '@/hooks/useActivities';
import { useMayGrade } from '@/hooks/useGrading';
import { useServerNow } from '@/hooks/useServerNow';
import { STATE_BADGES } from '@/utils/activities';
import { clockText } from '@/utils/wording';
import { classTimerEnd } from '#rules/attempts.js';
import { SECOND } from '#rules/limits.js';

function ClassTimer({ endsAt }) {
  const leftMs = endsAt - useServerNow();
  return (
    <Text variant="label">
      {leftMs > 0
        ? `${clockText(Math.floor(leftMs / SECOND))} left. Late starters get their full time.`
        : 'It closes when those still working have finished.'}
    </Text>
  );
}

/** For staff: an activity's state and progress, a poll's tally, and the next step. */
export function ActivityStatus({ progress }) {
  const { title, type, state, tally, courseId } = progress;
  const { close, release } = useActivityActions(progress);
  const mayRelease = useMayGrade(courseId) && type !== 'poll';
  const endsAt = classTimerEnd(progress);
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
      {state === 'launched' && endsAt < Infinity && <ClassTimer endsAt={endsAt} />}
      {tally && <Tally tally={tally} />}
      {nextStep && (
        <ButtonRow>
          <Button compact {...nextStep} />
        </ButtonRow>
      )}
    </Stack>
  );
}
