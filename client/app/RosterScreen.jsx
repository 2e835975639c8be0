import { CourseTab } from '@/components/CourseTab';
import { Fetched } from '@/components/Fetched';
import { MemberList } from '@/components/roster/MemberList';
import { useRoster } from '@/hooks/useRoster';

function Roster({ course }) {
  return (
    <Fetched query={useRoster(course)}>
      {(roster) => <MemberList course={course} {...roster} />}
    </Fetched>
  );
}

export function RosterScreen() {
  return (
    <CourseTab title="Roster" icon="people">
      {(course) => <Roster course={course} />}
    </CourseTab>
  );
}
