import { Text as NativeText, StyleSheet } from 'react-native';

import { TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** `variant` is a key of TYPE and `color` a palette token. */
export function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });
