const submission = ({ activityId, id }) => `/activities/${activityId}/submissions/${id}`;

export const ACTIVITIES = {
  ofCourse: (courseId) => `/courses/${courseId}/activities`,
  one: (activityId) => `/activities/${activityId}`,
  launch: (activityId) => `/activities/${activityId}/launch`,
  close: (activityId) => `/activities/${activityId}/close`,
  release: (activityId) => `/activities/${activityId}/release`,
  progress: (activityId) => `/activities/${activityId}/progress`,
  attempt: (activityId) => `/activities/${activityId}/attempt`,
  submissions: (activityId) => `/activities/${activityId}/submissions`,
  submission,
  accept: (which) => `${submission(which)}/accept`,
};
