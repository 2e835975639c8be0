import { memo } from 'react';
import { View } from 'react-native';

import { RoleBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Input';
import { LinkButtons } from '@/components/LinkButtons';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SHADOW, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { deliverMessage } from '@/services/chat';
import { useAccount } from '@/stores/account';
import { takeFromOutbox } from '@/stores/chat';
import { whenText } from '@/utils/wording';
import { isStaff } from '#rules/permissions.js';

function NotSent({ message }) {
  return (
    <>
      <FieldError message={`Not sent. ${message.failure.message}`} />
      <Row>
        <Button compact kind="link" label="Discard" onPress={() => takeFromOutbox(message)} />
        <Button compact icon="refresh" label="Retry" onPress={() => deliverMessage(message)} />
      </Row>
    </>
  );
}

/** One message, stored or still in the outbox. Only the first of a sender's run has their name. */
export const Bubble = memo(function Bubble({ message, previous }) {
  const styles = useStyles();
  const { userId, name, role, body, sentAt, failure } = message;
  const follows = previous?.userId === userId;
  const own = useAccount((account) => !sentAt || account.user?.id === userId);
  return (
    <Stack gap="tight" style={[styles.line, own && styles.ownLine, !follows && styles.firstOfRun]}>
      {!own && !follows && (
        <Row style={styles.sender}>
          <Text variant="label" color="berry" numberOfLines={1} style={styles.shrinks}>
            {name}
          </Text>
          {isStaff(role) && <RoleBadge role={role} />}
        </Row>
      )}
      <View style={[styles.bubble, own ? styles.own : styles.others]}>
        <Text selectable color={own ? 'onFill' : 'text'} style={styles.words}>
          {body}
        </Text>
        {!failure && (
          <Text variant="secondary" color={own ? 'onFillMuted' : 'muted'} style={styles.time}>
            {sentAt ? whenText(sentAt, 'p') : 'Sending…'}
          </Text>
        )}
      </View>
      <LinkButtons text={body} style={styles.link} />
      {failure && <NotSent message={message} />}
    </Stack>
  );
});

export const keyOfMessage = ({ id, clientId }) => String(id ?? clientId);

export function Bubbles({ messages }) {
  return messages.map((message, index) => (
    <Bubble key={keyOfMessage(message)} message={message} previous={messages[index - 1]} />
  ));
}

const useStyles = themed((colors) => ({
  line: { alignItems: 'flex-start', paddingTop: SPACE.tight },
  ownLine: { alignItems: 'flex-end' },
  firstOfRun: { paddingTop: SPACE.medium },
  sender: { maxWidth: '100%', paddingLeft: SPACE.tight },
  shrinks: { flexShrink: 1 },
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.small,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: 16,
  },
  own: { backgroundColor: colors.brandFill, borderBottomRightRadius: 4 },
  others: { backgroundColor: colors.card, borderBottomLeftRadius: 4, ...SHADOW.card },
  link: { maxWidth: '82%' },
  words: { maxWidth: '100%', fontSize: 15, lineHeight: 20 },
  time: { marginLeft: 'auto', fontSize: 11, lineHeight: 16 },
}));
