import { useNavigation } from '@react-navigation/native';

import { ActivityCard } from '@/components/activities/ActivityCard';
import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { CourseTab } from '@/components/CourseTab';
import { Fetched } from '@/components/Fetched';
import { useActivityList } from '@/hooks/useActivities';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWithOwnWork } from '@/stores/activities';
import { canInCourse } from '#rules/permissions.js';

function ActivityGrid({ course, activities }) {
  const navigation = useNavigation();
  const writes = canInCourse('editActivities', course) && !course.archived;
  const write = writes ? (
    <ButtonRow>
      <Button
        compact
        icon="add"
        label="New activity"
        onPress={() => navigation.navigate('ActivityEditor', { courseId: course.id })}
      />
    </ButtonRow>
  ) : null;
  const blank = (
    <Card>
      <BlankSlate
        icon="clipboard-outline"
        title="No activities yet"
        detail={
          writes
            ? 'Write an assignment, quiz, test or poll, then launch it in class or as homework.'
            : 'Assignments, quizzes, tests and polls will show here.'
        }
      >
        {write}
      </BlankSlate>
    </Card>
  );
  return (
    <CardGrid
      data={useWithOwnWork(activities)}
      renderCard={(activity) => <ActivityCard course={course} activity={activity} />}
      ListHeaderComponent={activities.length > 0 ? write : blank}
      {...usePullToRefresh()}
    />
  );
}

function Activities({ course }) {
  return (
    <Fetched query={useActivityList(course.id)}>
      {(activities) => <ActivityGrid course={course} activities={activities} />}
    </Fetched>
  );
}

export function ActivitiesScreen() {
  return (
    <CourseTab title="Activities" icon="clipboard">
      {(course) => <Activities course={course} />}
    </CourseTab>
  );
}
