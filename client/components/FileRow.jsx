import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** A file's name above a `detail`, with `children` as its buttons. */
export function FileRow({ name, detail, children }) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Icon name="document-text" size={24} color="title" />
      <Stack grow gap="tight">
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  row: { padding: SPACE.small, borderRadius: RADIUS.control, backgroundColor: colors.well },
  name: { textAlign: 'left' },
}));
