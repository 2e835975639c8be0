import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { DeliveryLine } from '@/components/pushes/DeliveryLine';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRecipients } from '@/hooks/usePushHistory';
import { byName } from '@/utils/people';
import { combineReceipts, deliveredText, roomsText } from '#rules/pushes.js';

function Names({ label, color, people }) {
  if (people.length === 0) return null;
  const names = [...people].sort(byName).map((person) => person.name);
  return (
    <Text variant="secondary" color={color}>
      {label}: {names.join(', ')}
    </Text>
  );
}

function RoomRecipients({ name, people }) {
  const reached = people.filter((person) => person.deliveredAt);
  const missing = people.filter((person) => !person.deliveredAt);
  return (
    <Stack gap="tight">
      <Text variant="label">
        {name}: {deliveredText({ total: people.length, delivered: reached.length })}
      </Text>
      <Names label="Missing" color="warning" people={missing} />
      <Names label="Received" color="muted" people={reached} />
    </Stack>
  );
}

const isComplete = (room) => room.delivered === room.total;

function EveryRecipient({ push }) {
  const waitingFirst = [...push.rooms].sort((a, b) => isComplete(a) - isComplete(b));
  return (
    <Fetched query={useRecipients(push)}>
      {(people) =>
        waitingFirst.map(({ id, name }) => (
          <RoomRecipients key={id} name={name} people={people.filter((one) => one.roomId === id)} />
        ))
      }
    </Fetched>
  );
}

/** Where a push went and how far it has got, opening out to each room and person. */
export function PushReceipts({ push }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Divider />
      <Text variant="secondary" color="muted">
        To {roomsText(push.rooms)}
      </Text>
      <DeliveryLine wraps receipt={combineReceipts(push.rooms)} />
      <Button
        compact
        kind="link"
        label="Receipts by person"
        icon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        style={styles.toggle}
        onPress={() => setOpen(!open)}
      />
      {open && <EveryRecipient push={push} />}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
