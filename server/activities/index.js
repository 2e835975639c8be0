import { isStaff } from '#rules/permissions.js';

import { mayOpenFile } from './answerFiles.js';
import { assignmentHooks } from './assignments.js';
import { attemptRoutes } from './attempts.js';
import { draftRoutes } from './drafts.js';
import { gradingRoutes } from './grading.js';
import { lifecycleDeadlines, lifecycleRoutes } from './lifecycle.js';
import { listForStudent, listRoutes } from './lists.js';
import { progressInClass, progressRoute, startProgressFeed } from './progress.js';
import { dropLaterResponses } from './versions.js';

function activitiesInClass(db, actor) {
  if (isStaff(actor.role)) return progressInClass(db, actor.sessionId);
  return actor.role === 'student' ? listForStudent(db, actor) : [];
}

export default {
  routes: [
    listRoutes,
    draftRoutes,
    lifecycleRoutes,
    attemptRoutes,
    gradingRoutes,
    progressRoute,
  ].flat(),
  deadlines: lifecycleDeadlines,
  hooks: { ...assignmentHooks, 'class:ended': dropLaterResponses },
  mayOpenFile,

  snapshot: async ({ actor }, { db }) => ({ activities: await activitiesInClass(db, actor) }),

  start(services) {
    services.progressFeed = startProgressFeed(services);
    return services.progressFeed.stop;
  },
};
