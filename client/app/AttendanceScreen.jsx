import { Screen } from '@/components/Screen';

export function AttendanceScreen() {
  return <Screen title="Attendance" icon="calendar" />;
}
