import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE, WIDTHS } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

function columnsFor(width, minCardWidth) {
  const steps = minCardWidth
    ? [2 * minCardWidth, 3 * minCardWidth]
    : [WIDTHS.twoColumns, WIDTHS.threeColumns];
  return 1 + steps.filter((step) => width >= step).length;
}

/** A FlatList of `renderCard(item)`, in one, two or three columns by its own width. */
export function CardGrid({ renderCard, minCardWidth, ...listProps }) {
  const [{ width }, onLayout] = useSize();
  const columns = columnsFor(width, minCardWidth);
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <FlatList
        key={columns}
        numColumns={columns}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.cell}
        ListFooterComponentStyle={styles.cell}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderCard(item)}</View>
        )}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter - SPACE.small, paddingBottom: SPACE.listEnd },
  cell: { padding: SPACE.small },
});
