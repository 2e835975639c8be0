import { CourseTab } from '@/components/CourseTab';
import { Fetched } from '@/components/Fetched';
import { ClassGrades } from '@/components/records/ClassGrades';
import { OwnGrades } from '@/components/records/OwnGrades';
import { useGradebook } from '@/hooks/useRecords';

function Gradebook({ course }) {
  return (
    <Fetched query={useGradebook(course.id)}>
      {(gradebook) =>
        gradebook.ownOnly ? (
          <OwnGrades gradebook={gradebook} />
        ) : (
          <ClassGrades course={course} gradebook={gradebook} />
        )
      }
    </Fetched>
  );
}

export function GradebookScreen() {
  return (
    <CourseTab title="Gradebook" icon="ribbon">
      {(course) => <Gradebook course={course} />}
    </CourseTab>
  );
}
