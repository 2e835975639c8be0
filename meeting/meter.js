import { tellApp } from './bridge.js';

const REPORT_MS = 100;
const QUIETEST_DB = -60;

function measure(track) {
  const context = new AudioContext();
  // Long enough to hold all the sound since the last report.
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser);

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
    const level = 1 - (20 * Math.log10(peak)) / QUIETEST_DB;
    tellApp('level', { level: Math.min(Math.max(level, 0), 1) });
  }, REPORT_MS);

  return () => {
    clearInterval(timer);
    context.close();
    tellApp('level', { level: 0 });
  };
}

let metered = null;

/** Reports this microphone track's level to the app, or stops when given none. */
export function meter(track) {
  if (track === metered?.track) return;
  metered?.stop();
  metered = track && { track, stop: measure(track) };
}
