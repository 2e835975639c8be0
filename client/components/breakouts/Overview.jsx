import { memo } from 'react';
import { View } from 'react-native';

import { flagOf } from '@/components/breakouts/flags';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SHADOW, TARGET } from '@/constants/theme';
import { showOneRoom } from '@/hooks/useMonitorView';
import { useSize } from '@/hooks/useSize';
import { themed, useColors } from '@/hooks/useTheme';
import { useIsRoomSelected, useOpenRooms, useRoom } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { useRoomTalk } from '@/stores/talk';

const NUMBERED = /^Room (\d+)$/;
const TILE_WIDTHS = { number: TARGET + 4, name: 110 };
const FEWEST_NAMED_COLUMNS = 5;

/** What is going on in a room, as `{ icon, label }`s with the most telling first. */
function useSigns(room, flag) {
  const talk = useRoomTalk(room.id);
  const selected = useIsRoomSelected(room.id);
  const handRaised = useClassroom(({ people }) =>
    room.members.some(({ userId }) => people[userId]?.handRaisedAt),
  );
  const visited = room.members.some(({ staff, offline }) => staff && !offline);
  return [
    flag,
    selected && { icon: 'checkbox', label: 'Selected' },
    handRaised && { icon: 'hand-left', label: 'Hand raised' },
    visited && { icon: 'school', label: 'Staff here' },
    // Too fleeting to be worth reading out.
    Object.values(talk).some((voice) => voice.speaking) && { icon: 'mic', color: 'success' },
  ].filter(Boolean);
}

const RoomTile = memo(function RoomTile({ roomId, concern, named }) {
  const styles = useStyles();
  const colors = useColors();
  const room = useRoom(roomId);
  const flag = flagOf(room, concern);
  const signs = useSigns(room, flag);
  return (
    <Touchable
      aria-label={[room.name, ...signs.flatMap((sign) => sign.label ?? [])].join(', ')}
      style={[styles.tile, flag && { backgroundColor: colors[`${flag.tone}Fill`] }]}
      onPress={() => showOneRoom(roomId)}
    >
      <Text variant="label" color={flag ? 'onFill' : 'berry'} numberOfLines={1}>
        {named ? room.name : room.name.replace(NUMBERED, '$1')}
      </Text>
      <Row style={styles.signs}>
        {signs.slice(0, named ? undefined : 2).map(({ icon, color = 'brand' }) => (
          <Icon key={icon} name={icon} size={14} color={flag ? 'onFill' : color} />
        ))}
      </Row>
    </Touchable>
  );
});

/** Every room at a glance, small enough for 50 to fit a phone. A tile opens its room's card. */
export function Overview({ concerns }) {
  const styles = useStyles();
  const rooms = useOpenRooms();
  const [{ width }, onLayout] = useSize();
  const named =
    width >= FEWEST_NAMED_COLUMNS * TILE_WIDTHS.name ||
    rooms.filter(({ name }) => NUMBERED.test(name)).length < rooms.length / 2;
  const columns = Math.floor(width / (named ? TILE_WIDTHS.name : TILE_WIDTHS.number));
  return (
    <View role="group" aria-label="All rooms" style={styles.tiles} onLayout={onLayout}>
      {columns > 0 &&
        rooms.map(({ id }) => (
          <View key={id} style={[styles.cell, { width: Math.floor(width / columns) }]}>
            <RoomTile roomId={id} concern={concerns.get(id)} named={named} />
          </View>
        ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { padding: 2 },
  tile: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.card,
    ...SHADOW.card,
  },
  signs: { height: 16, gap: 2 },
}));
