import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge, RoleBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { JoinCode } from '@/components/courses/JoinCode';
import { Icon } from '@/components/Icon';
import { Summary, SummaryCard } from '@/components/Summary';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { personFill } from '@/utils/people';
import { countOf, whenText } from '@/utils/wording';

function Status({ course: { archived, liveSessionId, nextSessionAt } }) {
  if (liveSessionId) return <Badge label="Live now" icon="radio" tone="success" />;
  if (archived) return <Badge label="Archived" icon="archive" />;
  return nextSessionAt && <Text variant="secondary">Next: {whenText(nextSessionAt)}</Text>;
}

export function CourseCard({ course }) {
  const navigation = useNavigation();
  return (
    <SummaryCard label={course.title}>
      <Touchable
        style={styles.opener}
        onPress={() => navigation.navigate('Course', { courseId: course.id })}
      >
        <Summary
          title={course.title}
          facts={[course.term, countOf(course.memberCount, 'member')]}
          badges={
            <>
              <RoleBadge role={course.role} />
              <Status course={course} />
            </>
          }
          tile={<Icon name="book" size={30} color="onFill" />}
          tileFill={personFill(course.id)}
        />
      </Touchable>
      {course.joinCode && !course.archived && <JoinCode code={course.joinCode} />}
      {course.liveSessionId && (
        <Button
          kind="confirm"
          icon="videocam"
          label="Join class"
          onPress={() => navigation.navigate('Classroom', { sessionId: course.liveSessionId })}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // It reaches over the card's padding, so that a tap anywhere but on a button opens the course.
  opener: { flexGrow: 1, margin: -SPACE.gutter, padding: SPACE.gutter, borderRadius: RADIUS.card },
});
