import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { deliveredText, missingText } from '#rules/pushes.js';

export function StatusLine({ icon, color = 'muted', ...props }) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color="muted" style={styles.words} {...props} />
    </Row>
  );
}

/** "Delivered 4 of 5" and who is missing, or once nobody is, any `summary` of what was sent. */
export function DeliveryLine({ receipt, summary, ...props }) {
  const complete = receipt.total > 0 && receipt.delivered === receipt.total;
  const color = complete ? 'success' : 'warning';
  const detail = missingText(receipt) ?? summary;
  return (
    <StatusLine icon={complete ? 'checkmark-done' : 'time-outline'} color={color} {...props}>
      <Text variant="label" color={color}>
        {deliveredText(receipt)}
      </Text>
      {detail && ` · ${detail}`}
    </StatusLine>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
