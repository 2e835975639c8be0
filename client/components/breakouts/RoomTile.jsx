import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { flagOf } from '@/components/breakouts/flags';
import { TalkBar } from '@/components/breakouts/TalkBar';
import { headcountOf, submittedText } from '@/components/breakouts/wording';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SHADOW, SPACE, TARGET } from '@/constants/theme';
import { useHandsIn, useIsTalkMeasured } from '@/hooks/useAttention';
import { showOneRoom } from '@/hooks/useMonitorView';
import { useRoomWork } from '@/hooks/useRoomWork';
import { themed, useColors } from '@/hooks/useTheme';
import { useIsRoomSelected, useRoom } from '@/stores/breakouts';
import { useTalk } from '@/stores/talk';

// Too fleeting to be worth reading out, so it has no label.
const SPEAKING = { icon: 'mic', color: 'success' };
const SILENT = { icon: 'mic-outline', color: 'muted' };

/** What else is going on in a room, as `{ icon, label }`s with the most telling first. */
function useSigns(room) {
  const selected = useIsRoomSelected(room.id);
  const handRaised = useHandsIn(room) > 0;
  const speaking = useTalk(({ byRoom }) =>
    Object.values(byRoom[room.id] ?? {}).some((voice) => voice.speaking),
  );
  const visited = room.members.some(({ staff, offline }) => staff && !offline);
  return [
    selected && { icon: 'checkbox', label: 'Selected' },
    handRaised && { icon: 'hand-left', label: 'Hand raised' },
    visited && { icon: 'school', label: 'Staff here' },
    speaking && SPEAKING,
  ].filter(Boolean);
}

const Signs = ({ signs, color }) =>
  signs.map((sign) => (
    <Icon key={sign.icon} name={sign.icon} size={14} color={color ?? sign.color ?? 'brand'} />
  ));

function SmallFace({ title, flag, signs, work }) {
  const styles = useStyles();
  const colors = useColors();
  const color = flag ? 'onFill' : 'berry';
  return (
    <View
      style={[styles.tile, styles.small, flag && { backgroundColor: colors[`${flag.tone}Fill`] }]}
    >
      <Text variant="label" color={color} numberOfLines={1}>
        {title}
      </Text>
      <Row style={styles.signs}>
        <Signs signs={[flag, ...signs].filter(Boolean).slice(0, 2)} color={flag && color} />
      </Row>
      {work && (
        <View
          style={[styles.done, { width: `${100 * work.share}%`, backgroundColor: colors[color] }]}
        />
      )}
    </View>
  );
}

function RoomyFace({ title, room, flag, signs, work }) {
  const styles = useStyles();
  const measured = useIsTalkMeasured();
  return (
    <View style={[styles.tile, styles.roomy]}>
      <Row gap="tight">
        <Text variant="strong" color="berry" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <Signs signs={signs.filter((sign) => sign !== SPEAKING)} />
      </Row>
      <Row style={styles.status}>
        {flag ? (
          <Badge {...flag} />
        ) : (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
            {work ? submittedText(work) : headcountOf(room.members)}
          </Text>
        )}
      </Row>
      {measured && (
        <Row gap="tight">
          <Signs signs={[signs.includes(SPEAKING) ? SPEAKING : SILENT]} />
          <TalkBar room={room} style={styles.fill} />
        </Row>
      )}
    </View>
  );
}

/** One room in the overview. It opens the room's card. */
export const RoomTile = memo(function RoomTile({ roomId, concern, title, roomy }) {
  const room = useRoom(roomId);
  const flag = flagOf(room, concern);
  const signs = useSigns(room);
  const work = useRoomWork(roomId);
  const words = [
    room.name,
    ...[flag, ...signs].map((sign) => sign?.label),
    work && submittedText(work),
  ];
  const Face = roomy ? RoomyFace : SmallFace;
  return (
    <Touchable aria-label={words.filter(Boolean).join(', ')} onPress={() => showOneRoom(roomId)}>
      <Face title={title} room={room} flag={flag} signs={signs} work={work} />
    </Touchable>
  );
});

const useStyles = themed((colors) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.card,
    ...SHADOW.card,
  },
  small: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  signs: { height: 16, gap: 2 },
  done: { position: 'absolute', left: 0, bottom: 0, height: 3 },
  roomy: { gap: 2, paddingTop: SPACE.tight, padding: SPACE.small },
  status: { minHeight: 22 },
  fill: { flex: 1 },
}));
