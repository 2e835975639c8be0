import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as yup from 'yup';

import { Capped } from '@/components/breakouts/Capped';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FormSheet } from '@/components/FormSheet';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE, TARGET } from '@/constants/theme';
import { toggled } from '@/utils/lists';
import { countOf } from '@/utils/wording';
import { roomName } from '#rules/breakouts.js';

function RenameSheet({ room, planner, onClose }) {
  const taken = planner.rooms.filter(({ id }) => id !== room.id).map(({ name }) => name);
  const schema = yup.object({ name: roomName().notOneOf(taken, 'Another room has that name.') });
  return (
    <FormSheet
      title="Rename room"
      submitLabel="Save"
      schema={schema}
      initialValues={{ name: room.name }}
      onSubmit={({ name }) => planner.rename(room.id, name)}
      onClose={onClose}
    >
      <TextField name="name" label="Room name" autoFocus selectTextOnFocus />
    </FormSheet>
  );
}

/** One room of the preview, or the unassigned for a null `room.id`. */
export function PlannedRoom({ room, planner }) {
  const [renaming, setRenaming] = useState(false);
  const { selectedIds, select } = planner;
  const isElsewhere = (id) => room.members.every(({ userId }) => userId !== id);
  return (
    <Card role="group" aria-label={room.name} style={styles.card}>
      <Row gap="tight" style={styles.heading}>
        <Text variant="cardTitle" color="berry" style={styles.name}>
          {room.name}
        </Text>
        {room.id !== null && (
          <IconButton
            label={`Rename ${room.name}`}
            icon="create-outline"
            color="muted"
            onPress={() => setRenaming(true)}
          />
        )}
        <Stack grow />
        <Text variant="secondary" color="muted" style={styles.count}>
          {countOf(room.members.length, 'student')}
        </Text>
        {selectedIds.some(isElsewhere) && (
          <Button
            compact
            kind="link"
            label="Move here"
            aria-label={`Move here: ${room.name}`}
            onPress={() => planner.moveSelected(room.id)}
          />
        )}
      </Row>
      {room.members.length > 0 && (
        <Row wrap style={styles.people}>
          <Capped people={room.members}>
            {({ userId, name }) => (
              <View key={userId} style={styles.cell}>
                <Chip
                  label={name}
                  selected={selectedIds.includes(userId)}
                  style={styles.chip}
                  onPress={() => select(toggled(selectedIds, userId))}
                />
              </View>
            )}
          </Capped>
        </Row>
      )}
      {renaming && <RenameSheet room={room} planner={planner} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    marginVertical: -SPACE.tight,
    paddingVertical: 0,
    paddingHorizontal: SPACE.medium,
  },
  heading: { minHeight: TARGET },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
  // A set width, so that ticking one name does not move the next.
  cell: { width: '50%', padding: 2 },
  chip: { paddingHorizontal: SPACE.small },
  people: { gap: 0, marginHorizontal: -2, paddingBottom: SPACE.small },
});
