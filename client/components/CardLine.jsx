import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** An icon and its words, cut to one line unless it `wraps`. */
export function CardLine({ icon, color = 'muted', iconColor = color, wraps, children }) {
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text
        variant="secondary"
        color={color}
        numberOfLines={wraps ? undefined : 1}
        style={styles.words}
      >
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { gap: 6 }, words: { flex: 1, textAlign: 'left' } });
