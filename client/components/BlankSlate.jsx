import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';

/** Says that there is nothing here. `children` are the buttons for what to do next. */
export function BlankSlate({ icon, title, detail, children }) {
  return (
    <Stack style={styles.slate}>
      <Icon name={icon} size={80} color="muted" style={styles.faint} />
      <Text variant="cardTitle" centered>
        {title}
      </Text>
      {Boolean(detail) && <Text centered>{detail}</Text>}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  slate: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: SPACE.gutter },
  faint: { opacity: 0.45 },
});
