import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { MembersSheet } from '@/components/breakouts/MembersSheet';
import { MonitorTools } from '@/components/breakouts/MonitorTools';
import { Overview } from '@/components/breakouts/Overview';
import { RoomCard } from '@/components/breakouts/RoomCard';
import { SendBar } from '@/components/breakouts/SendBar';
import { UnassignedCard } from '@/components/breakouts/UnassignedCard';
import { Button } from '@/components/Button';
import { CardGrid } from '@/components/CardGrid';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/theme';
import { useMonitorView } from '@/hooks/useMonitorView';
import { countOf } from '@/utils/wording';

const WHEN_EMPTY = {
  attention: {
    icon: 'checkmark-circle-outline',
    title: 'No room needs attention',
    detail: 'A room shows here when it asks for help, goes quiet, has one voice or falls behind.',
  },
  search: { icon: 'search-outline', title: 'No room, or student in a room, has that name' },
};

export function Monitor({ round }) {
  const view = useMonitorView();
  const [inspected, setInspected] = useState(null);
  const { kind, concerns, settledCount } = view;

  // A phone on its side has no height to spare, so there the tools scroll away.
  const { width, height } = useWindowDimensions();
  const toolsScroll = height < 500 && width > 1.5 * height;
  const tools = <MonitorTools round={round} view={view} />;
  // Late arrivals only wait when rooms were made by hand. Otherwise the card is rarely needed.
  const unassignedLeads = round.method === 'manual' && ['all', 'overview'].includes(kind);
  const unassigned = <UnassignedCard keptWhenEmpty={unassignedLeads} onInspect={setInspected} />;

  return (
    <View style={styles.monitor}>
      {!toolsScroll && <View style={styles.tools}>{tools}</View>}
      <CardGrid
        key={kind}
        data={kind === 'overview' ? [] : view.roomIds}
        keyExtractor={(roomId) => roomId}
        minCardWidth={350}
        initialNumToRender={4}
        windowSize={7}
        renderCard={(roomId) => (
          <RoomCard roomId={roomId} concern={concerns.get(roomId)} onInspect={setInspected} />
        )}
        ListHeaderComponent={
          (toolsScroll || unassignedLeads) && (
            <Stack>
              {toolsScroll && tools}
              {unassignedLeads && unassigned}
            </Stack>
          )
        }
        ListEmptyComponent={
          kind === 'overview' ? (
            <View style={styles.overview}>
              <Overview concerns={concerns} />
            </View>
          ) : (
            <BlankSlate {...WHEN_EMPTY[kind]} />
          )
        }
        ListFooterComponent={
          <>
            {!unassignedLeads && unassigned}
            {settledCount > 0 && (
              <Button
                kind="link"
                label={`Hide ${countOf(settledCount, 'settled room')}`}
                onPress={view.hideSettled}
              />
            )}
          </>
        }
      />
      <SendBar view={view} />
      {inspected && <MembersSheet {...inspected} onClose={() => setInspected(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  monitor: { flex: 1 },
  tools: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  overview: { paddingHorizontal: SPACE.small },
});
