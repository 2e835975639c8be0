import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DeviceCheck } from '@/components/conference/DeviceCheck';
import { IconButton } from '@/components/IconButton';
import { EarlyArrivals } from '@/components/people/EarlyArrivals';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useStartClass } from '@/hooks/useSessions';
import { useColors } from '@/hooks/useTheme';
import { useAccount } from '@/stores/account';
import { enterClass, useCanInClass, useClassroom } from '@/stores/classroom';
import { whenText } from '@/utils/wording';

const WORDS = {
  door: ['Ready to join?', 'Nobody sees or hears you until you enter.'],
  waiting: ['Waiting to be let in', 'You enter as soon as staff admit you.'],
  entering: ['Joining the class…', 'It will open in a moment.'],
  early: ['The class has not started', 'Stay here to keep your place in the lobby.'],
  earlyStaff: ['The class has not started', 'Students wait in the lobby until you start it.'],
};

export function DoorstepHeader({ session, onLeave }) {
  return (
    <Row style={styles.header}>
      <IconButton label="Back" icon="arrow-back" color="title" onPress={onLeave} />
      <Stack gap="tight" grow>
        <Text role="heading" variant="dialog" color="title" numberOfLines={2}>
          {session.courseTitle}
        </Text>
        <Text variant="secondary" color="muted">
          {whenText(session.startsAt)} · {session.durationMin} min
        </Text>
      </Stack>
    </Row>
  );
}

/** What stands beside one's camera preview before the class: the wait, and the device check. */
export function Doorstep({ phase, session }) {
  const mayStart = useCanInClass('runClass') && phase === 'early';
  const entering = useClassroom((state) => state.pastDoor);
  const verified = useAccount((account) => account.user?.verified);
  const colors = useColors();
  const start = useStartClass(session.id);
  const [title, detail] = WORDS[mayStart ? 'earlyStaff' : phase];
  return (
    <Stack grow>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, !verified && styles.wordsOnly]}
      >
        <Stack gap="tight" role="status">
          <Row>
            {phase !== 'door' && !mayStart && (
              <ActivityIndicator aria-hidden color={colors.title} />
            )}
            <Text variant="dialog" color="berry" style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text color="muted">{detail}</Text>
        </Stack>
        {verified ? (
          <DeviceCheck />
        ) : (
          <Text color="muted">
            As a guest you can watch and listen. Verify your e-mail address to speak, chat and raise
            your hand.
          </Text>
        )}
        {mayStart && <EarlyArrivals />}
      </ScrollView>
      {phase === 'door' && <Button label="Enter class" busy={entering} onPress={enterClass} />}
      {mayStart && (
        <Button label="Start class" busy={start.isPending} onPress={() => start.mutate()} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.small },
  title: { flexShrink: 1 },
  content: { gap: SPACE.large },
  wordsOnly: { flexGrow: 1, justifyContent: 'center' },
});
