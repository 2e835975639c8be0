import { Fetched } from '@/components/Fetched';
import { AttendanceReport } from '@/components/records/AttendanceReport';
import { Screen } from '@/components/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useAttendance } from '@/hooks/useRecords';
import { whenText } from '@/utils/wording';

export function AttendanceScreen({ route }) {
  const query = useAttendance(route.params.sessionId);
  const { session, judgedFrom } = query.data ?? {};
  const goBack = useGoBack(session && 'Course', session && { courseId: session.courseId });
  return (
    <Screen
      title="Attendance"
      subtitle={session && `${session.courseTitle} · ${whenText(judgedFrom ?? session.startsAt)}`}
      icon="checkmark-done"
      onBack={goBack}
    >
      <Fetched query={query}>{(report) => <AttendanceReport report={report} />}</Fetched>
    </Screen>
  );
}
