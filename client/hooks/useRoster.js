import { COURSES } from '@/config/endpoints/courses';
import { useChange, useResource } from '@/hooks/useResource';
import { api } from '@/services/api';
import { askToConfirm } from '@/services/feedback';

export const useRoster = (course) => useResource(COURSES.roster(course.id));

export const useWithdrawInvitation = (course) =>
  useChange((invitation) => api.delete(COURSES.invitation(course.id, invitation.id))).mutate;

export function useRemoveMember(course) {
  const { mutate } = useChange((userId) => api.delete(COURSES.member(course.id, userId)));
  return async ({ userId, displayName }) => {
    const confirmed = await askToConfirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once, even during a class, and can only return if you invite them.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed) mutate(userId);
  };
}
