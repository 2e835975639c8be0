import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { memberFill } from '@/components/breakouts/RoomTalk';
import { headcountOf, namesOf } from '@/components/breakouts/wording';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { useClassroom } from '@/stores/classroom';
import { countOf } from '@/utils/wording';

const FACES = 4;
const NAMES = 12;

const visitorsOf = ({ members, watchers }) => [
  ...members.filter(({ staff, offline }) => staff && !offline).map(({ name }) => `${name} is here`),
  ...watchers.map(({ name }) => `${name} is looking in`),
];

/** Who is in a room and how many hands are up. It opens the full list. */
export function RoomPeople({ room, onPress }) {
  const styles = useStyles();
  const students = room.members.filter((member) => !member.staff);
  const hands = useClassroom(
    ({ people }) => students.filter(({ userId }) => people[userId]?.handRaisedAt).length,
  );
  const headcount = headcountOf(students);
  const visitors = visitorsOf(room).join(', ');
  const summary = [headcount, hands > 0 && countOf(hands, 'raised hand'), visitors].filter(Boolean);
  return (
    <Touchable
      aria-label={`People in ${room.name}: ${summary.join(', ')}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.faces}>
        {students.slice(0, FACES).map((student) => (
          <View key={student.userId} style={styles.face}>
            <Avatar {...student} size={28} fill={memberFill(room.members, student)} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {headcount}
        </Text>
        <Text variant="secondary" color={visitors ? 'brand' : 'muted'} numberOfLines={1}>
          {visitors || namesOf(students.slice(0, NAMES)) || 'Nobody yet'}
        </Text>
      </View>
      {hands > 0 && <Badge icon="hand-left" tone="brand" label={String(hands)} />}
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  faces: { flexDirection: 'row', paddingLeft: SPACE.tight },
  face: { marginLeft: -6, borderWidth: 2, borderRadius: 16, borderColor: colors.card },
  words: { flex: 1 },
}));
