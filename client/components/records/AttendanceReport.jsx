import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { Notice } from '@/components/Notice';
import { AttendanceCard } from '@/components/records/AttendanceCard';
import { AttendanceChart } from '@/components/records/AttendanceChart';
import { NoRecords, NoStudents } from '@/components/records/NoRecords';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { countOf, whenText } from '@/utils/wording';
import { ATTENDANCE } from '#rules/attendance.js';
import { MINUTE } from '#rules/limits.js';

const THRESHOLDS =
  `Present means joining within ${ATTENDANCE.onTimeMinutes} minutes and attending at least ` +
  `${ATTENDANCE.presentPercent}% of that time. Late means joining after that and attending at ` +
  `least ${ATTENDANCE.latePercent}%.`;

function Summary({ report: { provisional, ownOnly, judgedFrom, judgedTo, students } }) {
  const minutes = Math.round((Date.parse(judgedTo) - Date.parse(judgedFrom)) / MINUTE);
  const [from, length] = [whenText(judgedFrom, 'p'), countOf(minutes, 'minute')];
  return (
    <Stack gap="large">
      {provisional && (
        <Notice
          message="Provisional: this class is still live."
          detail="Statuses can change until it ends."
        />
      )}
      <Card>
        <Row wrap gap="gutter">
          {!ownOnly && <AttendanceChart students={students} />}
          <Stack gap="tight" style={styles.explanation}>
            <Text variant="cardTitle" color="berry">
              {provisional
                ? `From ${from}, ${length} so far`
                : `${from} to ${whenText(judgedTo, 'p')}, ${length}`}
            </Text>
            <Text variant="secondary" color="muted">
              {students.some((student) => student.status === 'not_held')
                ? 'This class ended as it began, so nobody is marked.'
                : THRESHOLDS}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}

export function AttendanceReport({ report }) {
  const pullToRefresh = usePullToRefresh();
  if (report.session.state === 'scheduled') {
    return (
      <NoRecords
        icon="time-outline"
        title="This class has not started"
        detail="Attendance is taken automatically once it does."
      />
    );
  }
  if (report.students.length === 0) return <NoStudents />;
  return (
    <CardGrid
      {...pullToRefresh}
      tabIndex={0}
      data={report.students}
      keyExtractor={(student) => student.userId}
      renderCard={(student) => <AttendanceCard student={student} />}
      ListHeaderComponent={<Summary report={report} />}
    />
  );
}

const styles = StyleSheet.create({ explanation: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
