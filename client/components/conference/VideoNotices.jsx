import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { showToast } from '@/services/feedback';
import { openSettings, SETTINGS_HINT } from '@/services/mediaPlatform';
import { resumePlayback, takeMediaBack } from '@/services/meetingBridge';
import { retryDevices } from '@/services/ownMedia';
import { moveClassToThem, retryVideo, returnToClass } from '@/services/videoRecovery';
import { useAccount } from '@/stores/account';
import { useClassroom } from '@/stores/classroom';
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
  return (
    <Notice
      icon={problems.mic ? 'mic-off' : 'videocam-off'}
      message={problems.mic ? `${trouble}, so you are listen-only` : trouble}
      detail={PROBLEMS[reason].hint}
      action={
        reason === 'denied' && openSettings
          ? { label: 'Open settings', onPress: () => openSettings(tryAgain) }
          : sources.some((source) => problems[source].asked) && {
              label: 'Try again',
              onPress: tryAgain,
            }
      }
    >
      <IconButton
        label="Dismiss"
        icon="close"
        color="noticeText"
        onPress={() => useConference.setState({ problems: {} })}
      />
    </Notice>
  );
}

const roomWord = (onBackup) => (onBackup ? 'backup room' : 'first video room');

/** For staff: who fell back without the class. */
function ApartNotice({ room }) {
  const apartIds = useConference((state) => state.apartIds);
  const names = useClassroom(
    useShallow(({ people }) => apartIds.flatMap((userId) => people[userId]?.name ?? [])),
  );
  if (names.length === 0) return null;
  const more = names.length > NAMES_LISTED ? ` and ${names.length - NAMES_LISTED} more` : '';
  return (
    <Notice
      icon="swap-horizontal"
      message={`${countOf(names.length, 'person is', 'people are')} in the ${room}`}
      detail={names.slice(0, NAMES_LISTED).join(', ') + more}
      action={{ label: 'Move class there', onPress: moveClassToThem }}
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
  const otherRoom = roomWord(!meeting?.classOnBackup);
  useEffect(() => useConference.subscribe(announceClassMove), []);

  return (
    <>
      <UnavailableNotice />
      {meeting?.apart && (
        <Notice
          icon="swap-horizontal"
          message={`You are in the ${otherRoom}`}
          detail="The rest of the class is not here yet."
          action={{ label: 'Return to class', onPress: returnToClass }}
        />
      )}
      <ApartNotice room={otherRoom} />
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
