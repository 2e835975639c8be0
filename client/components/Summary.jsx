import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';

/** A card as tall as its neighbours in the grid, with its buttons at the foot. */
export function SummaryCard({ label, children }) {
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      {children}
    </Card>
  );
}

/** The top of such a card: a title over its `facts` and `badges`, beside a coloured `tile`. */
export function Summary({ title, facts, badges, tile, tileFill }) {
  return (
    <Row gap="large">
      <Stack gap="small" grow>
        <Text variant="cardTitle" color="berry">
          {title}
        </Text>
        <Divider />
        <Text variant="secondary" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Row wrap>{badges}</Row>
      </Stack>
      <View aria-hidden style={[styles.tile, { backgroundColor: tileFill }]}>
        {tile}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  tile: {
    width: 60,
    height: 60,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
