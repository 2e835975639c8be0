import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListHeading } from '@/components/people/PanelList';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { callOn, endTurn, lowerAllHands, lowerHand } from '@/services/classCommands';
import { useRoom } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { handsQueue } from '#rules/classroom.js';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 25;

function QueueLine({ person: { name, roomId }, mark, manageable, children, ...props }) {
  const styles = useStyles();
  const room = useRoom(roomId);
  return (
    <Row gap="tight" style={styles.line} {...props}>
      <View style={styles.mark}>{mark}</View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {manageable && room && (
          <Text variant="secondary" color="noticeText" numberOfLines={1}>
            {room.name}
          </Text>
        )}
      </View>
      {manageable && children}
    </Row>
  );
}

function RaisedHand({ person, place, manageable }) {
  const { userId, name } = person;
  const mark = (
    <Text variant="cardTitle" color="noticeText">
      {place}
    </Text>
  );
  return (
    <QueueLine role="listitem" {...{ person, mark, manageable }}>
      <Button
        compact
        label="Call on"
        aria-label={`Call on ${name}`}
        onPress={() => callOn(userId)}
      />
      <Button
        compact
        kind="link"
        label="Lower"
        aria-label={`Lower ${name}’s hand`}
        onPress={() => lowerHand(userId)}
      />
    </QueueLine>
  );
}

/** Whoever has the turn to speak in one's own room. */
export function CalledOn({ people, manageable }) {
  const roomId = useClassroom(({ me }) => me?.roomId);
  const person = people.find((each) => each.calledOnAt && each.roomId === roomId);
  if (!person) return null;
  return (
    <View>
      <ListHeading title="Called on" />
      <QueueLine mark={<Icon name="megaphone" color="noticeText" />} {...{ person, manageable }}>
        <Button
          compact
          kind="quiet"
          label="End turn"
          aria-label={`End turn of ${person.name}`}
          onPress={() => endTurn(person.userId)}
        />
      </QueueLine>
    </View>
  );
}

export function HandsQueue({ people, manageable }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hands = handsQueue(people);
  if (hands.length === 0) return null;
  return (
    <View>
      <ListHeading title="Raised hands" count={hands.length}>
        {manageable && <Button compact kind="link" label="Lower all" onPress={lowerAllHands} />}
      </ListHeading>
      <Stack role="list" aria-label="Raised hands" gap="tight">
        {hands.slice(0, shown).map((hand) => (
          <RaisedHand key={hand.person.userId} manageable={manageable} {...hand} />
        ))}
      </Stack>
      {hands.length > shown && (
        <Button
          compact
          kind="link"
          label="Show more hands"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: {
    minHeight: TARGET,
    padding: SPACE.tight,
    borderRadius: RADIUS.header,
    borderLeftWidth: 4,
    borderLeftColor: colors.title,
    backgroundColor: colors.notice,
  },
  mark: { minWidth: 24, alignItems: 'center' },
  words: { flex: 1 },
}));
