import { Screen } from '@/components/Screen';

export function RosterScreen() {
  return <Screen title="Roster" icon="people" />;
}
