import { DevicesPanel } from '@/components/conference/DeviceCheck';
import { VideoNotices } from '@/components/conference/VideoNotices';
import { useClassroom } from '@/stores/classroom';
import { conferenceSlice } from '@/stores/conference';
import { talkSlice } from '@/stores/talk';

const slices = [conferenceSlice, talkSlice];

export default {
  slice: {
    load: (snapshot) => slices.forEach((slice) => slice.load(snapshot)),
    events: { ...conferenceSlice.events, ...talkSlice.events },
    reset: () => slices.forEach((slice) => slice.reset()),
  },
  Banner: VideoNotices,
  panels: [
    {
      key: 'devices',
      title: 'Devices',
      icon: 'options',
      capability: 'watch',
      Component: DevicesPanel,
      tucked: true,
      useOffered: () => useClassroom((state) => state.session?.meetingKind === 'managed'),
    },
  ],
};
