import { useLayoutEffect, useState } from 'react';

import { ActivityPicker } from '@/components/activities/ActivityPicker';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { DraftAttachment } from '@/components/pushes/DraftAttachment';
import { RoomChips } from '@/components/pushes/RoomChips';
import { Sheet } from '@/components/Sheet';
import { usePushForm } from '@/hooks/usePushForm';
import { showToast } from '@/services/feedback';
import { useOpenRooms } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { claimDraft, setDraftBody, usePushDraft } from '@/stores/pushDraft';
import { idsOf } from '@/utils/lists';
import { roomsText } from '#rules/pushes.js';

const CONTENTS = [
  { value: 'message', label: 'Message or file' },
  { value: 'activity', label: 'Activity' },
];

function MessageFields() {
  const body = usePushDraft((draft) => draft.body);
  return (
    <>
      <Input
        multiline
        label="Message"
        placeholder="Instructions, a question or a link"
        value={body}
        onChangeText={setDraftBody}
      />
      <DraftAttachment />
    </>
  );
}

function SendButton({ roomIds, onSent }) {
  const { sending, awaitingFile, problem, submit } = usePushForm(roomIds, onSent);
  return (
    <>
      {problem && <Notice tone="danger" {...problem} />}
      <Button label="Send" icon="send" busy={sending} disabled={awaitingFile} onPress={submit} />
    </>
  );
}

/** A sheet that sends a message, a file or an activity to rooms, starting with `roomIds` ticked. */
export function PushComposer({ roomIds = [], onSent, onClose }) {
  const rooms = useOpenRooms();
  const [chosenIds, setChosenIds] = useState(roomIds);
  const [content, setContent] = useState('message');
  const owner = useClassroom(({ me, session }) => `${me?.userId} ${session?.id}`);
  useLayoutEffect(() => claimDraft(owner), [owner]);

  const chosen = rooms.filter((room) => chosenIds.includes(room.id));
  function finish() {
    showToast(`Sent to ${roomsText(chosen)}`);
    onSent?.();
    onClose();
  }

  return (
    <Sheet
      title="Send to rooms"
      onClose={onClose}
      footer={content === 'message' && <SendButton roomIds={idsOf(chosen)} onSent={finish} />}
    >
      {rooms.length > 0 ? (
        <RoomChips rooms={rooms} chosen={chosen} onChange={(next) => setChosenIds(idsOf(next))} />
      ) : (
        <Notice message="The rooms have closed." detail="Your draft is kept for the next ones." />
      )}
      <ChipChoice label="What to send" options={CONTENTS} value={content} onChange={setContent} />
      {content === 'message' ? (
        <MessageFields />
      ) : (
        <ActivityPicker roomIds={idsOf(chosen)} onLaunched={finish} />
      )}
    </Sheet>
  );
}
