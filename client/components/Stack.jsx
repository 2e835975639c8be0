import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

/** A column with even gaps. `gap` is a key of SPACE; `grow` takes the room that is left. */
export function Stack({ gap = 'medium', grow, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'small', wrap, style, ...props }) {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
