import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** A small plate in a tile's corner, which stays readable over any video. */
export function TileTag({ icon, text, fill = 'veil', color = 'onFill', iconColor, large, style }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tag,
        !text && styles.round,
        large && styles.large,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={large ? 16 : 12} color={iconColor ?? color} />}
      {text && (
        <Text
          variant={large ? 'label' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: RADIUS.badge,
  },
  round: { paddingHorizontal: 3 },
  large: { minHeight: 26, gap: 6, paddingHorizontal: 10 },
  text: { flexShrink: 1 },
});
