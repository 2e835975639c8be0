import { findProgram } from '../../launcher/programs.js';

export const findChromium = () =>
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name)).find(Boolean);

const UNWANTED_FEATURES = [
  // Parts of the browser's own window, which cost over a second of CPU for every context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Only the last such list counts, so these repeat the ones that Playwright depends on.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

/**
 * Chromium with a made-up camera and screen, and a microphone that beeps or plays `audioFile`, a
 * WAV. It accepts every prompt to capture, unless it `refuses`.
 */
export const chromiumOptions = ({ audioFile, refuses } = {}) => ({
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    ...(audioFile ? [`--use-file-for-fake-audio-capture=${audioFile}`] : []),
    refuses ? '--deny-permission-prompts' : '--use-fake-ui-for-media-stream',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${UNWANTED_FEATURES.join(',')}`,
  ],
});
