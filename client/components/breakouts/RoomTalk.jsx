import { View } from 'react-native';

import { CardLine } from '@/components/breakouts/CardLine';
import { namesOf } from '@/components/breakouts/wording';
import { PERSON_FILLS } from '@/constants/theme';
import { useIsTalkMeasured } from '@/hooks/useAttention';
import { useServerNow } from '@/hooks/useServerNow';
import { themed } from '@/hooks/useTheme';
import { useBreakouts } from '@/stores/breakouts';
import { useRoomTalk } from '@/stores/talk';
import { clockText } from '@/utils/wording';
import { dominantVoice, quietForMs, talkMsOf } from '#rules/attention.js';
import { SECOND } from '#rules/limits.js';

/** By place in the room, so that neighbours on its talk bar differ. */
export const memberFill = (members, member) =>
  PERSON_FILLS[members.indexOf(member) % PERSON_FILLS.length];

function QuietTime({ talk }) {
  const openedAt = useBreakouts((state) => state.round?.openedAt);
  return clockText(quietForMs(talk, openedAt, useServerNow(SECOND)) / SECOND);
}

function TalkBar({ members, talk }) {
  const styles = useStyles();
  const talkers = members.filter((member) => talkMsOf(talk, member) > 0);
  const times = talkers.map((each) => `${each.name} ${clockText(talkMsOf(talk, each) / SECOND)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Talk time: ${times.join(', ') || 'none yet'}`}
      style={styles.bar}
    >
      {talkers.map((member) => (
        <View
          key={member.userId}
          style={{ flex: talkMsOf(talk, member), backgroundColor: memberFill(members, member) }}
        />
      ))}
    </View>
  );
}

/** A room's talk time split by member, and who is speaking or how long it has been quiet. */
export function RoomTalk({ room: { id, members } }) {
  const talk = useRoomTalk(id);
  if (!useIsTalkMeasured())
    return <CardLine icon="mic-off-outline">Talk time not measured</CardLine>;

  const speakers = members.filter((member) => talk[member.userId]?.speaking);
  const dominant = dominantVoice(members, talk);
  const imbalance = dominant && ` · mostly ${dominant.name}`;
  return (
    <>
      <TalkBar members={members} talk={talk} />
      {speakers.length > 0 ? (
        <CardLine icon="mic" color="success">
          Speaking: {namesOf(speakers)}
          {imbalance}
        </CardLine>
      ) : (
        <CardLine icon="mic-outline">
          Quiet for <QuietTime talk={talk} />
          {imbalance}
        </CardLine>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    marginBottom: 2,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
}));
