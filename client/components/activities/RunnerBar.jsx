import { Announcement } from '@/components/Announcement';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE, TARGET } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { themed } from '@/hooks/useTheme';
import { isLateDraft } from '@/utils/answerSheet';
import { clockText } from '@/utils/wording';
import { answeredCount } from '#rules/answers.js';
import { attemptEnd, GRACE_MS } from '#rules/attempts.js';
import { HOUR, MINUTE, SECOND } from '#rules/limits.js';

function stageOf(leftMs) {
  if (leftMs <= 0) return { words: 'Submit now', color: 'danger', shownMs: leftMs + GRACE_MS };
  if (leftMs <= MINUTE) return { words: 'Last minute', color: 'danger', shownMs: leftMs };
  return { words: 'Time left', color: 'text', shownMs: leftMs };
}

/** The countdown, announced at the last minute and at zero; else how much is answered. */
function Standing({ activity, answers }) {
  const leftMs = attemptEnd(activity, activity.submission) - useServerNow();
  if (!activity.timeLimitMin && (leftMs > HOUR || leftMs < -GRACE_MS)) {
    return (
      <Text variant="label">
        {answeredCount(answers)} of {activity.questionCount} answered
      </Text>
    );
  }
  const { words, color, shownMs } = stageOf(leftMs);
  return (
    <Row gap="tight">
      <Icon name="timer-outline" color={color} />
      <Announcement text={leftMs <= MINUTE ? `${activity.title}: ${words}.` : ''} />
      <Text variant="label" color={color}>
        {words}
      </Text>
      <Text role="timer" variant="cardTitle" color={color}>
        {clockText(Math.floor(shownMs / SECOND))}
      </Text>
    </Row>
  );
}

function savingOf(sheet, { offline, unstored }) {
  if (sheet.unsaved.length === 0) {
    return answeredCount(sheet.answers) > 0 && { icon: 'cloud-done-outline', words: 'Saved' };
  }
  const heldUp = offline || sheet.refusal || isLateDraft(sheet);
  if (!heldUp) return { icon: 'cloud-upload-outline', words: 'Saving…' };
  return unstored
    ? { icon: 'alert-circle', words: 'Not saved', color: 'danger' }
    : { icon: 'cloud-offline-outline', words: 'Saved on this device' };
}

/** Stays in view above the questions. */
export function RunnerBar({ sheet, runner }) {
  const styles = useStyles();
  const { icon, words, color = 'muted' } = savingOf(sheet, runner) || {};
  return (
    <Row wrap style={styles.bar}>
      <Standing activity={sheet.activity} answers={sheet.answers} />
      {words && (
        <Row gap="tight">
          <Icon name={icon} size={16} color={color} />
          <Text variant="caption" color={color}>
            {words}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    minHeight: TARGET,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.large,
    backgroundColor: colors.well,
  },
}));
