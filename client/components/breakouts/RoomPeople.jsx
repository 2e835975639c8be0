import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { TimeSince } from '@/components/breakouts/clocks';
import { FLAGS } from '@/components/breakouts/flags';
import { RoomTalk } from '@/components/breakouts/RoomTalk';
import { headcountOf, namesOf } from '@/components/breakouts/wording';
import { CardLine } from '@/components/CardLine';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/constants/theme';
import { useHandsIn } from '@/hooks/useAttention';
import { countOf } from '@/utils/wording';

const NAMES = 12;

const visitorsOf = ({ members, watchers }) => [
  ...members.filter(({ staff, offline }) => staff && !offline).map(({ name }) => `${name} is here`),
  ...watchers.map(({ name }) => `${name} is looking in`),
];

function Flag({ flag, help }) {
  if (flag !== FLAGS.help) return <Badge {...flag} />;
  const waiting = (
    <>
      Help · <TimeSince moment={help.askedAt} />
    </>
  );
  return <Badge {...flag} label={waiting} />;
}

/** Who is in a room, who talks and what they need. It opens the full list. */
export function RoomPeople({ room, flag, onPress }) {
  const students = room.members.filter((member) => !member.staff);
  const hands = useHandsIn(room);
  const visitors = visitorsOf(room).join(', ');
  const summary = [
    headcountOf(students),
    hands > 0 && countOf(hands, 'raised hand'),
    visitors,
    flag?.label,
  ];
  return (
    <Touchable
      aria-label={`People in ${room.name}: ${summary.filter(Boolean).join(', ')}`}
      style={styles.lines}
      onPress={onPress}
    >
      <Row gap="tight" style={styles.people}>
        <Stack grow>
          {visitors ? (
            <CardLine icon="school" color="brand">
              {visitors}
            </CardLine>
          ) : (
            <CardLine icon="people-outline">
              {namesOf(students.slice(0, NAMES)) || 'Nobody yet'}
            </CardLine>
          )}
        </Stack>
        {hands > 0 && <Badge icon="hand-left" tone="brand" label={String(hands)} />}
        {flag && <Flag flag={flag} help={room.help} />}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
      <RoomTalk room={room} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: TARGET, justifyContent: 'space-between' },
  people: { minHeight: 23 },
});
