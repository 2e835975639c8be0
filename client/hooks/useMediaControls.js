import { CAN_SHARE_SCREEN } from '@/services/mediaPlatform';
import { toggleSource } from '@/services/ownMedia';
import { useAccount } from '@/stores/account';
import { useClassroom } from '@/stores/classroom';
import { useConference } from '@/stores/conference';
import { isCameraLocked, isInClass, isMicLocked, mayShareScreen } from '#rules/classroom.js';

/** `{ mic, camera, screen }`, each `{ on, disabled, locked, toggle }`, or null when not offered. */
export function useMediaControls() {
  const verified = useAccount((account) => account.user?.verified);
  const session = useClassroom((state) => state.session);
  const me = useClassroom((state) => state.me);
  const wanted = useConference((state) => state.wanted);
  const elsewhere = useConference((state) => state.elsewhere);
  if (session?.meetingKind === 'linked') return { mic: null, camera: null, screen: null };

  const inClass = isInClass(session, me);
  const control = (source, locked) => ({
    on: Boolean(wanted[source]),
    disabled: !wanted[source] && (!verified || elsewhere || locked),
    locked,
    toggle: () => toggleSource(source),
  });
  const mayShare = CAN_SHARE_SCREEN && verified && inClass && mayShareScreen(session, me);
  return {
    mic: control('mic', inClass && isMicLocked(session, me)),
    camera: control('camera', inClass && isCameraLocked(me)),
    screen: mayShare ? control('screen', false) : null,
  };
}
