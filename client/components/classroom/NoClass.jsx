import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { Spinner } from '@/components/Fetched';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/theme';
import { useClassroom } from '@/stores/classroom';

const ENDINGS = {
  denied: {
    icon: 'hand-left-outline',
    title: 'Not admitted',
    detail: 'Staff have closed this class to you. If they let you in, it opens here by itself.',
  },
  removed: {
    icon: 'person-remove-outline',
    title: 'You have been removed from this course',
    detail: 'Ask the instructor to invite you again.',
  },
  ended: { icon: 'checkmark-done-circle-outline', title: 'The class has ended' },
  cancelled: { icon: 'calendar-clear-outline', title: 'This class was cancelled' },
  missing: {
    icon: 'unlink-outline',
    title: 'This class link does not work',
    detail: 'Check that you have the whole link, or ask the instructor for a new one.',
  },
};

/** Shown when there is no class to be in: not yet, while it loads, or not any more. */
export function NoClass({ phase, session, onLeave }) {
  const navigation = useNavigation();
  const inCourse = useClassroom((state) => Boolean(state.role)) && phase !== 'removed';
  const holdUp = useClassroom((state) => state.failure?.message);
  const hasRecord = phase === 'ended' && inCourse;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {phase === 'loading' ? (
        <Spinner caption={holdUp ?? 'Connecting to the class…'} />
      ) : (
        <Stack role="alert">
          <BlankSlate detail={session?.courseTitle} {...ENDINGS[phase]} />
        </Stack>
      )}
      {hasRecord && (
        <Button
          label="See attendance"
          onPress={() => navigation.replace('Attendance', { sessionId: session.id })}
        />
      )}
      <Button
        kind={hasRecord || phase === 'loading' ? 'quiet' : 'main'}
        label={inCourse ? 'Back to the course' : 'Back to courses'}
        onPress={onLeave}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.small, padding: SPACE.small },
});
