import { Notice } from '@/components/Notice';
import { lockMics } from '@/services/classCommands';
import { useClassroom } from '@/stores/classroom';

export function MicLockNotice() {
  const locked = useClassroom(
    ({ session }) => session?.micsLocked && session.meetingKind === 'managed',
  );
  if (!locked) return null;
  return (
    <Notice
      icon="mic-off"
      message="Microphones are locked, so students cannot talk in their rooms."
      action={{ label: 'Unlock', onPress: () => lockMics(false) }}
    />
  );
}
