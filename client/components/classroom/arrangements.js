import { RADIUS, SPACE } from '@/constants/theme';

const FILL = { flex: 1 };
const ROW = { flexDirection: 'row' };
const PREVIEW = { overflow: 'hidden', borderRadius: RADIUS.card };
const SHORT_SCREEN = 500;

function inClass({ width, height }, panel) {
  const sideways = width > height && width >= 560;
  const rail = sideways && height < SHORT_SCREEN;
  const base = { rail, frame: rail && ROW, stage: FILL };
  if (!panel) return base;
  if (!sideways) {
    const share = width >= 600 ? '34%' : panel.wide ? '20%' : '27%';
    const below = { flex: 1, marginHorizontal: SPACE.tight, marginBottom: SPACE.tight };
    return { ...base, stage: { height: share, minHeight: 96 }, panel: below };
  }
  const panelWidth = panel.wide ? '74%' : Math.min(380, Math.max(300, width * 0.42));
  const beside = { width: panelWidth, marginRight: SPACE.small, marginBottom: SPACE.small };
  return {
    ...base,
    body: ROW,
    stage: { flex: 1, minWidth: 140 },
    panel: [beside, { flexShrink: 1 }],
  };
}

function onDoorstep({ width, height }) {
  if (width <= height) {
    return {
      frame: { maxWidth: 600, maxHeight: 920 },
      body: { gap: SPACE.large },
      stage: { ...PREVIEW, height: Math.min(width * 0.56, height * 0.28) },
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
 * window and the open panel, these give the styles of its `frame`, `body`, `stage` and `panel`.
 */
export const ARRANGEMENTS = { inClass, onDoorstep, withoutClass };

export function sceneOf(phase) {
  if (phase === 'inside') return 'inClass';
  return ['door', 'early', 'waiting'].includes(phase) ? 'onDoorstep' : 'withoutClass';
}
