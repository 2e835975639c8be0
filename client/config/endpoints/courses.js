export const COURSES = {
  one: (courseId) => `/courses/${courseId}`,
};
