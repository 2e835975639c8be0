import { fontStack } from '@/constants/fontStack';

/** The same in light and dark: fills that carry white text, and what stands on the stage. */
const fixed = {
  action: '#F5B764',
  onAction: '#11181C',
  onFill: '#FFFFFF',
  onFillMuted: '#E5E5E5',
  berryFill: '#A44076',
  brandFill: '#724BCA',
  successFill: '#2F7532',
  warningFill: '#9A5B00',
  dangerFill: '#C53030',
  infoFill: '#0B6FBF',
  neutralFill: '#646464',
  speaking: '#6FE08A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  veil: 'rgba(21, 16, 25, 0.75)',
  glass: 'rgba(255, 255, 255, 0.16)',
};

export const PALETTES = {
  light: {
    ...fixed,
    page: '#E6E2D2',
    card: '#FFFFFF',
    well: '#F5F5F5',
    blob: '#D1A8D2',
    title: '#9D6D1E',
    berry: '#A44076',
    brand: '#724BCA',
    bar: '#7C3AED',
    text: '#333333',
    muted: '#646464',
    line: '#CCCCCC',
    track: '#E0E0E0',
    notice: '#FFF3CD',
    noticeText: '#856404',
    success: '#2F7532',
    warning: '#9A5B00',
    danger: '#C53030',
    dangerGround: '#FFF5F5',
    info: '#0B6FBF',
    stage: '#241B2E',
    tile: '#3A2D49',
  },
  dark: {
    ...fixed,
    page: '#1D1922',
    card: '#2B2532',
    well: '#241F2A',
    blob: '#46304A',
    title: '#E9B45A',
    berry: '#EE9AC6',
    brand: '#BBA3F5',
    bar: '#5527AD',
    text: '#F2EEF5',
    muted: '#B9B1C2',
    line: '#4A4254',
    track: '#4A4254',
    notice: '#41361A',
    noticeText: '#F7DC8F',
    success: '#86D38A',
    warning: '#FFBE63',
    danger: '#FF9A92',
    dangerGround: '#432225',
    info: '#8CC8FA',
    stage: '#151019',
    tile: '#2E2439',
  },
};

/** Fills that tell people apart, each dark enough for white initials. */
export const PERSON_FILLS = [
  '#A44076',
  '#724BCA',
  '#9D6D1E',
  '#0B6FBF',
  '#2F7532',
  '#B4482B',
  '#0F766E',
  '#5B5F97',
];

/** For the people in drawings. */
export const SKIN_TONES = ['#F6D2B5', '#DDA57C', '#B0724A', '#7A4A2E'];

export const FONTS = {
  light: fontStack('Fredoka_300Light'),
  regular: fontStack('Fredoka_400Regular'),
  medium: fontStack('Fredoka_500Medium'),
  bold: fontStack('Fredoka_700Bold'),
};

export const TYPE = {
  display: { fontFamily: FONTS.light, fontSize: 52 },
  screen: { fontFamily: FONTS.bold, fontSize: 42 },
  screenCompact: { fontFamily: FONTS.bold, fontSize: 28 },
  section: { fontFamily: FONTS.bold, fontSize: 24 },
  dialog: { fontFamily: FONTS.bold, fontSize: 22 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 18 },
  strong: { fontFamily: FONTS.medium, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12 },
};

export const SPACE = { tight: 4, small: 8, medium: 12, large: 16, gutter: 20, listEnd: 100 };
export const RADIUS = {
  control: 8,
  badge: 10,
  header: 12,
  card: 15,
  sheet: 20,
  bar: 24,
  signIn: 27,
};
export const SHADOW = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  header: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' },
  dialog: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)' },
};
export const TARGET = 44;
export const WIDTHS = { twoColumns: 768, splitSignIn: 928, threeColumns: 1200, page: 1320 };
export const ROOMY_HEIGHT = 600;
