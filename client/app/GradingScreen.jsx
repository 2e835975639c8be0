import { Screen } from '@/components/Screen';

export function GradingScreen() {
  return <Screen title="Grading" icon="ribbon" />;
}
