import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListHeading } from '@/components/people/PanelList';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { callOn, lowerAllHands, lowerHand } from '@/services/classCommands';
import { useRoom } from '@/stores/breakouts';
import { handsQueue } from '#rules/classroom.js';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 25;

function RaisedHand({ person: { userId, name, roomId }, place, manageable }) {
  const styles = useStyles();
  const room = useRoom(roomId);
  return (
    <Row role="listitem" gap="tight" style={styles.hand}>
      <Text variant="cardTitle" color="noticeText" centered style={styles.place}>
        {place}
      </Text>
      <Text variant="strong" numberOfLines={2} style={styles.name}>
        {manageable && room ? `${name} · ${room.name}` : name}
      </Text>
      {manageable && (
        <>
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
        </>
      )}
    </Row>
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
  hand: {
    minHeight: TARGET,
    paddingVertical: SPACE.tight,
    paddingLeft: SPACE.tight,
    borderRadius: RADIUS.header,
    borderLeftWidth: 4,
    borderLeftColor: colors.title,
    backgroundColor: colors.notice,
  },
  place: { minWidth: 24 },
  name: { flex: 1 },
}));
