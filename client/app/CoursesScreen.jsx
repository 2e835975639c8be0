import { Screen } from '@/components/Screen';

export function CoursesScreen() {
  return <Screen title="Courses" icon="school" />;
}
