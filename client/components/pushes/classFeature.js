import { PushesPanel } from '@/components/pushes/PushesPanel';
import { PushNotice } from '@/components/pushes/PushNotice';
import { pushesSlice, usePushes, useUnseenCount } from '@/stores/pushes';

export default {
  slice: pushesSlice,
  Banner: PushNotice,
  panels: [
    {
      key: 'pushes',
      title: 'Broadcasts',
      icon: 'megaphone',
      capability: 'watch',
      Component: PushesPanel,
      useBadge: useUnseenCount,
      useOffered: () => usePushes((state) => state.pushes.length > 0),
    },
  ],
};
