import { View } from 'react-native';

import { Announcement } from '@/components/Announcement';
import { ClosingAnnouncement, Countdown, TimeUntil } from '@/components/breakouts/clocks';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { themed } from '@/hooks/useTheme';

function Timing({ round: { closesAt, timerEndsAt }, detail }) {
  const narrow = useIsNarrow();
  if (closesAt) {
    return (
      <Text role="timer" variant={narrow ? 'label' : 'strong'} color="noticeText">
        Closing in <Countdown closesAt={closesAt} />
      </Text>
    );
  }
  return (
    <Text variant="secondary" color="muted" numberOfLines={1}>
      {timerEndsAt && (
        <Text role="timer" variant="label">
          <TimeUntil moment={timerEndsAt} /> left{detail && ' · '}
        </Text>
      )}
      {detail ?? (timerEndsAt ? null : 'Rooms are open')}
    </Text>
  );
}

/**
 * Says where this person is and how long rooms have left, with buttons as `children`. It keeps
 * one height for the whole round, so that nothing below it shifts.
 */
export function RoundBar({ round, icon = 'grid', place, detail, children }) {
  const styles = useStyles();
  const { closesAt } = round;
  return (
    <Row role="group" aria-label="Your room" style={[styles.bar, closesAt && styles.closing]}>
      <Icon name={closesAt ? 'hourglass' : icon} color={closesAt ? 'noticeText' : 'berry'} />
      <View style={styles.words}>
        <Text variant="label" color={closesAt ? 'noticeText' : 'berry'} numberOfLines={1}>
          {place}
        </Text>
        <Timing round={round} detail={detail} />
        <Announcement text={detail ? `${place}. ${detail}.` : `${place}.`} />
        {closesAt && <ClosingAnnouncement closesAt={closesAt} />}
      </View>
      {children}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    minHeight: TARGET + 2 * SPACE.tight,
    padding: SPACE.tight,
    paddingLeft: SPACE.medium,
    borderRadius: RADIUS.header,
    backgroundColor: colors.card,
  },
  closing: { backgroundColor: colors.notice },
  words: { flex: 1 },
}));
