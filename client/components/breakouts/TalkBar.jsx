import { View } from 'react-native';

import { Text } from '@/components/Text';
import { PERSON_FILLS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { useRoomTalk } from '@/stores/talk';
import { initialsOf } from '@/utils/people';
import { clockText } from '@/utils/wording';
import { DOMINANCE, talkMsOf } from '#rules/attention.js';
import { SECOND } from '#rules/limits.js';

const SHARE_FOR_INITIALS = 0.2;

/** By place in the room, so that neighbours on its talk bar differ. */
export const memberFill = (members, member) =>
  PERSON_FILLS[members.indexOf(member) % PERSON_FILLS.length];

/** Each member's share of the talk. It fills over the first minute, so a hello is no monologue. */
export function TalkBar({ room: { id, members }, style }) {
  const styles = useStyles();
  const talk = useRoomTalk(id);
  const talkers = members
    .map((member) => ({ member, ms: talkMsOf(talk, member) }))
    .filter(({ ms }) => ms > 0);
  const talkedMs = talkers.reduce((sum, { ms }) => sum + ms, 0);
  const fullMs = Math.max(talkedMs, DOMINANCE.afterTalkMs);
  const times = talkers.map(({ member, ms }) => `${member.name} ${clockText(ms / SECOND)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Talk time: ${times.join(', ') || 'none yet'}`}
      style={[styles.bar, style]}
    >
      {talkers.map(({ member, ms }) => (
        <View
          key={member.userId}
          style={[
            styles.share,
            { width: `${(100 * ms) / fullMs}%`, backgroundColor: memberFill(members, member) },
          ]}
        >
          {ms / fullMs >= SHARE_FOR_INITIALS && (
            <Text variant="caption" color="onFill" allowFontScaling={false} numberOfLines={1}>
              {initialsOf(member.name)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    height: 16,
    flexDirection: 'row',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  share: { alignItems: 'center', justifyContent: 'center' },
}));
