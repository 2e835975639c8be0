import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sheetKey, useAnswerSheets } from '@/stores/answerSheets';
import { useClassroom } from '@/stores/classroom';
import { isSubmitted } from '@/utils/answerSheet';
import { ACTIVITY_EVENTS, isFurtherOn } from '#rules/activities.js';
import { roomsBehind } from '#rules/progress.js';

/** The class's activities by id: with their progress for staff, with their submission for a student. */
export const useClassActivities = create(() => ({ byId: {} }));

const set = useClassActivities.setState;

const judged = (activity) => ({ ...activity, behind: activity.rooms && roomsBehind(activity) });

function takeIn(news) {
  if (news.courseId !== useClassroom.getState().session?.courseId) return;
  set(({ byId }) =>
    isFurtherOn(byId[news.id], news)
      ? {}
      : { byId: { ...byId, [news.id]: judged({ ...byId[news.id], ...news }) } },
  );
}

export const activitiesSlice = {
  load: ({ activities = [] }) =>
    set({
      byId: Object.fromEntries(activities.map((activity) => [activity.id, judged(activity)])),
    }),
  events: Object.fromEntries(Object.values(ACTIVITY_EVENTS).map((name) => [name, takeIn])),
  reset: () => set({ byId: {} }),
};

const newestFirst = ({ byId }) =>
  Object.values(byId).sort((a, b) => Date.parse(b.launchedAt) - Date.parse(a.launchedAt));

export const withProgress = (state) => newestFirst(state).filter((activity) => activity.rooms);

/** For staff: what has been launched in this class. */
export const useLaunchedInClass = () => useClassActivities(useShallow(withProgress));

/** A student's activities, with what this device knows of their work: it may be `queued`. */
export function useWithOwnWork(activities) {
  const sheets = useAnswerSheets((state) => state.sheets);
  return activities.map((activity) => {
    const sheet = sheets[sheetKey(activity.id)];
    const known = isSubmitted(activity.submission) ? null : sheet?.activity.submission;
    return {
      ...activity,
      submission: known ?? activity.submission,
      queued: Boolean(sheet?.tappedAt),
    };
  });
}

export const useOwnClassWork = () => useWithOwnWork(useClassActivities(useShallow(newestFirst)));

/** For a student: what was launched in this class and still waits for their answers. */
export function useWorkToDo() {
  const sessionId = useClassroom(({ me, session }) => me?.role === 'student' && session?.id);
  return useOwnClassWork().filter(
    ({ state, submission, queued, ...activity }) =>
      activity.sessionId === sessionId &&
      state === 'launched' &&
      !queued &&
      !isSubmitted(submission),
  );
}
