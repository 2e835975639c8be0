import { ACTIVITIES } from '@/config/endpoints/activities';
import { useCourse } from '@/hooks/useCourses';
import { useChange, useResource } from '@/hooks/useResource';
import { api } from '@/services/api';
import { showToast } from '@/services/feedback';
import { refreshResources } from '@/services/queries';
import { SECOND } from '#rules/limits.js';
import { canInCourse } from '#rules/permissions.js';

export const useActivity = (activityId) => useResource(ACTIVITIES.one(activityId));

/** Undefined until the course has loaded. */
export function useMayGrade(courseId) {
  const { data: course } = useCourse(courseId);
  return course && canInCourse('grade', course);
}

/** An activity's `progress`, and for graders a list of `rows`, one for each student. Kept fresh. */
export const useResults = (activityId, mayGrade) =>
  useResource(null, {
    queryKey: [ACTIVITIES.progress(activityId), mayGrade],
    enabled: mayGrade !== undefined,
    refetchInterval: 5 * SECOND,
    async queryFn() {
      const [progress, rows] = await Promise.all([
        api.get(ACTIVITIES.progress(activityId)),
        mayGrade ? api.get(ACTIVITIES.submissions(activityId)) : [],
      ]);
      return { progress, rows };
    },
  });

/** One student's submission, for a row of `useResults`. */
export function useReview(row) {
  const path = ACTIVITIES.submission(row);
  const query = useResource(path, { gcTime: 0 });

  async function savePoints({ marks, revision }) {
    if (Object.keys(marks).length === 0) return;
    // A refusal may mean that newer answers have arrived, so it refreshes too.
    await api.patch(path, { marks, revision }).finally(() => void refreshResources());
    showToast('Points saved', row.name);
  }

  const accepting = useChange((versionId) => api.post(ACTIVITIES.accept(row), { versionId }));
  return { query, savePoints, accepting };
}
