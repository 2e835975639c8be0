import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { ROLE_LABELS } from '#rules/permissions.js';

const ROLE_TONES = { instructor: 'berry', ta: 'brand', student: 'info' };

/** `tone` is berry, brand, success, warning, danger, info or neutral. */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const colors = useColors();
  return (
    <Row gap="tight" style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }, style]}>
      {icon && <Icon name={icon} size={12} color="onFill" />}
      <Text variant="caption" color="onFill" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function RoleBadge({ role, style }) {
  return <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} style={style} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    paddingVertical: 2,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.badge,
  },
});
