import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

/** Fills a panel or a card with content that scrolls. */
export function Scroller(props) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.large, padding: SPACE.large } });
