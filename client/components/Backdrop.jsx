import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

const UPRIGHT = 'M0 0H100V58C88 88 70 70 52 80C33 91 16 108 0 90Z';
const SIDEWAYS = 'M8 0H100V96C84 106 74 84 60 70C45 55 24 62 12 42C4 28 2 12 8 0Z';

/** An `outline` drawn in a square of 100, stretched over the place that `style` gives it. */
export function Curve({ outline, color, style }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.behind, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={outline} fill={colors[color]} />
      </Svg>
    </View>
  );
}

/** The one soft blob behind every screen. Only the `text` colour is readable over it. */
export function Backdrop() {
  const { width, height } = useWindowDimensions();
  return width > height ? (
    <Curve outline={SIDEWAYS} color="blob" style={styles.sideways} />
  ) : (
    <Curve outline={UPRIGHT} color="blob" style={styles.upright} />
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  upright: { width: '100%', height: 250 },
  sideways: { width: '80%', height: '90%' },
});
