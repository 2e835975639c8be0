import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { PushCard } from '@/components/pushes/PushCard';
import { PushComposer } from '@/components/pushes/PushComposer';
import { SPACE } from '@/constants/theme';
import { useOpenRooms } from '@/stores/breakouts';
import { openPanel, useCanInClass } from '@/stores/classroom';
import { markPushesSeen, usePushes } from '@/stores/pushes';

const openActivity = (activityId) => openPanel('activities', { activityId });

const renderPush = ({ item }) => <PushCard push={item} onOpenActivity={openActivity} />;

/** What staff have sent in this class, with receipts, or what this person has been sent. */
export function PushesPanel() {
  const pushes = usePushes((state) => state.pushes);
  const roomsAreOpen = useOpenRooms().length > 0;
  const maySend = useCanInClass('runClass');
  const [composing, setComposing] = useState(false);
  useEffect(() => {
    markPushesSeen();
    return markPushesSeen;
  }, []);

  return (
    <>
      <List
        tabIndex={0}
        data={pushes}
        renderItem={renderPush}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          maySend &&
          roomsAreOpen && (
            <Button compact label="New broadcast" icon="add" onPress={() => setComposing(true)} />
          )
        }
        ListEmptyComponent={
          <BlankSlate
            icon="megaphone-outline"
            title="No broadcasts yet"
            detail="What staff send to breakout rooms stays here."
          />
        }
      />
      {composing && <PushComposer onClose={() => setComposing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.medium, padding: SPACE.medium } });
