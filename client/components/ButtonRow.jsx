import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Stack';

/** Buttons that share a phone's width, and wrap when their words need more. */
export function ButtonRow({ children }) {
  return (
    <Row wrap gap="medium" style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { width: '100%', maxWidth: 416 }, share: { flexGrow: 1 } });
