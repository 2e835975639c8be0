import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { themed } from '@/hooks/useTheme';
import { toggled } from '@/utils/lists';
import { roomsText } from '#rules/pushes.js';

const ROW_HEIGHT = TARGET + SPACE.tight;

/** About a fifth of the screen. The half row shows that there are more. */
const heightOn = ({ height }) =>
  (Math.max(1, Math.floor(height / 5 / ROW_HEIGHT)) + 0.5) * ROW_HEIGHT;

function columnsFor(rooms, narrow) {
  const longest = Math.max(...rooms.map(({ name }) => name.length));
  if (longest > 'Room 50'.length) return 2;
  return narrow ? 3 : 4;
}

function choiceText(rooms, chosen) {
  if (chosen.length === 0) return 'Choose rooms';
  return chosen.length === rooms.length
    ? `To all ${rooms.length} rooms`
    : `To ${roomsText(chosen)}`;
}

/** Picks any of `rooms`. Chips sit in fixed cells, so that ticking one moves no other. */
export function RoomChips({ rooms, chosen, onChange }) {
  const styles = useStyles();
  const maxHeight = heightOn(useWindowDimensions());
  const width = `${100 / columnsFor(rooms, useIsNarrow())}%`;
  return (
    <Stack role="group" aria-label="Rooms" gap="tight">
      <Row gap="tight">
        <Text variant="label" numberOfLines={2} style={styles.choice}>
          {choiceText(rooms, chosen)}
        </Text>
        <Button compact kind="link" label="All" onPress={() => onChange(rooms)} />
        <Button compact kind="link" label="None" onPress={() => onChange([])} />
      </Row>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={[styles.well, { maxHeight }]}
        contentContainerStyle={styles.cells}
      >
        {rooms.map((room) => (
          <View key={room.id} style={[styles.cell, { width }]}>
            <Chip
              label={room.name}
              selected={chosen.includes(room)}
              style={styles.chip}
              onPress={() => onChange(toggled(chosen, room))}
            />
          </View>
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  choice: { flex: 1 },
  well: { borderRadius: RADIUS.header, backgroundColor: colors.well },
  cells: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  cell: { padding: 2 },
  chip: { gap: 2, paddingHorizontal: SPACE.tight },
}));
