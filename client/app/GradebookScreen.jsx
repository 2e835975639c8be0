import { Screen } from '@/components/Screen';

export function GradebookScreen() {
  return <Screen title="Gradebook" icon="ribbon" />;
}
