import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/theme';
import { useUnfinishedSheets } from '@/hooks/useRunner';

const MOST_SHOWN = 3;

/** The way back to work on this device, also offline, when no course can be opened. */
export function UnfinishedWork() {
  const navigation = useNavigation();
  const latest = useUnfinishedSheets().sort((a, b) => b.changedAt - a.changedAt);
  return latest.slice(0, MOST_SHOWN).map(({ activity, tappedAt }) => (
    <Notice
      key={activity.id}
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
        onPress: () => navigation.navigate('ActivityRunner', { activityId: activity.id }),
      }}
    />
  ));
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACE.tight, marginHorizontal: SPACE.gutter },
});
