import { StaffTray } from '@/components/activities/StaffTray';
import { StudentTray } from '@/components/activities/StudentTray';
import { useCanInClass } from '@/stores/classroom';

export function ActivityTray({ params }) {
  const launches = useCanInClass('launchActivities');
  return launches ? <StaffTray /> : <StudentTray activityId={params?.activityId} />;
}
