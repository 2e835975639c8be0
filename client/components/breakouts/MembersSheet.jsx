import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressLine } from '@/components/activities/ProgressLine';
import { Avatar } from '@/components/Avatar';
import { Capped } from '@/components/breakouts/Capped';
import { RoomChat } from '@/components/breakouts/RoomChat';
import { memberFill } from '@/components/breakouts/TalkBar';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useIsTalkMeasured } from '@/hooks/useAttention';
import { useRoomWork } from '@/hooks/useRoomWork';
import { moveToRoom, spreadUnassigned } from '@/services/breakouts';
import { useBreakouts, useRoom, useUnassigned } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { useRoomTalk } from '@/stores/talk';
import { clockText } from '@/utils/wording';
import { SECOND } from '#rules/limits.js';

function Member({ member, room, onMove }) {
  const { userId, name } = member;
  const handRaised = useClassroom(({ people }) => Boolean(people[userId]?.handRaisedAt));
  const { talkMs, speaking } = useRoomTalk(room?.id)[userId] ?? {};
  const measured = useIsTalkMeasured() && room && !member.guest;
  const notes = [
    member.staff && 'Staff',
    member.guest && 'Guest',
    member.offline && 'Offline',
    handRaised && 'Hand raised',
    speaking && 'Speaking',
    measured && (talkMs ? `Talked ${clockText(talkMs / SECOND)}` : !speaking && 'Has not spoken'),
  ].filter(Boolean);
  return (
    <Row gap="medium">
      <Avatar {...member} fill={room && memberFill(room.members, member)} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {notes.length > 0 && (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {notes.join(' · ')}
          </Text>
        )}
      </View>
      <Button compact kind="quiet" label="Move" aria-label={`Move ${name}`} onPress={onMove} />
    </Row>
  );
}

function Work({ roomId }) {
  const work = useRoomWork(roomId);
  if (!work) return null;
  const { title, open } = work;
  return (
    <Stack gap="tight">
      <Text variant="label">{open ? title : `${title} (closed)`}</Text>
      <ProgressLine title={title} counts={work} />
    </Stack>
  );
}

function Destinations({ fromRoomId, onChoose }) {
  const rooms = useBreakouts((state) => state.rooms);
  const places = [
    { id: null, label: 'Main room' },
    ...Object.values(rooms).map(({ id, name, members }) => ({
      id,
      label: `${name} (${members.filter((member) => !member.staff).length})`,
    })),
  ];
  return (
    <Row wrap>
      {places.map(({ id, label }) => (
        <Button
          key={id}
          compact
          kind="quiet"
          label={label}
          disabled={id === fromRoomId}
          style={styles.destination}
          onPress={() => onChoose(id)}
        />
      ))}
    </Row>
  );
}

/** The people in one room, or the unassigned for a null `roomId`. Two taps move any of them. */
export function MembersSheet({ roomId, onClose }) {
  const room = useRoom(roomId);
  const unassigned = useUnassigned();
  const members = room?.members ?? unassigned;
  const [moving, setMoving] = useState(null);
  const [reading, setReading] = useState(false);

  async function move(toRoomId) {
    const moved = await moveToRoom([moving.userId], toRoomId);
    // A failure's toast is behind the sheet.
    if (moved && members.length > 1) setMoving(null);
    else onClose();
  }

  function spread() {
    spreadUnassigned();
    onClose();
  }

  if (reading) {
    return (
      <Sheet title={`${room.name}: chat`} onClose={onClose}>
        <RoomChat room={room} />
      </Sheet>
    );
  }
  if (moving) {
    return (
      <Sheet title={`Move ${moving.name} to`} onClose={() => setMoving(null)}>
        <Destinations fromRoomId={roomId} onChoose={move} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={room?.name ?? 'Unassigned'}
      onClose={onClose}
      footer={
        room && (
          <Button
            kind="quiet"
            icon="chatbubble-outline"
            label="Read the room’s chat"
            onPress={() => setReading(true)}
          />
        )
      }
    >
      {room && <Work roomId={roomId} />}
      {members.length === 0 && (
        <Text color="muted">
          Nobody is here. Open the people of another room to move someone in.
        </Text>
      )}
      {!room && members.length > 0 && (
        <Button icon="shuffle" label="Put in the smallest rooms" onPress={spread} />
      )}
      <Stack gap="small">
        <Capped people={members}>
          {(member) => (
            <Member
              key={member.userId}
              member={member}
              room={room}
              onMove={() => setMoving(member)}
            />
          )}
        </Capped>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  destination: { minWidth: '31%', maxWidth: '100%', paddingHorizontal: SPACE.tight },
});
