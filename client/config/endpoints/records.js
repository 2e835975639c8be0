export const RECORDS = {
  attendance: (sessionId) => `/sessions/${sessionId}/attendance`,
  gradebook: (courseId) => `/courses/${courseId}/gradebook`,
  gradebookCsv: (courseId, timeZone) =>
    `/courses/${courseId}/gradebook.csv?timeZone=${encodeURIComponent(timeZone)}`,
};
