import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { deliveredText, missingText } from '#rules/pushes.js';

/** "Delivered 4 of 5", and who is missing. */
export function DeliveryLine({ receipt, numberOfLines }) {
  const complete = receipt.total > 0 && receipt.delivered === receipt.total;
  const color = complete ? 'success' : 'warning';
  const missing = missingText(receipt);
  return (
    <Row>
      <Icon name={complete ? 'checkmark-done' : 'time-outline'} size={16} color={color} />
      <Text variant="secondary" color="muted" numberOfLines={numberOfLines} style={styles.words}>
        <Text variant="label" color={color}>
          {deliveredText(receipt)}
        </Text>
        {missing && ` · ${missing}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
