import { Screen } from '@/components/Screen';

export function ActivityRunnerScreen() {
  return <Screen title="Activity" icon="clipboard" />;
}
