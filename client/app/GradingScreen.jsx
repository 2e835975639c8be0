import { useState } from 'react';

import { ActivityStatus } from '@/components/activities/ActivityStatus';
import { ReviewSheet } from '@/components/activities/ReviewSheet';
import { SubmissionCard } from '@/components/activities/SubmissionCard';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { Fetched } from '@/components/Fetched';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBackToActivities } from '@/hooks/useActivities';
import { useActivity, useMayGrade, useResults } from '@/hooks/useGrading';

function hintFor({ type, state }, mayGrade) {
  if (!mayGrade) return 'TAs see each student’s answers when the instructor lets them grade.';
  return state === 'launched' && type !== 'poll'
    ? 'Grades can be released once it is closed.'
    : null;
}

function Results({ activity }) {
  const [openRow, setOpenRow] = useState(null);
  const mayGrade = useMayGrade(activity.courseId);
  const hint = hintFor(activity, mayGrade);
  return (
    <Fetched query={useResults(activity.id, mayGrade)}>
      {({ progress, rows }) => (
        <>
          <CardGrid
            data={rows}
            keyExtractor={(row) => row.userId}
            renderCard={(row) => (
              <SubmissionCard activity={activity} row={row} onOpen={() => setOpenRow(row)} />
            )}
            ListHeaderComponent={
              <Card>
                <ActivityStatus progress={progress} />
                {hint && (
                  <Text variant="secondary" color="muted">
                    {hint}
                  </Text>
                )}
              </Card>
            }
          />
          {openRow && (
            <ReviewSheet activity={activity} row={openRow} onClose={() => setOpenRow(null)} />
          )}
        </>
      )}
    </Fetched>
  );
}

export function GradingScreen({ route }) {
  const query = useActivity(route.params.activityId);
  return (
    <Screen
      title={query.data?.type === 'poll' ? 'Results' : 'Grading'}
      icon="ribbon"
      onBack={useBackToActivities(query.data?.courseId)}
    >
      <Fetched query={query}>{(activity) => <Results activity={activity} />}</Fetched>
    </Screen>
  );
}
