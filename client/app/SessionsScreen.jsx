import { CourseTab } from '@/components/CourseTab';
import { Fetched } from '@/components/Fetched';
import { SessionList } from '@/components/sessions/SessionList';
import { useSessions } from '@/hooks/useSessions';

function Sessions({ course }) {
  return (
    <Fetched query={useSessions(course)}>
      {(sessions) => <SessionList course={course} sessions={sessions} />}
    </Fetched>
  );
}

export function SessionsScreen() {
  return (
    <CourseTab title="Sessions" icon="videocam">
      {(course) => <Sessions course={course} />}
    </CourseTab>
  );
}
