import { use } from 'react';

import { Fetched } from '@/components/Fetched';
import { Screen } from '@/components/Screen';
import { CourseIdContext } from '@/contexts/courseId';
import { useCourse } from '@/hooks/useCourses';
import { useGoBack } from '@/hooks/useGoBack';

/** The frame of one of a course's tabs. It shows `children(course)` once the course has loaded. */
export function CourseTab({ title, icon, children }) {
  const query = useCourse(use(CourseIdContext));
  const subtitle = [query.data?.title, query.data?.term].filter(Boolean).join(' · ');
  return (
    <Screen title={title} subtitle={subtitle} icon={icon} onBack={useGoBack()}>
      <Fetched query={query}>{children}</Fetched>
    </Screen>
  );
}
