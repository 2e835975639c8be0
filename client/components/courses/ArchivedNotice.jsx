import { Notice } from '@/components/Notice';
import { useArchiving } from '@/hooks/useCourses';
import { canInCourse } from '#rules/permissions.js';

export function ArchivedNotice({ course }) {
  const { restore, busy } = useArchiving(course);
  return (
    <Notice
      icon="archive"
      message="This course is archived"
      detail="It takes no new students or classes."
      action={canInCourse('manageCourse', course) && { label: 'Restore', busy, onPress: restore }}
    />
  );
}
