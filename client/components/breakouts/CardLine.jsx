import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

export function CardLine({ icon, color = 'muted', children }) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Stack grow>
        <Text variant="secondary" color={color} numberOfLines={1}>
          {children}
        </Text>
      </Stack>
    </Row>
  );
}
