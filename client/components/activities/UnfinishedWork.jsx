import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/theme';
import { useUnfinishedSheets, useWork } from '@/hooks/useRunner';

const MOST_SHOWN = 3;

/** Asks the server too, since the work may have been closed, or finished on another device. */
function Reminder({ activityId }) {
  const navigation = useNavigation();
  const { sheet } = useWork(activityId);
  if (!sheet) return null;
  const { activity, tappedAt } = sheet;
  return (
    <Notice
      icon={tappedAt ? 'cloud-offline' : 'pencil'}
      message={activity.title}
      detail={
        tappedAt
          ? 'Your submit has not been sent yet. Stay signed in until it has.'
          : 'You have not submitted this yet.'
      }
      style={styles.notice}
      action={{
        label: 'Open',
        'aria-label': `Open ${activity.title}`,
        onPress: () => navigation.navigate('ActivityRunner', { activityId }),
      }}
    />
  );
}

/** The way back to work on this device, also offline, when no course can be opened. */
export function UnfinishedWork() {
  return useUnfinishedSheets()
    .sort((a, b) => b.changedAt - a.changedAt)
    .slice(0, MOST_SHOWN)
    .map(({ activity }) => <Reminder key={activity.id} activityId={activity.id} />);
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACE.tight, marginHorizontal: SPACE.gutter },
});
