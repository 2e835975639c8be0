import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { lookOf } from '@/components/pushes/DeliveryLine';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/constants/theme';
import { openPanel } from '@/stores/classroom';
import { usePushes } from '@/stores/pushes';
import { combineReceipts, deliveredText } from '#rules/pushes.js';

/** How far the latest push has got across all of its rooms. It opens the history. */
export function LatestReceipt() {
  const rooms = usePushes(({ pushes }) => pushes[0]?.rooms);
  if (!rooms) return null;
  const receipt = combineReceipts(rooms);
  const { icon, color } = lookOf(receipt);
  return (
    <Touchable
      aria-label={`Latest broadcast: ${deliveredText(receipt)}`}
      style={styles.receipt}
      onPress={() => openPanel('pushes')}
    >
      <Row gap="tight">
        <Icon name={icon} size={14} color={color} />
        <Text variant="caption" color={color}>
          Delivered
        </Text>
      </Row>
      <Text variant="caption" color={color}>
        {receipt.delivered} of {receipt.total}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  receipt: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
