import { ActivityBanner } from '@/components/activities/ActivityBanner';
import { ActivityTray } from '@/components/activities/ActivityTray';
import { activitiesSlice, useWorkToDo } from '@/stores/activities';

export default {
  slice: activitiesSlice,
  Banner: ActivityBanner,
  panels: [
    {
      key: 'activities',
      title: 'Activities',
      icon: 'clipboard',
      capability: 'readCourse',
      Component: ActivityTray,
      useBadge: () => useWorkToDo().length,
    },
  ],
};
