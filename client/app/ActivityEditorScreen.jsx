import { Screen } from '@/components/Screen';

export function ActivityEditorScreen() {
  return <Screen title="Activity" icon="create" />;
}
