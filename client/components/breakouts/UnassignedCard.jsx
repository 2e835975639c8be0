import { StyleSheet, View } from 'react-native';

import { headcountOf } from '@/components/breakouts/wording';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useUnassigned } from '@/stores/breakouts';

/** Above other cards it is `keptWhenEmpty`, so that an arrival does not push them down. */
export function UnassignedCard({ keptWhenEmpty, onInspect }) {
  const students = useUnassigned();
  const empty = students.length === 0;
  if (empty && !keptWhenEmpty) return null;
  return (
    <Card role="group" aria-label="Unassigned" style={styles.card}>
      <View style={styles.words}>
        <Text variant="strong" color="berry">
          Unassigned
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {empty ? 'Everyone has a room' : headcountOf(students)}
        </Text>
      </View>
      {!empty && <Button compact label="Assign" onPress={() => onInspect({ roomId: null })} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    margin: -SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: SPACE.medium,
    paddingRight: 6,
  },
  words: { flex: 1 },
});
