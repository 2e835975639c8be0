import { conferenceSlice } from '@/stores/conference';
import { talkSlice } from '@/stores/talk';

const slices = [conferenceSlice, talkSlice];

export default {
  slice: {
    load: (snapshot) => slices.forEach((slice) => slice.load(snapshot)),
    events: { ...conferenceSlice.events, ...talkSlice.events },
    reset: () => slices.forEach((slice) => slice.reset()),
  },
};
