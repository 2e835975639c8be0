import { StyleSheet, View } from 'react-native';

import { List } from '@/components/List';
import { SPACE, WIDTHS } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

function columnsFor(width, minCardWidth) {
  const steps = minCardWidth
    ? [2 * minCardWidth, 3 * minCardWidth]
    : [WIDTHS.twoColumns, WIDTHS.threeColumns];
  return 1 + steps.filter((step) => width >= step).length;
}

/** A List of `renderCard(item)`, in one, two or three columns by its own width. */
export function CardGrid({ renderCard, minCardWidth, ...listProps }) {
  const [{ width }, onLayout] = useSize();
  const columns = columnsFor(width, minCardWidth);
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <List
        key={columns}
        numColumns={columns}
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
