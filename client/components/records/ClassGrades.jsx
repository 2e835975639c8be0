import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { GradeTable } from '@/components/records/GradeTable';
import { NoStudents } from '@/components/records/NoRecords';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useGradebookExport } from '@/hooks/useRecords';
import { countOf } from '@/utils/wording';

const SHORT_SCREEN = 500;

export function ClassGrades({ course, gradebook }) {
  const { students, activities } = gradebook;
  const exporting = useGradebookExport(course);
  const short = useWindowDimensions().height < SHORT_SCREEN;
  if (students.length === 0) return <NoStudents />;
  return (
    <Stack grow gap="small" style={[styles.page, short && styles.toolsBeside]}>
      <Row style={short && styles.atTop}>
        {!short && (
          <Text variant="label" style={styles.counts}>
            {countOf(students.length, 'student')} ·{' '}
            {countOf(activities.length, 'activity', 'activities')}
          </Text>
        )}
        <Button
          compact
          label="Export CSV"
          icon="download-outline"
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Row>
      <GradeTable gradebook={gradebook} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.medium },
  toolsBeside: { flexDirection: 'row-reverse' },
  atTop: { alignSelf: 'flex-start' },
  counts: { flex: 1 },
});
