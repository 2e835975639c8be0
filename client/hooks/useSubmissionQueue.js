export function useSubmissionQueue() {}
