import { ACTIVITIES } from '@/config/endpoints/activities';
import { useGoBack } from '@/hooks/useGoBack';
import { useChange, useResource } from '@/hooks/useResource';
import { api } from '@/services/api';
import { askToConfirm, showToast } from '@/services/feedback';
import { thenRefresh } from '@/services/queries';
import { useClassroom } from '@/stores/classroom';
import { countOf } from '@/utils/wording';
import { GRACE_MS } from '#rules/attempts.js';
import { SECOND } from '#rules/limits.js';

// Only staff get counts, which change with no event to say so.
const hasMovingCounts = (activity) => activity.state === 'launched' && 'submitted' in activity;

export const useActivityList = (courseId) =>
  useResource(ACTIVITIES.ofCourse(courseId), {
    refetchInterval: ({ state }) => Boolean(state.data?.some(hasMovingCounts)) && 15 * SECOND,
  });

/** Leads to Courses while the course is not known. */
export const useBackToActivities = (courseId) =>
  useGoBack(courseId && 'Course', courseId && { courseId, screen: 'Activities' });

/** Fetched afresh for each visit and never again during it, so nothing replaces what is typed. */
export function useDraft(activityId) {
  const path = ACTIVITIES.one(activityId);
  return useResource(path, {
    queryKey: [path, 'editor'],
    gcTime: 0,
    staleTime: 'static',
    subscribed: true,
  });
}

export async function saveDraft({ courseId, activityId }, draft) {
  await thenRefresh(
    activityId
      ? api.put(ACTIVITIES.one(activityId), draft)
      : api.post(ACTIVITIES.ofCourse(courseId), draft),
  );
  showToast('Draft saved', draft.title);
}

/** The props of a Button that asks `question` and then makes the `request`. */
function useConfirmed(question, request) {
  const { mutate, isPending } = useChange(request);
  return { busy: isPending, onPress: async () => (await askToConfirm(question)) && mutate() };
}

function releaseWarning({ ungraded = 0, working = 0 }) {
  return [
    'Students will see their points and the correct answers.',
    ungraded > 0 && `Not graded yet: ${countOf(ungraded, 'submission')}.`,
    working > 0 &&
      `Still answering: ${countOf(working, 'student')}. Their saved answers will count.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function useActivityActions(activity) {
  const { id, title } = activity;
  return {
    launch: useConfirmed(
      {
        title: `Launch ${title}?`,
        message: 'The whole class gets it as homework, and it can no longer be edited.',
        confirmLabel: 'Launch',
      },
      () => api.post(ACTIVITIES.launch(id), { sessionId: null }),
    ),
    close: useConfirmed(
      {
        title: `Close ${title}?`,
        message: `Students get ${GRACE_MS / SECOND} more seconds, then their saved answers are submitted. It cannot be reopened.`,
        confirmLabel: 'Close it',
        cancelLabel: 'Keep it open',
      },
      () => api.post(ACTIVITIES.close(id)),
    ),
    release: useConfirmed(
      { title: 'Release the grades?', message: releaseWarning(activity), confirmLabel: 'Release' },
      () => api.post(ACTIVITIES.release(id)),
    ),
    remove: useConfirmed(
      {
        title: `Delete ${title}?`,
        message: 'The draft and its questions are deleted for good.',
        confirmLabel: 'Delete',
        danger: true,
      },
      () => api.delete(ACTIVITIES.one(id)),
    ),
  };
}

/** Launches a draft in the open class. Its `error` is for the caller to show, since it can be long. */
export function useLaunchInClass(draft, roomIds, onLaunched) {
  const sessionId = useClassroom((state) => state.session?.id);
  return useChange(() => api.post(ACTIVITIES.launch(draft.id), { sessionId, roomIds }), {
    onSuccess: () => onLaunched(),
    onError: () => {},
  });
}
