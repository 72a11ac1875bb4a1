/**
 * Each hue has a bright fill, a darker `edge` under it, a `text` colour that is readable on
 * surfaces and on its own pale `tint`. Text on a bright fill is `on-fill`.
 */
export const LIGHT_COLORS = {
  background: '#f5f9fe',
  surface: '#ffffff',
  border: '#d9e4f0',
  ink: '#16213a',
  muted: '#566279',
  'on-fill': '#16213a',
  scrim: '#101828',
  paper: '#ffffff',
  'paper-edge': '#bfe4f7',
  brand: '#22aef5',
  'brand-edge': '#0f8bcb',
  'brand-raised': '#6fcaf9',
  'brand-text': '#0a6a9c',
  'brand-tint': '#e2f4fe',
  success: '#5fd012',
  'success-edge': '#48a408',
  'success-text': '#2d7306',
  'success-tint': '#eafbdc',
  danger: '#ff6259',
  'danger-edge': '#d6423a',
  'danger-text': '#b3261e',
  'danger-tint': '#ffe9e7',
  warning: '#ffb524',
  'warning-edge': '#d98f00',
  'warning-text': '#875000',
  'warning-tint': '#fff3d9',
  vowel: '#a678f5',
  'vowel-edge': '#8353d6',
  'vowel-text': '#6534b8',
  'vowel-tint': '#f1e9ff',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101828',
  surface: '#1a2539',
  border: '#31405a',
  ink: '#f1f5fb',
  muted: '#a5b2c8',
  scrim: '#000000',
  'brand-text': '#6ccbfb',
  'brand-tint': '#14354d',
  'success-text': '#8fe354',
  'success-tint': '#1f3a1a',
  'danger-text': '#ff9a93',
  'danger-tint': '#472225',
  'warning-text': '#ffcb66',
  'warning-tint': '#41331a',
  'vowel-text': '#c9abff',
  'vowel-tint': '#33265a',
};

/** Android selects a weight by family name. */
export const FONT_FAMILIES = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  heavy: 'Pretendard-ExtraBold',
};

export const FONT_SIZES = {
  display: 32,
  title: 26,
  heading: 20,
  label: 17,
  body: 16,
  caption: 14,
  small: 12,
};

/** Tall blocks such as 뷁 are clipped below 1.3. */
export const LINE_HEIGHT_RATIO = 1.35;

export const RADII = { tile: 18, card: 24 };

export const BORDER_WIDTHS = { side: 2, edge: 5 };

export const MIN_TARGET_SIZE = 48;

export const DURATIONS_MS = { fast: 120, normal: 220, slow: 320 };
