import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { LATE_BADGE, submissionBadge, timingText } from '@/utils/activities';

/** A student in the submissions list. It opens once they have submitted something. */
export function SubmissionCard({ activity, row, onOpen }) {
  const opens = Boolean(row.submittedAt || row.flagged);
  return (
    <Card style={styles.card} onPress={opens ? onOpen : undefined}>
      <Row gap="medium">
        <Avatar userId={row.userId} name={row.name} />
        <Stack grow gap="tight">
          <Text variant="strong">{row.name}</Text>
          <Row wrap gap="tight">
            <Badge {...submissionBadge(activity, row)} />
            {row.flagged && (
              <Badge {...LATE_BADGE} {...(!row.late && { label: 'Flagged version' })} />
            )}
          </Row>
          {row.submittedAt && (
            <Text variant="secondary" color="muted">
              {timingText(row)}
            </Text>
          )}
        </Stack>
        {opens && <Icon name="chevron-forward" color="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: SPACE.large },
});
