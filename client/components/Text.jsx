import { Text as NativeText, StyleSheet } from 'react-native';

import { TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

// Titles are large already, and past this size their words no longer fit a phone's width.
const LARGEST_FONT_SIZE = 40;

/** `variant` is a key of TYPE and `color` a palette token. */
export function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, LARGEST_FONT_SIZE / TYPE[variant].fontSize)}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });
