import { useNavigation } from '@react-navigation/native';

import { COURSES } from '@/config/endpoints/courses';
import { SESSIONS } from '@/config/endpoints/sessions';
import { useChange, useResource } from '@/hooks/useResource';
import { api } from '@/services/api';
import { askToConfirm } from '@/services/feedback';
import { whenText } from '@/utils/wording';

export const useSessions = (course) => useResource(COURSES.sessions(course.id));

export const useStartClass = (sessionId, onSuccess) =>
  useChange(() => api.post(SESSIONS.start(sessionId)), { onSuccess });

export function useSessionActions({ id: sessionId, startsAt, due }) {
  const navigation = useNavigation();
  const open = (screen) => navigation.navigate(screen, { sessionId });
  const starting = useStartClass(sessionId, () => open('Classroom'));
  const cancelling = useChange(() => api.delete(SESSIONS.one(sessionId)));

  async function start() {
    const question = {
      title: 'Start this class now?',
      message: `Its planned time is ${whenText(startsAt)}.`,
      confirmLabel: 'Start',
    };
    if (due || (await askToConfirm(question))) starting.mutate();
  }

  async function cancel() {
    const confirmed = await askToConfirm({
      title: 'Cancel this class?',
      message: `The class on ${whenText(startsAt)} leaves the schedule, and its link stops working.`,
      confirmLabel: 'Cancel class',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (confirmed) cancelling.mutate();
  }

  return { open, start, cancel, starting: starting.isPending };
}
