import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { FLAGS } from '@/components/breakouts/flags';
import { RoomTile } from '@/components/breakouts/RoomTile';
import { Row } from '@/components/Stack';
import { SPACE, TARGET } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';
import { useOpenRooms } from '@/stores/breakouts';
import { CONCERNS } from '#rules/attention.js';

const NUMBERED = /^Room (\d+)$/;
const TILE_WIDTHS = { roomy: 130, named: 110, numbered: TARGET + 4 };

/** The largest tiles with which every room is in sight, or nearly. */
function tileSizeFor(rooms, width) {
  const rowsOf = (size) => rooms.length / Math.floor(width / TILE_WIDTHS[size]);
  const isPhone = width < 5 * TILE_WIDTHS.roomy;
  if (rowsOf('roomy') <= (isPhone ? 5 : 9)) return 'roomy';
  const mostlyNumbered = rooms.filter(({ name }) => NUMBERED.test(name)).length >= rooms.length / 2;
  return mostlyNumbered && rowsOf('named') > 7 ? 'numbered' : 'named';
}

/** Every room at a glance, small enough for 50 to fit a phone. */
export function Overview({ concerns }) {
  const rooms = useOpenRooms();
  const [{ width }, onLayout] = useSize();
  const size = tileSizeFor(rooms, width);
  const columns = Math.floor(width / TILE_WIDTHS[size]);
  return (
    <View role="group" aria-label="All rooms" style={styles.tiles} onLayout={onLayout}>
      {columns > 0 &&
        rooms.map(({ id, name }) => (
          <View key={id} style={[styles.cell, { width: Math.floor(width / columns) }]}>
            <RoomTile
              roomId={id}
              concern={concerns.get(id)}
              title={size === 'numbered' ? name.replace(NUMBERED, '$1') : name}
              roomy={size === 'roomy'}
            />
          </View>
        ))}
      {columns > 0 && size !== 'roomy' && (
        <Row wrap aria-hidden gap="tight" style={styles.legend}>
          {CONCERNS.map((concern) => (
            <Badge key={concern} {...FLAGS[concern]} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 2 },
  cell: { padding: 2 },
  legend: { width: '100%', justifyContent: 'center', paddingTop: SPACE.medium },
});
