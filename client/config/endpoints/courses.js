export const COURSES = {
  all: '/courses',
  join: '/courses/join',
  one: (courseId) => `/courses/${courseId}`,
  sessions: (courseId) => `/courses/${courseId}/sessions`,
  roster: (courseId) => `/courses/${courseId}/roster`,
  member: (courseId, userId) => `/courses/${courseId}/members/${userId}`,
  invitations: (courseId) => `/courses/${courseId}/invitations`,
  invitation: (courseId, invitationId) => `/courses/${courseId}/invitations/${invitationId}`,
};
