import { View } from 'react-native';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="tight" grow>
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.neutralFill },
  on: { alignItems: 'flex-end', backgroundColor: colors.berryFill },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onFill },
}));
