import { ClassNotes } from '@/components/breakouts/ClassNotes';
import { Card } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { Screen, ScrollBody } from '@/components/Screen';
import { usePastRooms } from '@/hooks/useBreakoutHistory';
import { useGoBack } from '@/hooks/useGoBack';
import { whenText } from '@/utils/wording';

export function ClassNotesScreen({ route }) {
  const { sessionId } = route.params;
  const query = usePastRooms(sessionId);
  const { session, role } = query.data ?? {};
  const toCourses = useGoBack();
  const toCourse = useGoBack('Course', { courseId: session?.courseId });
  return (
    <Screen
      title="Class notes"
      subtitle={session && `${session.courseTitle} · ${whenText(session.startsAt)}`}
      icon="reader"
      onBack={role ? toCourse : toCourses}
    >
      <Fetched query={query}>
        {({ rooms }) => (
          <ScrollBody>
            <Card>
              <ClassNotes sessionId={sessionId} rooms={rooms} />
            </Card>
          </ScrollBody>
        )}
      </Fetched>
    </Screen>
  );
}
