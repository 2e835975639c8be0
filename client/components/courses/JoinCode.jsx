import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { copyText } from '@/services/clipboard';

export function JoinCode({ code }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Copy join code ${code}`}
      style={styles.button}
      onPress={() => copyText('Join code', code)}
    >
      <Text variant="secondary" color="muted" style={styles.caption}>
        Join code
      </Text>
      <Text variant="cardTitle" style={styles.code}>
        {code}
      </Text>
      <Icon name="copy-outline" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  caption: { flexGrow: 1, flexShrink: 1 },
  code: { letterSpacing: 2 },
}));
