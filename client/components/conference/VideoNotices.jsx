import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { showToast } from '@/services/feedback';
import { openSettings, SETTINGS_HINT } from '@/services/mediaPlatform';
import { resumePlayback, takeMediaBack } from '@/services/meetingBridge';
import { retryDevices } from '@/services/ownMedia';
import { moveClassToThem, retryVideo, returnToClass } from '@/services/videoRecovery';
import { useAccount } from '@/stores/account';
import { useCanInClass, useClassroom } from '@/stores/classroom';
import { useConference } from '@/stores/conference';
import { countOf } from '@/utils/wording';
import { DEVICE_SOURCES } from '#rules/media.js';

const DEVICE_NAMES = { mic: 'microphone', camera: 'camera' };
const PROBLEMS = {
  denied: { say: (what) => `Access to your ${what} is blocked`, hint: SETTINGS_HINT },
  absent: { say: (what) => `Your ${what} could not be found`, hint: 'Check the connection.' },
  busy: { say: (what) => `Your ${what} could not start`, hint: 'Close other calling apps.' },
};
const NAMES_LISTED = 3;

/** They move to a line of their own together, so a phone keeps its width for the words. */
function TwoActions({ main, other }) {
  return (
    <Row style={styles.actions}>
      <Button compact kind="quiet" {...other} />
      <Button compact {...main} />
    </Row>
  );
}

export function UnavailableNotice() {
  const failing = useConference((state) => state.failures > 0);
  const retrying = useConference((state) => state.status !== 'failed');
  if (!failing) return null;
  return (
    <Notice
      tone="danger"
      icon="videocam-off"
      message="Virtual Classroom video unavailable"
      action={{ label: 'Retry', busy: retrying, onPress: retryVideo }}
    />
  );
}

export function DeviceNotice() {
  const verified = useAccount((account) => account.user?.verified);
  const problems = useConference((state) => state.problems);
  const reason = (problems.mic ?? problems.camera)?.reason;
  if (!reason || !verified) return null;

  const sources = DEVICE_SOURCES.filter((source) => problems[source]?.reason === reason);
  const trouble = PROBLEMS[reason].say(sources.map((source) => DEVICE_NAMES[source]).join(' and '));
  const tryAgain = () => retryDevices(sources);
  const wasAsked = sources.some((source) => problems[source].asked);
  const action =
    reason === 'denied' && openSettings
      ? { label: 'Open settings', onPress: () => openSettings(tryAgain) }
      : wasAsked && { label: 'Try again', onPress: tryAgain };
  const dismiss = { label: 'Dismiss', onPress: () => useConference.setState({ problems: {} }) };
  return (
    <Notice
      icon={problems.mic ? 'mic-off' : 'videocam-off'}
      message={problems.mic ? `${trouble}, so you are listen-only` : trouble}
      detail={PROBLEMS[reason].hint}
    >
      {action ? (
        <TwoActions main={action} other={dismiss} />
      ) : (
        <IconButton icon="close" color="noticeText" {...dismiss} />
      )}
    </Notice>
  );
}

const roomWord = (onBackup) => (onBackup ? 'backup room' : 'first video room');

/** Tells someone who fell back without the class, and tells staff who did. */
function ApartNotice({ apart, room }) {
  const apartIds = useConference((state) => state.apartIds);
  const mayMoveClass = useCanInClass('runClass');
  const others = useClassroom(
    useShallow(({ people, me }) =>
      apartIds.filter((id) => id !== me?.userId).flatMap((id) => people[id]?.name ?? []),
    ),
  );
  const more = others.length > NAMES_LISTED ? ` and ${others.length - NAMES_LISTED} more` : '';
  const names = others.slice(0, NAMES_LISTED).join(', ') + more;
  const goBack = { label: 'Return to class', onPress: returnToClass };
  const moveClass = { label: `Move class ${apart ? 'here' : 'there'}`, onPress: moveClassToThem };

  if (apart) {
    return (
      <Notice
        icon="swap-horizontal"
        message={`You are in the ${room}${names && ` with ${names}`}`}
        detail="The rest of the class cannot see or hear you."
        action={!mayMoveClass && goBack}
      >
        {mayMoveClass && <TwoActions main={moveClass} other={goBack} />}
      </Notice>
    );
  }
  if (others.length === 0) return null;
  return (
    <Notice
      icon="swap-horizontal"
      message={`${countOf(others.length, 'person is', 'people are')} in the ${room}`}
      detail={names}
      action={moveClass}
    />
  );
}

function announceClassMove({ meeting }, { meeting: before }) {
  if (meeting && before && meeting.classOnBackup !== before.classOnBackup) {
    showToast(`The class has moved to the ${roomWord(meeting.classOnBackup)}`);
  }
}

export function VideoNotices() {
  const meeting = useConference((state) => state.meeting);
  const elsewhere = useConference((state) => state.elsewhere);
  const soundBlocked = useConference((state) => state.soundBlocked);
  useEffect(() => useConference.subscribe(announceClassMove), []);

  return (
    <>
      <UnavailableNotice />
      <ApartNotice apart={meeting?.apart} room={roomWord(!meeting?.classOnBackup)} />
      {meeting?.sharedWithClass && (
        <Notice message="This room has no meeting link of its own, so the whole class can hear it" />
      )}
      {elsewhere && (
        <Notice
          icon="phone-portrait"
          message="Your sound and video are on another device"
          action={{ label: 'Use this device', onPress: takeMediaBack }}
        />
      )}
      {soundBlocked && (
        <Notice
          icon="volume-mute"
          message="Sound is paused"
          action={{ label: 'Tap to hear', onPress: resumePlayback }}
        />
      )}
      <DeviceNotice />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexBasis: 300, flexShrink: 1, justifyContent: 'flex-end' },
});
