import { isThisYear } from 'date-fns/isThisYear';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Summary, SummaryCard } from '@/components/Summary';
import { Text } from '@/components/Text';
import { useSessionActions } from '@/hooks/useSessions';
import { useColors } from '@/hooks/useTheme';
import { shareClassLink } from '@/services/classLink';
import { plannedEndOf } from '@/utils/sessions';
import { whenText } from '@/utils/wording';
import { canInCourse } from '#rules/permissions.js';

const PHASES = {
  live: { label: 'Live now', icon: 'radio', tone: 'success' },
  scheduled: { label: 'Scheduled', icon: 'time', tone: 'brand' },
  ended: { label: 'Ended', icon: 'checkmark', tone: 'neutral' },
  missed: { label: 'Not held', icon: 'remove', tone: 'warning' },
};

function Action(props) {
  return <Button compact kind="quiet" style={styles.action} {...props} />;
}

function Actions({ course, session }) {
  const { open, start, starting, cancel } = useSessionActions(session);
  const attendance = {
    label: 'Attendance',
    icon: 'stats-chart-outline',
    onPress: () => open('Attendance'),
  };
  const share = (
    <IconButton
      label="Share class link"
      icon="share-social-outline"
      color="brand"
      onPress={() => shareClassLink(session)}
    />
  );

  if (session.state === 'ended') {
    return (
      <>
        <Action {...attendance} />
        <Action
          label="Class notes"
          icon="document-text-outline"
          onPress={() => open('ClassNotes')}
        />
      </>
    );
  }
  if (session.state === 'live') {
    return (
      <>
        <Action
          kind="confirm"
          label="Join class"
          icon="videocam"
          onPress={() => open('Classroom')}
        />
        {share}
        <IconButton color="brand" {...attendance} />
      </>
    );
  }
  return (
    <>
      {canInCourse('runClass', course) ? (
        <Action
          kind={session.due ? 'main' : 'quiet'}
          label="Start class"
          icon="play"
          busy={starting}
          disabled={course.archived}
          onPress={start}
        />
      ) : (
        <Action
          label="Wait in the lobby"
          icon="hourglass-outline"
          disabled={course.archived}
          onPress={() => open('Classroom')}
        />
      )}
      {share}
      {canInCourse('manageCourse', course) && (
        <IconButton label="Cancel class" icon="trash-outline" color="danger" onPress={cancel} />
      )}
    </>
  );
}

export function SessionCard({ course, session }) {
  const colors = useColors();
  const phase = PHASES[session.phase];
  const [from, until] = session.endedAt
    ? [session.wentLiveAt, session.endedAt]
    : [session.startsAt, plannedEndOf(session)];
  const onTile = { color: 'onFill', allowFontScaling: false };
  return (
    <SummaryCard label={`Class on ${whenText(from)}`}>
      <Summary
        title={whenText(from, isThisYear(from) ? 'EEEE d MMMM' : 'EEE d MMM yyyy')}
        facts={[
          `${whenText(from, 'p')} – ${whenText(until, 'p')}`,
          session.meetingKind === 'linked' && 'Linked meeting',
        ]}
        badges={<Badge {...phase} />}
        tile={
          <>
            <Text variant="caption" {...onTile}>
              {whenText(from, 'MMM').toUpperCase()}
            </Text>
            <Text variant="section" {...onTile}>
              {whenText(from, 'd')}
            </Text>
          </>
        }
        tileFill={colors[`${phase.tone}Fill`]}
      />
      <Row wrap>
        <Actions course={course} session={session} />
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
