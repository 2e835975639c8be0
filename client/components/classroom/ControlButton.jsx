import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

const propsOf = ({ title, badge, on, disabled, press }) => ({
  'aria-label': badge > 0 ? `${title}, ${badge}` : title,
  'aria-pressed': on,
  accessibilityState: { selected: on },
  disabled,
  onPress: () => press(),
});

function Count({ control: { badge, badgeIcon }, style }) {
  const styles = useStyles();
  if (!badge) return null;
  return (
    <View style={[styles.count, style]}>
      {badgeIcon && <Icon name={badgeIcon} size={11} color="onAction" />}
      <Text variant="caption" color="onAction" allowFontScaling={false}>
        {badge > 99 ? '99+' : badge}
      </Text>
    </View>
  );
}

/** One of `useClassControls`, on the bar. */
export function ControlButton({ control, cramped }) {
  const styles = useStyles();
  const { title, label = title, icon, on } = control;
  return (
    <Touchable style={styles.onBar} {...propsOf(control)}>
      <View style={[styles.pill, on && styles.lit]}>
        <Icon name={icon} size={22} color={on ? 'brandFill' : 'onFill'} />
        <Count control={control} style={styles.corner} />
      </View>
      <Text
        variant="caption"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={cramped && styles.smallLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One of `useClassControls`, in the "More" menu. */
export function ControlRow({ control, color }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.inMenu} {...propsOf(control)}>
      <Icon name={control.icon} size={22} color={color ?? 'brand'} />
      <Text variant="strong" color={color} style={styles.title}>
        {control.title}
      </Text>
      <Count control={control} />
      {control.on && <Icon name="checkmark" color="berry" />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  onBar: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center', gap: 1 },
  pill: {
    width: '94%',
    maxWidth: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  lit: { backgroundColor: colors.onFill },
  smallLabel: { fontSize: 11 },
  count: {
    minWidth: 18,
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.action,
  },
  corner: { position: 'absolute', top: -7, right: -5 },
  inMenu: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.header,
  },
  title: { flex: 1 },
}));
