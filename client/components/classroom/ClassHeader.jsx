import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET, WIDTHS } from '@/constants/theme';
import { useNudge } from '@/hooks/useNudge';
import { useServerNow } from '@/hooks/useServerNow';
import { themed } from '@/hooks/useTheme';
import { shareClassLink } from '@/services/classLink';
import { useRoom, useRound } from '@/stores/breakouts';
import { openPanel, useCanInClass, useClassroom } from '@/stores/classroom';
import { clockText, countOf } from '@/utils/wording';
import { viewedRoomId } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';

function Whereabouts({ wentLiveAt }) {
  const now = useServerNow();
  const viewedId = useClassroom(({ me }) => me && viewedRoomId(me));
  const room = useRoom(viewedId);
  const place = useRound() && (room?.name ?? 'Main room');
  const headCount = useClassroom(
    ({ people }) => Object.values(people).filter(({ roomId = null }) => roomId === viewedId).length,
  );
  const running = clockText((now - new Date(wentLiveAt)) / SECOND);
  return (
    <Text variant="caption" color="onFillMuted" numberOfLines={1}>
      {place ?? 'Live'} · {countOf(headCount, 'person', 'people')} · {running}
    </Text>
  );
}

function HeaderButton({ icon, name, label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={name} style={[styles.pill, label && styles.worded]} {...props}>
      {icon && <Icon name={icon} color="onFill" />}
      {label && (
        <Text variant="label" color="onFill">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Lies over the header, so that it hides no video and moves no control. */
function Nudge({ besideTitle }) {
  const styles = useStyles();
  const [nudge, dismiss] = useNudge();
  return (
    <View
      role="status"
      style={[styles.nudgeSlot, besideTitle && styles.besideTitle, nudge && styles.overTitle]}
    >
      {nudge && (
        <Touchable
          style={[styles.pill, styles.worded, styles.nudge]}
          onPress={nudge.panel ? () => openPanel(nudge.panel) : dismiss}
        >
          <Icon name={nudge.icon} color="onAction" />
          <Text variant="label" color="onAction" numberOfLines={2} style={styles.words}>
            {nudge.message}
          </Text>
          <Icon name={nudge.panel ? 'chevron-forward' : 'close'} size={16} color="onAction" />
        </Touchable>
      )}
    </View>
  );
}

export function ClassHeader({ session, onLeave }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const wide = width >= WIDTHS.twoColumns;
  const mayInvite = useCanInClass('runClass');
  return (
    <Row style={styles.header}>
      <Row grow>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle" color="onFill" numberOfLines={1}>
            {session.courseTitle}
          </Text>
          <Whereabouts wentLiveAt={session.wentLiveAt} />
        </View>
        {mayInvite && (
          <HeaderButton
            icon="link"
            name="Share class link"
            label={wide && 'Class link'}
            onPress={() => shareClassLink(session)}
          />
        )}
        <Nudge besideTitle={wide} />
      </Row>
      <HeaderButton icon={wide && 'exit-outline'} label="Leave" onPress={onLeave} />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  header: { paddingTop: 6, paddingBottom: SPACE.tight, paddingHorizontal: SPACE.small },
  titles: { flex: 1, paddingLeft: SPACE.tight },
  pill: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    borderRadius: TARGET / 2,
    backgroundColor: colors.glass,
  },
  worded: { paddingHorizontal: 14 },
  nudgeSlot: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  besideTitle: { left: 230, right: 120, alignItems: 'center' },
  overTitle: { backgroundColor: colors.stage },
  nudge: { maxWidth: '100%', backgroundColor: colors.action },
  words: { flexGrow: 1, flexShrink: 1 },
}));
