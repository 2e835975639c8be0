import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';

export function StageCaption({ color = 'onFillMuted', style, ...props }) {
  return (
    <Text
      variant="label"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={[styles.caption, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: SPACE.tight } });
