import './main.css';

import { layerFor, MEDIA_LIMITS } from '#rules/media.js';

import { listenToApp, tellApp } from './bridge.js';
import { startCall } from './call.js';
import { createCapture, watchDevices } from './capture.js';
import { meter } from './meter.js';
import { createPlayback } from './playback.js';

const playback = createPlayback();
let call = null;
let layout = { tiles: [] };
let tracks = {};
let metering = false;

/** A page that nobody can see needs no video. */
const tilesToWatch = () =>
  layout.tiles
    .filter((tile) => tile.userId !== layout.selfId && !document.hidden)
    .slice(0, MEDIA_LIMITS.videos)
    .map(({ userId, source, ...size }) => ({
      userId,
      source,
      layer: source === 'camera' ? layerFor(size, window.devicePixelRatio) : 0,
    }));

function update() {
  playback.show({ layout, own: tracks });
  call?.want({ tracks, tiles: tilesToWatch() });
  meter(metering ? tracks.mic : undefined);
}

const capture = createCapture((captured) => {
  tracks = captured;
  update();
});

function resume() {
  capture.resume();
  playback.resume();
}

function disconnect() {
  call?.hangUp();
  call = null;
}

listenToApp({
  capture(wish) {
    metering = wish.metering;
    capture.set(wish);
    playback.show({ speakerId: wish.chosen.speaker ?? '' });
    update();
  },
  layout(next) {
    layout = next;
    update();
  },
  connect(pass) {
    disconnect();
    call = startCall(pass, (received) => playback.show({ received }));
    update();
  },
  disconnect,
  resume,
});

document.addEventListener('visibilitychange', () => {
  if (!document.hidden) resume();
  update();
});

tellApp('ready');
watchDevices();
