import { View } from 'react-native';

import { themed, useColors } from '@/hooks/useTheme';

/** A thin bar showing `value` out of `max`. `color` is a palette token. */
export function Meter({ label, value, max, color = 'berry' }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = max > 0 ? Math.min(100, Math.round((100 * value) / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
}));
