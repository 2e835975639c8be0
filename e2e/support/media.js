import { execFileSync } from 'node:child_process';

import { MEETING_PAGE, streamKey } from '#rules/media.js';

import { classPath, enterClass, pressControl } from './classroom.js';
import { expect, test } from './index.js';

// Long enough for a test microphone to beep twice, and for a slow camera to send a frame.
const LISTEN_MS = 1200;
const AUDIBLE = 0.002;

const keyOf = (person, source) => streamKey({ userId: person.id, source });

/** Runs in each frame, and makes the made-up camera a small one, which costs little to encode. */
export function limitCamera({ height, frameRate }) {
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const capture = mediaDevices.getUserMedia.bind(mediaDevices);
  const size = { width: (height * 16) / 9, height, frameRate };
  mediaDevices.getUserMedia = ({ audio, video }) =>
    capture({ audio, video: video && { ...video, ...size } });
}

/** Runs in each frame, and notes its peer connections and the tracks that it captures. */
function tapMedia() {
  window.tapped = { connections: [], tracks: [] };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(...args) {
      super(...args);
      window.tapped.connections.push(this);
    }
  };
  if (!navigator.mediaDevices) return;
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await capture(constraints);
    window.tapped.tracks.push(...stream.getTracks());
    return stream;
  };
}

/**
 * Opens a class in a browser of this person's own, and presses the controls in `switchOn`. Only
 * such a page can be asked what is `arriving` and what it has `captured`.
 */
export async function joinWithMedia(openAs, person, session, options = {}) {
  const { switchOn = [], enter = true, cameraHeight = 180, beforeLoad, ...others } = options;
  const page = await openAs(person, {
    path: classPath(session),
    async beforeLoad(blank) {
      await blank.addInitScript(limitCamera, { height: cameraHeight, frameRate: 10 });
      await blank.addInitScript(tapMedia);
      await beforeLoad?.(blank);
    },
    ...others,
  });
  if (enter) await enterClass(page);
  for (const control of switchOn) await pressControl(page, control);
  return page;
}

/** Runs `task(body, argument)` inside the meeting page. */
export const inMeeting = (page, task, argument) =>
  page.frameLocator(`iframe[src$="${MEETING_PAGE}"]`).locator('body').evaluate(task, argument);

/** Waits for a fresh frame of this person's video. Gives its size and its box on the page, or null. */
export async function videoOf(page, person, source = 'camera') {
  return inMeeting(
    page,
    (body, { key, patienceMs }) =>
      new Promise((resolve) => {
        const video = body.querySelector(`video[data-stream="${key}"]`);
        setTimeout(resolve, video ? patienceMs : 0, null);
        video?.requestVideoFrameCallback(() => {
          const frame = window.frameElement.getBoundingClientRect();
          const { x, y, width, height } = video.getBoundingClientRect();
          const box = { x: frame.x + x, y: frame.y + y, width, height };
          resolve({ width: video.videoWidth, height: video.videoHeight, box });
        });
      }),
    { key: keyOf(person, source), patienceMs: LISTEN_MS },
  );
}

/** Waits until this person's frames are being decoded: under the locator `tile`, if one is given. */
export const expectToSee = (page, person, { source = 'camera', tile } = {}) =>
  expect(async () => {
    const video = await videoOf(page, person, source);
    expect(video, `frames of ${person.user.displayName}'s ${source}`).not.toBeNull();
    for (const [side, value] of Object.entries(tile ? await tile.boundingBox() : {})) {
      expect(Math.abs(video.box[side] - value), `the video's ${side}`).toBeLessThan(2);
    }
  }).toPass({ timeout: 30_000, intervals: [100] });

/** Whether sound from this person's microphone is being played. */
const hears = (page, person) =>
  inMeeting(
    page,
    async (body, { key, patienceMs, audible }) => {
      const audio = body.querySelector(`audio[data-stream="${key}"]`);
      if (!audio || audio.paused) return false;
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 16384 });
      const samples = new Float32Array(analyser.fftSize);
      const isAudible = () => samples.some((sample) => Math.abs(sample) > audible);
      context.createMediaStreamSource(audio.srcObject).connect(analyser);
      for (let waited = 0; waited < patienceMs && !isAudible(); waited += 100) {
        await new Promise((resolve) => setTimeout(resolve, 100));
        analyser.getFloatTimeDomainData(samples);
      }
      await context.close();
      return isAudible();
    },
    { key: keyOf(person, 'mic'), patienceMs: LISTEN_MS, audible: AUDIBLE },
  );

export const expectToHear = (page, person) =>
  expect
    .poll(() => hears(page, person), {
      message: `${person.user.displayName}'s voice`,
      intervals: [100],
    })
    .toBe(true);

/** `{ audio, video }`: on how many streams packets reach this device, played or not. */
export const arriving = (page) =>
  inMeeting(
    page,
    async (body, patienceMs) => {
      async function countPackets() {
        const counts = new Map();
        for (const connection of window.tapped.connections) {
          if (connection.signalingState === 'closed') continue;
          for (const stats of (await connection.getStats()).values()) {
            if (stats.type === 'inbound-rtp') counts.set(stats.ssrc, stats);
          }
        }
        return counts;
      }
      const before = await countPackets();
      await new Promise((resolve) => setTimeout(resolve, patienceMs));
      const streams = { audio: 0, video: 0 };
      for (const [ssrc, { kind, packetsReceived }] of await countPackets()) {
        if (packetsReceived > (before.get(ssrc)?.packetsReceived ?? 0)) streams[kind]++;
      }
      return streams;
    },
    LISTEN_MS / 2,
  );

export const expectArriving = (page, streams) =>
  expect.poll(() => arriving(page), { intervals: [0] }).toEqual(streams);

/** Every track that the page has captured, as "audio live" or "video ended". */
export const captured = (page) =>
  inMeeting(page, () => window.tapped.tracks.map((track) => `${track.kind} ${track.readyState}`));

/**
 * `{ audioFile, seconds }`: a sentence of that length for `openAs`. It is spoken once, `pause`
 * seconds after each time the microphone is switched on.
 */
export function recordSpeech({ pause = 3 } = {}) {
  const [spoken, padded] = ['spoken.wav', 'speech.wav'].map((name) => test.info().outputPath(name));
  const sentence =
    'The cell membrane lets water and small molecules through while keeping the larger proteins ' +
    'inside where they are needed for growing and dividing and making energy';
  execFileSync('espeak-ng', ['-z', '-w', spoken, sentence]);
  execFileSync('sox', ['-G', spoken, '-r', '48000', padded, 'pad', String(pause), '1']);
  return {
    audioFile: `${padded}%noloop`,
    seconds: Number(execFileSync('sox', ['--info', '-D', spoken])),
  };
}
