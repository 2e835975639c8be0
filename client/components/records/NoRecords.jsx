import { BlankSlate } from '@/components/BlankSlate';
import { Card } from '@/components/Card';
import { ScrollBody } from '@/components/Screen';

export function NoRecords(props) {
  return (
    <ScrollBody>
      <Card>
        <BlankSlate {...props} />
      </Card>
    </ScrollBody>
  );
}

export function NoStudents() {
  return (
    <NoRecords
      icon="people-outline"
      title="No students yet"
      detail="Share the course’s join code, and their records will appear here."
    />
  );
}
