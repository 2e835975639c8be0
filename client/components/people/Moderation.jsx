import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PersonRow } from '@/components/people/PersonRow';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/theme';
import { callOn, endTurn, lowerHand, moderate, putOut } from '@/services/classCommands';
import { openPanel, useClassroom, useIsLinked } from '@/stores/classroom';
import { isCameraLocked, isMicLocked } from '#rules/classroom.js';
import { isStaff } from '#rules/permissions.js';

function Action(props) {
  return <Button compact kind="quiet" style={styles.action} {...props} />;
}

function Locks({ person }) {
  const micLocked = useClassroom(({ session }) => session && isMicLocked(session, person));
  return (
    <>
      <Toggle
        label="Lock microphone"
        value={micLocked}
        onChange={(locked) => moderate(person.userId, { micLocked: locked })}
      />
      <Toggle
        label="Lock camera"
        value={isCameraLocked(person)}
        onChange={(locked) => moderate(person.userId, { cameraLocked: locked })}
      />
    </>
  );
}

/** What staff can do about one person. They can switch things off, and never on. */
export function Moderation({ person }) {
  const { userId, guest, micOn, cameraOn, screenOn, handRaisedAt, calledOnAt } = person;
  const linked = useIsLinked();
  const student = !isStaff(person.role);
  const hasMedia = !linked && !guest;
  const stop = (change) => () => moderate(userId, { [change]: true });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row gap="tight">
        <IconButton
          label="All people"
          icon="arrow-back"
          color="title"
          style={styles.back}
          onPress={() => openPanel('people')}
        />
        <Stack grow>
          <PersonRow person={person} />
        </Stack>
      </Row>
      {guest && <Text color="muted">A guest can only watch and listen until they verify.</Text>}
      {linked && <Text color="muted">Mute people with the meeting platform’s own controls.</Text>}
      <Row wrap>
        {student && !guest && (
          <>
            <Action
              kind="main"
              icon="megaphone"
              label={calledOnAt ? 'End turn' : 'Call on'}
              onPress={() => (calledOnAt ? endTurn : callOn)(userId)}
            />
            <Action
              icon="arrow-down"
              label="Lower hand"
              disabled={!handRaisedAt}
              onPress={() => lowerHand(userId)}
            />
          </>
        )}
        {hasMedia && (
          <>
            <Action icon="mic-off" label="Mute" disabled={!micOn} onPress={stop('mute')} />
            <Action
              icon="videocam-off"
              label="Stop camera"
              disabled={!cameraOn}
              onPress={stop('stopCamera')}
            />
          </>
        )}
        {screenOn && (
          <Action icon="desktop" label="Stop screen share" onPress={stop('stopScreen')} />
        )}
      </Row>
      {student && hasMedia && <Locks person={person} />}
      {student && (
        <>
          <Divider />
          <Button
            compact
            kind="danger"
            icon="exit-outline"
            label="Put out of class"
            onPress={() => putOut(person)}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.medium, padding: SPACE.large, paddingTop: 0 },
  back: { marginLeft: -SPACE.medium },
  action: { flexGrow: 1, flexBasis: '45%' },
});
