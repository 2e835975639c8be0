import { Notice } from '@/components/Notice';
import { useLobbyQueue } from '@/stores/classroom';
import { countOf } from '@/utils/wording';

const NAMED = 6;

/** Tells staff who is already waiting for a class that has not started. */
export function EarlyArrivals() {
  const names = useLobbyQueue('waiting').map((entry) => entry.name);
  if (names.length === 0) return <Notice icon="people" message="Nobody is waiting yet" />;
  const rest = names.length > NAMED ? ` and ${countOf(names.length - NAMED, 'other')}` : '';
  return (
    <Notice
      icon="people"
      message={`${countOf(names.length, 'person is', 'people are')} waiting`}
      detail={names.slice(0, NAMED).join(', ') + rest}
    />
  );
}
