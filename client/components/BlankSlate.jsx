import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ROOMY_HEIGHT, SPACE } from '@/constants/theme';

/** Says that there is nothing here. `children` are the buttons for what to do next. */
export function BlankSlate({ icon, title, detail, children }) {
  // On a short screen the picture would push the buttons out of sight.
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <Stack style={[styles.slate, roomy && styles.roomy]}>
      {roomy && <Icon name={icon} size={80} color="muted" style={styles.faint} />}
      <Text variant="cardTitle" centered>
        {title}
      </Text>
      {Boolean(detail) && <Text centered>{detail}</Text>}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  slate: { alignItems: 'center', paddingHorizontal: SPACE.gutter },
  roomy: { paddingVertical: 32 },
  faint: { opacity: 0.45 },
});
