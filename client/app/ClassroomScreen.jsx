import { Screen } from '@/components/Screen';

export function ClassroomScreen() {
  return <Screen title="Class" icon="videocam" />;
}
