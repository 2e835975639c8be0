import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { timingText } from '@/utils/activities';

const FLAGS = {
  late: 'Submitted after the deadline',
  after_grading: 'Arrived after grading or release',
  repeated: 'Sent after an earlier submit',
  outdated: 'Sent from a device with older answers',
};

/** When a version of the answers was made, and the button that makes it count if it does not. */
export function VersionNotice({ submission, version, accepting }) {
  const accepted = version.counts && (submission.reviewed || !submission.late);
  if (accepted) {
    return (
      <Text variant="secondary" color="muted">
        {timingText(version)}
        {version.flag && `\n${FLAGS[version.flag]}, and accepted`}
      </Text>
    );
  }
  const effect = version.counts
    ? 'It has no grade until you accept it.'
    : 'Accepting it replaces the answers that count now, and clears the points of those that differ.';
  return (
    <Notice
      icon="flag"
      message={FLAGS[version.flag] ?? 'Replaced by another version'}
      detail={`${timingText(version)}\n${effect}`}
      action={{
        label: 'Accept',
        busy: accepting.isPending,
        onPress: () => accepting.mutate(version.id),
      }}
    />
  );
}
