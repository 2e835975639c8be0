import { BreakoutBanner } from '@/components/breakouts/BreakoutBanner';
import { BreakoutsPanel } from '@/components/breakouts/BreakoutsPanel';
import { NotesPanel } from '@/components/breakouts/ClassNotes';
import { HelpQueue } from '@/components/breakouts/HelpQueue';
import {
  breakoutsSlice,
  useBreakouts,
  useHelpQueue,
  useRoomlessCount,
  useRound,
} from '@/stores/breakouts';

const useUntakenCount = () => useHelpQueue().filter((room) => !room.help.takenBy).length;

export default {
  slice: breakoutsSlice,
  Banner: BreakoutBanner,
  panels: [
    {
      key: 'breakouts',
      title: 'Breakout rooms',
      label: 'Rooms',
      icon: 'grid',
      capability: 'runClass',
      Component: BreakoutsPanel,
      useBadge: () => useUntakenCount() + useRoomlessCount(),
      wide: true,
      primary: true,
    },
    {
      key: 'help',
      title: 'Help requests',
      label: 'Help',
      icon: 'help-buoy',
      capability: 'runClass',
      Component: HelpQueue,
      tucked: true,
      useOffered: () => Boolean(useRound()),
    },
    {
      key: 'notes',
      title: 'Class notes',
      label: 'Notes',
      icon: 'reader',
      Component: NotesPanel,
      tucked: true,
      useOffered: () => useBreakouts((state) => state.hasHadRooms),
    },
  ],
};
