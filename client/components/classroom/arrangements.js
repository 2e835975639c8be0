import { RADIUS, SPACE } from '@/constants/theme';
import { DOORSTEP_PHASES } from '@/stores/classroom';

const FILL = { flex: 1 };
const ROW = { flexDirection: 'row' };
const PREVIEW = { overflow: 'hidden', borderRadius: RADIUS.card };
const SHORT_SCREEN = 500;
const ROOM_FOR_KEYBOARD = 700;
const HEADER_AND_BAR = 124;
// Looking in on a room needs this much above the monitor.
const BANNER_AND_TILES = 164;

/** The panel keeps its height while banners come and go: the stage gives way to them first. */
function panelBelow({ width, height }, { panel, squeezed }) {
  const stageShare = width >= 600 ? 0.34 : panel.wide ? 0.23 : 0.27;
  const shared = height - HEADER_AND_BAR;
  const above = Math.max(shared * stageShare, panel.wide && !squeezed ? BANNER_AND_TILES : 0);
  return {
    stage: { flex: 1, minHeight: panel.wide || squeezed ? 0 : 120 },
    panel: {
      height: Math.round(shared - above),
      flexShrink: 1,
      marginHorizontal: SPACE.tight,
      marginBottom: SPACE.tight,
    },
  };
}

const panelBeside = ({ width }, { panel }) => ({
  body: ROW,
  stage: { flex: 1, minWidth: 140 },
  panel: {
    width: panel.wide ? '74%' : Math.min(380, Math.max(300, width * 0.42)),
    flexShrink: 1,
    marginRight: SPACE.small,
    marginBottom: SPACE.small,
  },
});

function inClass(window, { panel, typing }) {
  const { width, height } = window;
  const sideways = width > height && width >= 560;
  const rail = sideways && height < SHORT_SCREEN;
  const base = { rail, frame: rail && ROW, stage: FILL };
  if (!panel) return base;
  const squeezed = typing && height < ROOM_FOR_KEYBOARD;
  return {
    ...base,
    squeezed,
    banners: { maxHeight: squeezed ? 0 : '24%' },
    ...(sideways ? panelBeside : panelBelow)(window, { panel, squeezed }),
  };
}

function onDoorstep({ width, height }) {
  if (width <= height) {
    return {
      frame: { maxWidth: 600, maxHeight: 860 },
      body: { gap: SPACE.large },
      stage: { ...PREVIEW, height: Math.min(400, Math.max(height * 0.26, height - 490)) },
    };
  }
  const roomy = height >= SHORT_SCREEN;
  return {
    frame: [{ maxWidth: 1100, maxHeight: 620 }, roomy && { padding: 28 }],
    body: { ...ROW, gap: roomy ? 28 : SPACE.large },
    stage: { ...PREVIEW, flex: roomy ? 1.7 : 1 },
  };
}

const withoutClass = () => ({
  frame: { maxWidth: 440, maxHeight: 400 },
  stage: { height: 0, overflow: 'hidden' },
});

/**
 * Each scene of a visit is the same few views, so that the video is never remounted. Given the
 * window and `{ panel, typing }`, these give the styles of its `frame`, `banners`, `body`,
 * `stage` and `panel`. `squeezed` means that the keyboard leaves room for the panel alone.
 */
export const ARRANGEMENTS = { inClass, onDoorstep, withoutClass };

export function sceneOf(phase) {
  if (phase === 'inside') return 'inClass';
  return DOORSTEP_PHASES.includes(phase) ? 'onDoorstep' : 'withoutClass';
}
