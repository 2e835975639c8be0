import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { MembersSheet } from '@/components/breakouts/MembersSheet';
import { MonitorTools } from '@/components/breakouts/MonitorTools';
import { RoomCard } from '@/components/breakouts/RoomCard';
import { SendBar } from '@/components/breakouts/SendBar';
import { UnassignedCard } from '@/components/breakouts/UnassignedCard';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { useRoomFilter } from '@/hooks/useRoomFilter';
import { countOf } from '@/utils/wording';

const ALL_WELL = {
  icon: 'checkmark-circle-outline',
  title: 'No room needs attention',
  detail: 'A room shows here when it asks for help, goes quiet, has one voice or falls behind.',
};
const NOT_FOUND = { icon: 'search-outline', title: 'No room or student in one has that name' };

export function Monitor({ round }) {
  const filter = useRoomFilter();
  const [inspected, setInspected] = useState(null);
  const { flaggedOnly, settledCount } = filter;

  // Late arrivals only wait when rooms were made by hand. Otherwise the card is rarely needed.
  const unassignedLeads = round.method === 'manual' && !flaggedOnly && !filter.search;
  const unassigned = <UnassignedCard keptWhenEmpty={unassignedLeads} onInspect={setInspected} />;

  return (
    <View style={styles.monitor}>
      <MonitorTools round={round} filter={filter} />
      <CardGrid
        key={flaggedOnly}
        data={filter.roomIds}
        keyExtractor={(roomId) => roomId}
        initialNumToRender={4}
        renderCard={(roomId) => (
          <RoomCard
            roomId={roomId}
            concern={filter.concerns.get(roomId)}
            onInspect={setInspected}
          />
        )}
        ListHeaderComponent={unassignedLeads ? unassigned : null}
        ListEmptyComponent={<BlankSlate {...(flaggedOnly ? ALL_WELL : NOT_FOUND)} />}
        ListFooterComponent={
          <>
            {!unassignedLeads && unassigned}
            {settledCount > 0 && (
              <Button
                kind="link"
                label={`Hide ${countOf(settledCount, 'settled room')}`}
                onPress={filter.hideSettled}
              />
            )}
          </>
        }
      />
      <SendBar shownIds={filter.roomIds} />
      {inspected && <MembersSheet {...inspected} onClose={() => setInspected(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ monitor: { flex: 1 } });
