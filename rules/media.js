import { isInClass } from './classroom.js';
import { SECOND } from './limits.js';
import { isStaff } from './permissions.js';

export const MEETING_PAGE = '/meeting/';
export const MEDIA_NAMESPACE = '/media';

/** On the app's socket. */
export const VIDEO_EVENTS = {
  // Sent by the app, with a `sessionId`, and acknowledged.
  ticket: 'video:ticket',
  fallBack: 'video:fall-back',
  moveClass: 'video:move-class',

  // Sent by the server.
  meetingChanged: 'video:meeting',
  apartChanged: 'video:apart',
  talk: 'talk:update',
};

/** On the meeting page's socket. A link is one peer connection between the page and Janus. */
export const MEDIA_EVENTS = {
  // Sent by the page, and acknowledged.
  watch: 'media:watch',
  publish: 'link:publish',
  answer: 'link:answer',
  candidate: 'link:candidate',
  close: 'link:close',

  // Sent by the server.
  plan: 'media:plan',
  replaced: 'media:replaced',
  description: 'link:description',
  closed: 'link:closed',
};

export const MEDIA_LIMITS = {
  videos: 49,
  voices: 24,
  offerLength: 32 * 1024,
  answerLength: 256 * 1024,
  ticketLifetimeMs: 30 * SECOND,
  /** How long a page may take to load, and a link to connect. */
  connectMs: 10 * SECOND,
};

export const MEDIA_RATES = {
  ticket: { points: 30, seconds: 30 },
  fallBack: { points: 20, seconds: 30 },
  link: { points: 120, seconds: 30 },
};

/** Each source of media, and the field of a seat that says whether it is on. */
export const SOURCE_FLAGS = { mic: 'micOn', camera: 'cameraOn', screen: 'screenOn' };
export const SOURCES = Object.keys(SOURCE_FLAGS);
export const VIDEO_SOURCES = ['camera', 'screen'];
export const DEVICE_SOURCES = ['mic', 'camera'];

export const streamKey = ({ userId, source }) => `${userId}:${source}`;

export const maySend = (session, seat, source) =>
  isInClass(session, seat) && seat.connected && seat.verified && seat[SOURCE_FLAGS[source]];

/** Whether an offer holds just one track, of the kind that its source has. */
export function offersOnly(source, sdp) {
  const kinds = sdp.match(/^\s*m=\S*/gim) ?? [];
  return kinds.length === 1 && kinds[0].trim() === (source === 'mic' ? 'm=audio' : 'm=video');
}

export const isOnBackup = (session, seat) => session.onBackup !== seat.apart;

/** A camera's simulcast layers, smallest first. */
export const CAMERA_LAYERS = [
  { height: 180, maxBitrate: 150_000 },
  { height: 360, maxBitrate: 500_000 },
  { height: 720, maxBitrate: 1_500_000 },
];

/** The largest layer is for the podium, so only instructors spend their upload on it. */
export const layersSentBy = ({ role }) => CAMERA_LAYERS.length - (role === 'instructor' ? 0 : 1);

// Faces bear some stretching, and a dense screen shows no gain past twice its points.
const TOLERABLE_STRETCH = 1.35;
const USEFUL_PIXEL_RATIO = 2;

/** The smallest layer whose 16:9 picture covers a tile. */
export function layerFor({ width, height }, pixelRatio) {
  const needed = Math.max(height, (width * 9) / 16) * Math.min(pixelRatio, USEFUL_PIXEL_RATIO);
  const layer = CAMERA_LAYERS.findIndex((each) => each.height * TOLERABLE_STRETCH >= needed);
  return layer === -1 ? CAMERA_LAYERS.length - 1 : layer;
}

/**
 * Which of a room's `feeds` one person receives: video for the tiles that they show, and open
 * microphones. With too many of those, staff come first, then whoever spoke or unmuted last.
 */
export function chooseFeeds({ session, seats }, { userId, roomId, tiles }, feeds) {
  const layers = new Map(tiles.map((tile) => [streamKey(tile), tile.layer]));
  const voices = [];
  const videos = [];
  for (const feed of feeds) {
    const seat = seats.get(feed.userId);
    if (feed.userId === userId || !maySend(session, seat, feed.source)) continue;
    if (seat.roomId !== roomId) continue;
    if (feed.source === 'mic') voices.push(feed);
    else if (layers.has(feed.key)) videos.push({ ...feed, layer: layers.get(feed.key) });
  }
  const rank = (feed) => Number(isStaff(seats.get(feed.userId).role));
  voices.sort((a, b) => rank(b) - rank(a) || b.talking - a.talking || b.activeAt - a.activeAt);
  return [...voices.slice(0, MEDIA_LIMITS.voices), ...videos];
}
