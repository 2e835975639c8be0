import { create } from 'zustand';

import { streamKey, VIDEO_EVENTS } from '#rules/media.js';

const FROM_SERVER = {
  /** `{ meetingRef, sharedWithClass, hasBackup, classOnBackup, apart }`, once admitted. */
  meeting: null,
  /** For staff: those who fell back without the class. */
  apartIds: [],
};

/** What the meeting page has reported, and so what a fresh page starts from. */
export const FROM_PAGE = {
  pageReady: false,
  /** idle, connecting, live or failed. */
  status: 'idle',
  /** By source: whether it is being captured. */
  captured: {},
  painting: [],
  soundBlocked: false,
  micLevel: 0,
};

export const ON_DEVICE = {
  ...FROM_PAGE,
  /** The user whose media this device has taken on, and whether another device has it now. */
  carrierFor: null,
  elsewhere: false,
  /** By source: what this person has switched on, here. Nothing else is ever captured. */
  wanted: {},
  /** By source: `{ reason, asked }`, where the reason is denied, absent or busy. */
  problems: {},
  devices: [],
  /** Whether a device check is showing the microphone's level. */
  metering: false,
  /** Failed attempts to reach the video since it last worked. */
  failures: 0,
  /** These count up to load the page afresh, and to restart its paused playback. */
  loads: 0,
  resumes: 0,
};

export const useConference = create(() => ({ ...FROM_SERVER, ...ON_DEVICE }));

const set = useConference.setState;

/** Sets one entry of `wanted`, `captured` or `problems`. */
export const setEntry = (field, key, value) =>
  set((state) => ({ [field]: { ...state[field], [key]: value } }));

export const conferenceSlice = {
  load: ({ meeting = null, apartIds = [] }) => set({ meeting, apartIds }),
  events: {
    [VIDEO_EVENTS.meetingChanged]: (meeting) => set({ meeting }),
    [VIDEO_EVENTS.apartChanged]: (apartIds) => set({ apartIds }),
  },
  reset: () => set(FROM_SERVER),
};

/** Whether frames are being painted under this tile, which must then be see-through. */
export const useHasVideo = (userId, source = 'camera') =>
  useConference((state) => state.painting.includes(streamKey({ userId, source })));
