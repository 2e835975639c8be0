import { Button } from '@/components/Button';
import { EmptyPlace } from '@/components/stage/EmptyPlace';
import { takePodium } from '@/services/classCommands';
import { useCanInClass, useClassroom } from '@/stores/classroom';

const REASONS = {
  empty: {
    icon: 'easel-outline',
    title: 'The podium is empty',
    detail: 'An instructor appears here as soon as they join.',
  },
  dropped: {
    icon: 'cloud-offline-outline',
    title: 'The instructor is reconnecting…',
    detail: 'The podium is held for them for a minute.',
  },
  visiting: {
    icon: 'grid-outline',
    title: 'The instructor is in a breakout room',
    detail: 'They appear here again when they return.',
  },
};

function reasonIn({ session }) {
  if (!session?.podiumUserId) return REASONS.empty;
  return session.podiumInBreakout ? REASONS.visiting : REASONS.dropped;
}

export function VacantPodium({ area }) {
  const mayTake = useCanInClass('takePodium');
  return (
    <EmptyPlace area={area} {...useClassroom(reasonIn)}>
      {mayTake && <Button compact label="Take podium" onPress={takePodium} />}
    </EmptyPlace>
  );
}
