import { StyleSheet } from 'react-native';
import { PieChart } from 'react-native-chart-kit';

import { Badge } from '@/components/Badge';
import { STATUSES } from '@/components/records/statuses';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useTheme';

const SIZE = 140;

/** How many students have each status, as a pie and its key. */
export function AttendanceChart({ students }) {
  const colors = useColors();
  const slices = Object.entries(STATUSES)
    .map(([status, badge]) => ({
      badge,
      count: students.filter((student) => student.status === status).length,
      color: colors[`${badge.tone}Fill`],
    }))
    .filter((slice) => slice.count > 0);
  const summary = slices.map(({ count, badge }) => `${count} ${badge.label.toLowerCase()}`);
  return (
    <Row wrap accessible role="img" aria-label={`Attendance chart: ${summary.join(', ')}`}>
      <PieChart
        data={slices}
        accessor="count"
        width={SIZE}
        height={SIZE}
        // The pie is drawn a quarter of the way across.
        paddingLeft={SIZE / 4}
        hasLegend={false}
        backgroundColor="transparent"
        chartConfig={{ color: () => colors.text }}
      />
      <Stack gap="small">
        {slices.map(({ badge, count }) => (
          <Row key={badge.label} style={styles.entry}>
            <Badge {...badge} />
            <Text variant="cardTitle">{count}</Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { justifyContent: 'space-between' } });
