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
import { ROOMY_HEIGHT, SPACE, WIDTHS } from '@/constants/theme';
import { useMonitorView } from '@/hooks/useMonitorView';
import { useOpenRooms } from '@/stores/breakouts';
import { countOf } from '@/utils/wording';

// A large screen shows this many large cards without scrolling.
const FEW_ROOMS = 6;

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
  const { kind, concerns, settledCount, unassignedLeads } = view;

  const { width, height } = useWindowDimensions();
  const large =
    useOpenRooms().length <= FEW_ROOMS && width >= WIDTHS.twoColumns && height >= ROOMY_HEIGHT;
  // Where there is no height to spare, the tools scroll away.
  const toolsScroll = height < ROOMY_HEIGHT && kind !== 'search';
  const tools = <MonitorTools round={round} view={view} />;
  const unassigned = <UnassignedCard keptWhenEmpty={unassignedLeads} onInspect={setInspected} />;

  return (
    <View style={styles.monitor}>
      {!toolsScroll && <View style={styles.tools}>{tools}</View>}
      <CardGrid
        key={kind}
        data={kind === 'overview' ? [] : view.roomIds}
        keyExtractor={(roomId) => roomId}
        minCardWidth={large ? 380 : 280}
        contentContainerStyle={styles.cards}
        initialNumToRender={4}
        windowSize={5}
        renderCard={(roomId) => (
          <RoomCard
            large={large}
            roomId={roomId}
            concern={concerns.get(roomId)}
            onInspect={setInspected}
          />
        )}
        ListHeaderComponent={
          (toolsScroll || unassignedLeads) && (
            <Stack>
              {toolsScroll && <View style={styles.scrollingTools}>{tools}</View>}
              {unassignedLeads && unassigned}
            </Stack>
          )
        }
        ListEmptyComponent={
          kind === 'overview' ? (
            <Overview concerns={concerns} />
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
  tools: { paddingHorizontal: SPACE.small, paddingBottom: SPACE.tight },
  scrollingTools: { margin: -SPACE.tight, marginTop: -SPACE.small },
  cards: { paddingHorizontal: SPACE.tight },
});
