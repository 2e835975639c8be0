import { BlankSlate } from '@/components/BlankSlate';

export function NoStudents() {
  return (
    <BlankSlate
      icon="people-outline"
      title="No students yet"
      detail="Share the course's join code, and their records will appear here."
    />
  );
}
