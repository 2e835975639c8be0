import { StyleSheet, View } from 'react-native';

import { Runner } from '@/components/activities/Runner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/constants/theme';
import { useBackToActivities } from '@/hooks/useActivities';
import { useWork } from '@/hooks/useRunner';
import { ACTIVITY_TYPES } from '#rules/activities.js';

export function ActivityRunnerScreen({ route }) {
  const { activityId } = route.params;
  const { query, sheet } = useWork(activityId);
  const activity = sheet?.activity ?? query.data;
  return (
    <Screen
      title={ACTIVITY_TYPES[activity?.type] ?? 'Activity'}
      icon="clipboard"
      onBack={useBackToActivities(activity?.courseId)}
    >
      <View style={styles.frame}>
        <Card style={styles.card}>
          <Runner activityId={activityId} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.gutter,
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 820, gap: 0, padding: 0, overflow: 'hidden' },
});
