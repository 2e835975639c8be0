import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/breakouts/ActionBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LatestReceipt } from '@/components/pushes/LatestReceipt';
import { PushComposer } from '@/components/pushes/PushComposer';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { selectRooms, useBreakouts, useOpenRooms } from '@/stores/breakouts';
import { countOf } from '@/utils/wording';

const CARDS = { kind: 'all', label: 'Cards', icon: 'albums-outline' };
const OVERVIEW = { kind: 'overview', label: 'Overview', icon: 'apps-outline' };

const QuietButton = (props) => <Button compact kind="quiet" {...props} />;

/** The foot of the monitor. Send is for the ticked rooms, or else for those that are showing. */
export function SendBar({ view }) {
  const allIds = useOpenRooms().map((room) => room.id);
  const selectedIds = useBreakouts((state) => state.selectedIds);
  const [composingTo, setComposingTo] = useState(null);
  const roomIds = [selectedIds, view.roomIds].find((ids) => ids.length > 0) ?? allIds;
  const { kind, ...otherView } = view.kind === 'overview' ? CARDS : OVERVIEW;
  const ViewSwitch = useIsNarrow() ? IconButton : QuietButton;
  return (
    <ActionBar>
      <ViewSwitch style={styles.switch} onPress={() => view.show(kind)} {...otherView} />
      {selectedIds.length > 0 ? (
        <IconButton
          label="Clear selection"
          icon="close-circle-outline"
          color="muted"
          style={styles.clear}
          onPress={() => selectRooms([])}
        />
      ) : (
        <LatestReceipt />
      )}
      <Button
        compact
        icon="send"
        label={`Send to ${roomIds.length < allIds.length ? countOf(roomIds.length, 'room') : 'all'}`}
        style={styles.send}
        onPress={() => setComposingTo(roomIds)}
      />
      {composingTo && (
        <PushComposer
          roomIds={composingTo}
          onSent={() => selectRooms([])}
          onClose={() => setComposingTo(null)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: 'auto' },
  clear: { marginHorizontal: -6 },
  send: { flexShrink: 1 },
});
