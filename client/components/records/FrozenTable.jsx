import { memo, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pinned, TwoWayScroll } from '@/components/records/TwoWayScroll';
import { RADIUS, SHADOW, SPACE, WIDTHS } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';
import { themed } from '@/hooks/useTheme';

const SPARE_ROWS = 8;
const SPARE_COLUMNS = 2;

function sizesFor(width, fontScale) {
  const roomy = width >= WIDTHS.twoColumns;
  return {
    heading: 64 * fontScale,
    row: 48 * fontScale,
    frozen: Math.min((roomy ? 260 : 116) * fontScale, width / 2),
    column: 108 * fontScale,
  };
}

/** `[from, to]`: the items that fill `room` past `scrolled`, with `spare` more on each side. */
function rangeInView({ scrolled, room, size, count, spare }) {
  const shown = Math.ceil(room / size) + 1;
  const to = Math.min(count, Math.round(scrolled / size) + shown + spare);
  return [Math.max(0, to - shown - 2 * spare), to];
}

const contentOf = (column, item) => (item ? column.cell(item) : column.heading);

// Scrolling across then draws one new column, not every cell in view.
const Cell = memo(function Cell({ item, column, index, width }) {
  const styles = useStyles();
  return (
    <View
      role={item ? 'cell' : 'columnheader'}
      aria-colindex={index + 2}
      style={[styles.cell, { width }]}
    >
      {contentOf(column, item)}
    </View>
  );
});

/** The cells of the headings, or of `item`'s row. */
function Cells({ item, frozen, columns, from, to, sizes, ground }) {
  const styles = useStyles();
  const pinned = useMemo(() => contentOf(frozen, item), [frozen, item]);
  return (
    <>
      <Pinned
        edge="left"
        role={item ? 'rowheader' : 'columnheader'}
        aria-colindex={1}
        style={[styles.cell, styles.frozen, ground, { width: sizes.frozen }]}
      >
        {pinned}
      </Pinned>
      <View aria-hidden style={{ width: from * sizes.column }} />
      {columns.slice(from, to).map((column, index) => (
        <Cell
          key={column.key}
          item={item}
          column={column}
          index={from + index}
          width={sizes.column}
        />
      ))}
    </>
  );
}

const TableRow = memo(function TableRow({ index, ...cells }) {
  const styles = useStyles();
  const { heading, row } = cells.sizes;
  const ground = index % 2 === 0 ? styles.striped : styles.plain;
  return (
    <View
      role="row"
      aria-rowindex={index + 2}
      style={[styles.row, ground, { top: heading + index * row, height: row }]}
    >
      <Cells ground={ground} {...cells} />
    </View>
  );
});

/**
 * A table whose headings and `frozen` column stay in view. It draws only the cells near the
 * screen, so its size costs nothing. A column is `{ key, heading, cell(item) }`.
 */
export function FrozenTable({ label, items, keyOf, frozen, columns }) {
  const styles = useStyles();
  const [{ width, height }, onLayout] = useSize();
  const { fontScale } = useWindowDimensions();
  const sizes = useMemo(() => sizesFor(width, fontScale), [width, fontScale]);
  const [scrolledX, setScrolledX] = useState(0);
  const [scrolledY, setScrolledY] = useState(0);

  // In whole cells, so that the scrolling in between redraws nothing.
  function onMove({ x, y }) {
    if (x !== undefined) setScrolledX(x - (x % sizes.column));
    if (y !== undefined) setScrolledY(y - (y % sizes.row));
  }

  const [top, bottom] = rangeInView({
    scrolled: scrolledY,
    room: height - sizes.heading,
    size: sizes.row,
    count: items.length,
    spare: SPARE_ROWS,
  });
  const [from, to] = rangeInView({
    scrolled: scrolledX,
    room: width - sizes.frozen,
    size: sizes.column,
    count: columns.length,
    spare: SPARE_COLUMNS,
  });
  const cells = { frozen, columns, from, to, sizes };
  const whole = {
    width: Math.max(width, sizes.frozen + columns.length * sizes.column),
    height: sizes.heading + items.length * sizes.row,
  };

  return (
    <View style={styles.room} onLayout={onLayout}>
      <View style={styles.card}>
        <TwoWayScroll onMove={onMove}>
          <View
            role="table"
            aria-label={label}
            aria-rowcount={items.length + 1}
            aria-colcount={columns.length + 1}
            style={whole}
          >
            <Pinned
              edge="top"
              role="row"
              aria-rowindex={1}
              style={[styles.headings, styles.plain, { height: sizes.heading }]}
            >
              <Cells ground={styles.plain} {...cells} />
            </Pinned>
            {items.slice(top, bottom).map((item, index) => (
              <TableRow key={keyOf(item)} item={item} index={top + index} {...cells} />
            ))}
          </View>
        </TwoWayScroll>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  room: { flex: 1 },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    ...SHADOW.card,
  },
  headings: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  // Its own z-index keeps a row's frozen cell under the headings.
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', zIndex: 0 },
  plain: { backgroundColor: colors.card },
  striped: { backgroundColor: colors.well },
  cell: { justifyContent: 'center', paddingHorizontal: SPACE.tight },
  frozen: { paddingLeft: SPACE.medium, borderRightWidth: 1, borderColor: colors.line },
}));
