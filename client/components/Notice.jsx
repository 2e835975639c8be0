import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themed } from '@/hooks/useTheme';

const TONES = {
  notice: { color: 'noticeText', icon: 'information-circle' },
  danger: { color: 'danger', icon: 'alert-circle' },
};

/**
 * A banner. Its `message` is announced, so anything that ticks belongs in `detail`. `action` is
 * the props of one Button; `children` go after it.
 */
export function Notice({ message, detail, tone = 'notice', icon, action, style, children }) {
  const styles = useStyles();
  const { color } = TONES[tone];
  useAnnouncement(message);
  return (
    <Row wrap style={[styles.banner, styles[tone], style]}>
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <View style={styles.words}>
        <Text role="alert" aria-live="polite" variant="label" color={color}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" color={color}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button compact {...action} />}
      {children}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    minHeight: TARGET,
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACE.tight,
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
    borderRadius: RADIUS.header,
    borderLeftWidth: 4,
  },
  notice: { backgroundColor: colors.notice, borderLeftColor: colors.title },
  danger: { backgroundColor: colors.dangerGround, borderLeftColor: colors.danger },
  // With less room than this, the buttons move to a line of their own.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: SPACE.tight },
}));
