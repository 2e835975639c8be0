import { streamKey } from '#rules/media.js';

import { tellApp } from './bridge.js';

// A picture whose shape is further than this from its tile's would lose too much to cropping.
const MOST_CROPPING = 2;

/** Paints video in the app's rectangles, and plays voices. */
export function createPlayback() {
  /** `own` holds tracks by source, and `received` by stream key. */
  const scene = { layout: { tiles: [] }, own: {}, received: new Map(), speakerId: '' };
  /** By stream key: `{ element, track, tile }`. */
  const players = new Map();
  const reported = {};

  function report(type, fields) {
    if (reported[type] !== JSON.stringify(fields)) tellApp(type, fields);
    reported[type] = JSON.stringify(fields);
  }

  function reportState() {
    const all = [...players];
    const painting = all.filter(([, { element }]) => element.classList.contains('painting'));
    report('painting', { keys: painting.map(([key]) => key) });
    report('sound', { blocked: all.some(([, player]) => player.blocked) });
  }

  async function play(player) {
    player.blocked = await player.element.play().then(
      () => false,
      (error) => error.name === 'NotAllowedError',
    );
    reportState();
  }

  function fit({ element, tile }) {
    const stretch = element.videoWidth / element.videoHeight / (tile.width / tile.height);
    const whole = tile.source === 'screen' || Math.max(stretch, 1 / stretch) > MOST_CROPPING;
    element.classList.toggle('whole', whole);
  }

  function addPlayer(key, track) {
    const element = document.createElement(track.kind);
    const player = { element, track };
    element.dataset.stream = key;
    element.srcObject = new MediaStream([track]);
    if (track.kind === 'video') {
      Object.assign(element, { muted: true, playsInline: true, disablePictureInPicture: true });
      element.onresize = () => fit(player);
      element.onloadeddata = () => {
        element.classList.add('painting');
        reportState();
      };
    }
    document.body.append(element);
    players.set(key, player);
    play(player);
    return player;
  }

  function place(player, tile, order) {
    const { element, track } = Object.assign(player, { tile });
    const facesAway = track.getSettings().facingMode === 'environment';
    element.classList.toggle('mirrored', track === scene.own.camera && !facesAway);
    element.classList.toggle('dimmed', track === scene.own.screen);
    Object.assign(element.style, {
      left: `${tile.x}px`,
      top: `${tile.y}px`,
      width: `${tile.width}px`,
      height: `${tile.height}px`,
      borderRadius: `${scene.layout.radius}px`,
      zIndex: order,
    });
    fit(player);
  }

  /** Changes any part of the scene. */
  function show(changes) {
    const { layout, own, received, speakerId } = Object.assign(scene, changes);
    const wanted = new Map();
    for (const [key, track] of received) if (track.kind === 'audio') wanted.set(key, { track });
    layout.tiles.forEach((tile, order) => {
      const key = streamKey(tile);
      const track = tile.userId === layout.selfId ? own[tile.source] : received.get(key);
      if (track) wanted.set(key, { track, tile, order });
    });

    for (const [key, { element, track }] of players) {
      if (wanted.get(key)?.track === track) continue;
      element.srcObject = null;
      element.remove();
      players.delete(key);
    }
    for (const [key, { track, tile, order }] of wanted) {
      const player = players.get(key) ?? addPlayer(key, track);
      if (tile) place(player, tile, order);
      // If that speaker has been unplugged, the default one plays on.
      else player.element.setSinkId?.(speakerId).catch(() => {});
    }
    reportState();
  }

  return { show, resume: () => players.forEach((player) => play(player)) };
}
