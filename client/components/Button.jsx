import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed, useColors } from '@/hooks/useTheme';

const LABEL_COLORS = {
  main: 'onAction',
  confirm: 'onFill',
  danger: 'onFill',
  quiet: 'text',
  link: 'brand',
};

/** `kind` is main (apricot), confirm (berry), danger, quiet (outlined) or link. */
export function Button({ label, icon, kind = 'main', busy, disabled, compact, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: 48,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TARGET, gap: 6, paddingHorizontal: SPACE.medium },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.action },
  confirm: { backgroundColor: colors.berryFill },
  danger: { backgroundColor: colors.dangerFill },
  quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  link: { paddingHorizontal: SPACE.small },
}));
