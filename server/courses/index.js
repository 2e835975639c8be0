import { courseRoutes } from './courses.js';
import { acceptInvitations, rosterRoutes } from './roster.js';
import { sessionRoutes } from './sessions.js';

export default {
  routes: [...courseRoutes, ...rosterRoutes, ...sessionRoutes],
  hooks: { 'account:verified': acceptInvitations },
};
