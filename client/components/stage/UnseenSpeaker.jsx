import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { StageCaption } from '@/components/stage/StageCaption';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET } from '@/constants/theme';
import { useClassroom } from '@/stores/classroom';
import { useTalk } from '@/stores/talk';

/** Names someone who speaks from another page, and turns to them. Otherwise it shows `children`. */
export function UnseenSpeaker({ grid: { userIds, perPage, page }, turnTo, children }) {
  const pageOf = (index) => Math.floor(index / perPage);
  const seat = useTalk(({ speaking }) =>
    userIds.findIndex((userId, index) => speaking[userId] && pageOf(index) !== page),
  );
  const name = useClassroom(({ people }) => people[userIds[seat]]?.name);
  if (!name) return children;
  return (
    <Touchable
      aria-label={`Show ${name}, who is speaking`}
      style={styles.speaker}
      onPress={() => turnTo(pageOf(seat))}
    >
      <Icon name="volume-high" size={16} color="speaking" />
      <StageCaption color="speaking" style={styles.name}>
        {name}
      </StageCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  speaker: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.tight,
  },
  name: { flexShrink: 1 },
});
