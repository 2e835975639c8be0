import { StyleSheet } from 'react-native';

import { Row } from '@/components/Stack';

/** Above a list: its buttons at one end and its filter at the other, or below them on a phone. */
export function ListTools(props) {
  return <Row wrap gap="medium" style={styles.tools} {...props} />;
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between' } });
