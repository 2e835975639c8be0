import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { STATUSES } from '@/components/records/statuses';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { clockText, countOf, unbroken } from '@/utils/wording';
import { TOP_PARTICIPATION } from '#rules/participation.js';

const countsText = ({ talkSeconds, chatCount, handRaises, responses }) =>
  [
    `Talk time ${talkSeconds === null ? 'not measured' : clockText(talkSeconds)}`,
    countOf(chatCount, 'message'),
    countOf(handRaises, 'hand raise'),
    countOf(responses, 'response'),
  ]
    .map(unbroken)
    .join(' · ');

export function AttendanceCard({ student: { userId, name, status, minutes, participation } }) {
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="medium">
        <Avatar userId={userId} name={name} />
        <Stack grow gap="tight">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap>
            <Badge {...STATUSES[status]} />
            <Text variant="secondary">{countOf(minutes, 'minute')}</Text>
          </Row>
        </Stack>
      </Row>
      <Stack gap="tight">
        <Text variant="label" color="berry">
          Participation {participation.score} of {TOP_PARTICIPATION}
        </Text>
        <Text variant="secondary" color="muted">
          {countsText(participation)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: SPACE.large } });
