import { CAMERA_LAYERS, SOURCES } from '#rules/media.js';

import { tellApp } from './bridge.js';

const PERMISSIONS = { mic: 'microphone', camera: 'camera' };
const DEVICE_KINDS = { audioinput: 'mic', videoinput: 'camera', audiooutput: 'speaker' };
const PROBLEMS = {
  NotFoundError: 'absent',
  OverconstrainedError: 'absent',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

// Missing on pages that are neither https nor localhost.
const { mediaDevices } = navigator;

function constraintsFor(source, { chosen }) {
  const deviceId = chosen[source] && { exact: chosen[source] };
  const { height } = CAMERA_LAYERS.at(-1);
  const facingMode = deviceId ? undefined : 'user';
  return {
    mic: { audio: { deviceId, echoCancellation: true, noiseSuppression: true } },
    camera: { video: { deviceId, facingMode, height, width: (height * 16) / 9, frameRate: 24 } },
    screen: {
      video: { width: { max: 1920 }, height: { max: 1200 }, frameRate: { max: 15 } },
      selfBrowserSurface: 'exclude',
    },
  }[source];
}

async function reportDevices() {
  const devices = (await mediaDevices.enumerateDevices())
    .filter((device) => device.deviceId && device.label)
    .map(({ kind, deviceId, label }) => ({ kind: DEVICE_KINDS[kind], id: deviceId, label }));
  tellApp('devices', { devices });
}

async function watchPermission(source, name) {
  const permission = await navigator.permissions.query({ name });
  const tell = (state) => tellApp('capture', { source, state });
  permission.onchange = () => tell(permission.state === 'denied' ? 'denied' : 'allowed');
  if (permission.state === 'denied') tell('denied');
}

export function watchDevices() {
  if (!mediaDevices) return;
  mediaDevices.addEventListener('devicechange', reportDevices);
  reportDevices();
  // Some browsers cannot be asked. There, a refusal shows when capture is tried.
  for (const entry of Object.entries(PERMISSIONS)) watchPermission(...entry).catch(() => {});
}

/** Holds a device only while the app asks for it. `onChange(tracks)` gets the tracks by source. */
export function createCapture(onChange) {
  const tracks = {};
  /** By source: `{ constraints }`, replaced whenever what is asked for changes. */
  const requests = {};

  function stop(source, state) {
    tracks[source]?.stop();
    delete tracks[source];
    delete requests[source];
    tellApp('capture', { source, state });
    onChange(tracks);
  }

  async function start(source, constraints) {
    const request = (requests[source] = { constraints });
    try {
      const method = source === 'screen' ? 'getDisplayMedia' : 'getUserMedia';
      const [track] = (await mediaDevices[method](constraints)).getTracks();
      if (requests[source] !== request) return track.stop();
      if (source === 'screen') track.contentHint = 'detail';
      // A phone takes its devices back in the background; `resume` asks for them again.
      track.onended = () => (source === 'screen' || !document.hidden) && stop(source, 'absent');
      tracks[source] = track;
    } catch (error) {
      return requests[source] === request && stop(source, PROBLEMS[error.name] ?? 'denied');
    }
    tellApp('capture', { source, state: 'on' });
    onChange(tracks);
    return reportDevices();
  }

  return {
    set(wish) {
      for (const source of SOURCES) {
        const constraints = wish.sources.includes(source)
          ? constraintsFor(source, wish)
          : undefined;
        if (JSON.stringify(constraints) === JSON.stringify(requests[source]?.constraints)) continue;
        if (requests[source]) stop(source, 'off');
        if (constraints) start(source, constraints);
      }
    },
    resume() {
      for (const [source, track] of Object.entries(tracks)) {
        if (track.readyState === 'ended') start(source, requests[source].constraints);
      }
    },
  };
}
