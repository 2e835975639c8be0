import { ScrollView, StyleSheet, View } from 'react-native';

export function TwoWayScroll({ onMove, children }) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.bothWays}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onMove(nativeEvent.contentOffset)}
    >
      {children}
    </ScrollView>
  );
}

export function Pinned({ edge, style, ...props }) {
  return <View style={[style, { position: 'sticky', [edge]: 0, zIndex: 1 }]} {...props} />;
}

const styles = StyleSheet.create({ bothWays: { overflowX: 'auto' } });
