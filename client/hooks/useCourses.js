import { useEffect, useEffectEvent } from 'react';

import { COURSES } from '@/config/endpoints/courses';
import { useGoBack } from '@/hooks/useGoBack';
import { useChange, useResource } from '@/hooks/useResource';
import { changeCourse } from '@/services/courses';
import { askToConfirm, showFailure } from '@/services/feedback';
import { queryClient } from '@/services/queries';

export const useCourses = () => useResource(COURSES.all);

export const useCourse = (courseId) => useResource(COURSES.one(courseId));

/** Leaves a course's screens, saying why, as soon as the server no longer shows it. */
export function useLeaveWhenRefused(courseId) {
  const { error, isFetching } = useCourse(courseId);
  const goBack = useGoBack();
  const leave = useEffectEvent(() => {
    queryClient.setQueriesData({ queryKey: [COURSES.all] }, (courses) =>
      courses?.filter((course) => course.id !== courseId),
    );
    showFailure(error);
    goBack();
  });
  // While it is fetched again, the error may be from before a new invitation.
  const refused = Boolean(error) && !error.transient && !isFetching;
  useEffect(() => {
    if (refused) leave();
  }, [refused]);
}

export function useArchiving(course) {
  const { mutate, isPending } = useChange((archived) => changeCourse(course, { archived }));

  async function archive() {
    const confirmed = await askToConfirm({
      title: `Archive ${course.title}?`,
      message: 'It keeps its records, and takes no new students or classes until you restore it.',
      confirmLabel: 'Archive',
    });
    if (confirmed) mutate(true);
  }

  return { archive, restore: () => mutate(false), busy: isPending };
}
