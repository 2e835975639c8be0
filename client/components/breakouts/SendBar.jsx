import { useState } from 'react';

import { ActionBar } from '@/components/breakouts/ActionBar';
import { Button } from '@/components/Button';
import { PushComposer } from '@/components/pushes/PushComposer';
import { Stack } from '@/components/Stack';
import { selectRooms, useBreakouts, useOpenRooms } from '@/stores/breakouts';
import { countOf } from '@/utils/wording';

/** Sends to the ticked rooms, or to all of them when none is ticked. */
export function SendBar({ shownIds }) {
  const rooms = useOpenRooms();
  const selectedIds = useBreakouts((state) => state.selectedIds);
  const [composing, setComposing] = useState(false);
  const anySelected = selectedIds.length > 0;
  const isFiltered = shownIds.length > 0 && shownIds.length < rooms.length;
  return (
    <ActionBar>
      {(anySelected || isFiltered) && (
        <Button
          compact
          kind="link"
          label={anySelected ? 'Clear selection' : `Select ${shownIds.length} shown`}
          onPress={() => selectRooms(anySelected ? [] : shownIds)}
        />
      )}
      <Stack grow />
      <Button
        compact
        icon="send"
        label={`Send to ${anySelected ? countOf(selectedIds.length, 'room') : 'all'}`}
        onPress={() => setComposing(true)}
      />
      {composing && (
        <PushComposer
          roomIds={anySelected ? selectedIds : rooms.map((room) => room.id)}
          onClose={() => setComposing(false)}
        />
      )}
    </ActionBar>
  );
}
