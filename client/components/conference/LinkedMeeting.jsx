import { useEffect, useState } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { MeetingFrame } from '@/components/conference/MeetingFrame';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { showFailure } from '@/services/feedback';
import { noteFailure, noteStatus, openBackupRoom, retryVideo } from '@/services/videoRecovery';
import { startVerifying } from '@/stores/account';
import { useCanInClass } from '@/stores/classroom';
import { useConference } from '@/stores/conference';
import { SECOND } from '#rules/limits.js';
import { MEDIA_LIMITS } from '#rules/media.js';

// A whole platform takes longer to load than the meeting page, until it is cached.
const FIRST_LOAD_MS = 30 * SECOND;
// Android reports a load just before it reports that load's failure.
const SETTLE_MS = SECOND;
const WIDTH_FOR_LABELS = 350;
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };
const MOVED = 'Your room has changed. Close the other window, and open this room’s meeting.';

function PlatformPage({ url, mayCapture }) {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => noteStatus('connecting'), []);
  useEffect(() => {
    const patienceMs = useConference.getState().failures ? MEDIA_LIMITS.connectMs : FIRST_LOAD_MS;
    const settle = () => useConference.getState().status === 'failed' || noteStatus('live');
    const timer = loaded ? setTimeout(settle, SETTLE_MS) : setTimeout(noteFailure, patienceMs);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <MeetingFrame
      url={url}
      title="Class meeting"
      mayCapture={mayCapture}
      onLoad={() => setLoaded(true)}
      onFailure={noteFailure}
    />
  );
}

function InsteadOfPlatform({ message, action }) {
  return (
    <Stack grow style={useStyles().instead}>
      <Text role="status" centered color="onFill">
        {message}
      </Text>
      {action && <Button compact {...action} />}
    </Stack>
  );
}

/** A framed page's failure cannot always be seen, so the ways out are always in reach. */
function WaysOut({ actions, labelled }) {
  const styles = useStyles();
  return (
    <View style={styles.waysOut}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} style={styles.wayOut} onPress={onPress}>
          <Icon name={icon} size={18} color="onFill" />
          {labelled && (
            <Text variant="caption" color="onFill" numberOfLines={1}>
              {label}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

function Room({ meeting: { meetingRef, hasBackup, apart }, width }) {
  const verified = useCanInClass('participate');
  const loads = useConference((state) => state.loads);
  // The link opened in a window of its own. The framed copy closes, or the two would echo.
  const [inWindow, setInWindow] = useState(null);

  const openWindow = {
    label: 'Open in window',
    icon: 'open-outline',
    onPress() {
      setInWindow(meetingRef);
      noteStatus('live');
      Linking.openURL(meetingRef).catch(showFailure);
    },
  };
  const hasMoved = Boolean(inWindow) && inWindow !== meetingRef;
  const actions = [
    inWindow
      ? { label: 'Show it here', icon: 'contract', onPress: () => setInWindow(null) }
      : { label: 'Retry meeting', icon: 'refresh', onPress: retryVideo },
    hasBackup &&
      !apart && { label: 'Backup room', icon: 'swap-horizontal', onPress: openBackupRoom },
    verified && !hasMoved && openWindow,
  ];
  return (
    <>
      {inWindow ? (
        <InsteadOfPlatform
          message={hasMoved ? MOVED : 'The meeting is open in its own window.'}
          action={hasMoved && openWindow}
        />
      ) : (
        <PlatformPage key={`${loads} ${meetingRef}`} url={meetingRef} mayCapture={verified} />
      )}
      {width > 0 && (
        <WaysOut actions={actions.filter(Boolean)} labelled={width >= WIDTH_FOR_LABELS} />
      )}
    </>
  );
}

/**
 * The school's own platform, in `area`. It gets its link and nothing else: no token, no bridge.
 * With no area, as when the keyboard takes the stage's room, the call goes on unseen.
 */
export function LinkedMeeting({ area }) {
  const styles = useStyles();
  const meeting = useConference((state) => state.meeting);
  const inClass = useCanInClass('watch');
  if (!inClass || !meeting) return null;

  const { x: left, y: top, width, height } = area ?? NOWHERE;
  return (
    <View style={[styles.area, { left, top, width, height }]}>
      {meeting.meetingRef ? (
        <Room meeting={meeting} width={width} />
      ) : (
        <InsteadOfPlatform
          message="This meeting is only for verified people."
          action={{ label: 'Verify to join', onPress: startVerifying }}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  area: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tile,
  },
  instead: { alignItems: 'center', justifyContent: 'center', padding: SPACE.medium },
  waysOut: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.tight },
  wayOut: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.small,
  },
}));
