import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { DeliveryLine } from '@/components/pushes/DeliveryLine';
import { KIND_ICONS } from '@/components/pushes/kinds';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLatestPushTo } from '@/stores/pushes';

/** A room's latest push and its receipt, always in two lines so that the card keeps its height. */
export function RoomReceipt({ roomId }) {
  const latest = useLatestPushTo(roomId);
  if (!latest) return null;
  return (
    <Stack gap="tight">
      <Row>
        <Icon name={KIND_ICONS[latest.kind]} size={16} color="muted" />
        <Text variant="secondary" numberOfLines={1} style={styles.summary}>
          {latest.summary}
        </Text>
      </Row>
      <DeliveryLine receipt={latest.receipt} numberOfLines={1} />
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
