import { Screen } from '@/components/Screen';

export function ClassNotesScreen() {
  return <Screen title="Class notes" icon="chatbubbles" />;
}
