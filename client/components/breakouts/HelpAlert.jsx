import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Announcement } from '@/components/Announcement';
import { TimeSince } from '@/components/breakouts/clocks';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { buzz } from '@/services/haptics';
import { useHelpQueue } from '@/stores/breakouts';
import { openPanel } from '@/stores/classroom';
import { countOf } from '@/utils/wording';

function useBuzzForNew(rooms) {
  const known = useRef([]);
  useEffect(() => {
    if (rooms.some((room) => !known.current.includes(room.id))) buzz();
    known.current = rooms.map((room) => room.id);
  });
}

/** The head of the help queue, which staff see wherever they are. It opens the whole queue. */
export function HelpAlert({ brief }) {
  const styles = useStyles();
  const queue = useHelpQueue();
  const waiting = queue.filter((room) => !room.help.takenBy);
  useBuzzForNew(waiting);
  if (queue.length === 0) return null;

  const urgent = waiting.length > 0;
  const [first, ...others] = urgent ? waiting : queue;
  const rooms =
    others.length > 0 ? `${first.name} and ${countOf(others.length, 'other')}` : first.name;
  const summary = `${urgent ? 'Help needed' : 'Help under way'} in ${rooms}`;
  return (
    <>
      <Announcement text={summary} />
      <Touchable
        aria-label={summary}
        style={[styles.pill, !brief && styles.worded, urgent && styles.urgent]}
        onPress={() => openPanel('help')}
      >
        <Icon name="help-buoy" color="onFill" />
        {brief ? (
          <Text variant="label" color="onFill">
            {others.length + 1}
          </Text>
        ) : (
          <View style={styles.words}>
            <Text variant="label" color="onFill" numberOfLines={1}>
              {others.length > 0 ? countOf(others.length + 1, 'room') : first.name}
            </Text>
            <Text variant="caption" color="onFill" numberOfLines={1}>
              {urgent ? (
                <>
                  Help · <TimeSince moment={first.help.askedAt} />
                </>
              ) : (
                'Taken'
              )}
            </Text>
          </View>
        )}
      </Touchable>
    </>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralFill,
  },
  worded: { minWidth: 108 },
  urgent: { backgroundColor: colors.dangerFill },
  words: { flexShrink: 1 },
}));
