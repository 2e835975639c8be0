import { RECORDS } from '@/config/endpoints/records';
import { useChange, useResource } from '@/hooks/useResource';
import { downloadFile } from '@/services/files';
import { localZone } from '@/utils/wording';
import { SECOND } from '#rules/limits.js';

const LIVE_REFRESH_MS = 15 * SECOND;

export const useAttendance = (sessionId) =>
  useResource(RECORDS.attendance(sessionId), {
    refetchInterval: ({ state }) => (state.data?.provisional ? LIVE_REFRESH_MS : false),
  });

export const useGradebook = (courseId) => useResource(RECORDS.gradebook(courseId));

export const useGradebookExport = (course) =>
  useChange(() =>
    downloadFile(RECORDS.gradebookCsv(course.id, localZone()), `${course.title} gradebook.csv`),
  );
