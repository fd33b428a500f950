export const TAGLINE = 'Outgrown here. Loved next door.';

/** The porch-and-heart mark. `porchPath` is stroked with round caps; `heartPath` is filled. */
export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  strokeWidth: 5,
  porchPath: 'M5 27 32 5 59 27M14 22V58M50 22V58M7 58H57',
  heartPath: 'M32 48C25 43 21 39 21 34.5A6 6 0 0 1 32 31.2A6 6 0 0 1 43 34.5C43 39 39 43 32 48Z',
  heartColor: '#FFC9A8',
};

const COMMON_COLORS = {
  headerStart: '#6C4DF4',
  headerEnd: '#5333E0',
  onPrimary: '#FFFFFF',
};

/** The colors that the app, the web pages and the email have in common. */
export const LIGHT_COLORS = {
  ...COMMON_COLORS,
  primary: '#5333E0',
  accent: '#5333E0',
  accentTint: '#E9E1FF',
  background: '#F5F1FF',
  surface: '#FFFFFF',
  border: '#E4DFFF',
  text: '#1F1845',
  secondaryText: '#666294',
  success: '#17693F',
  successTint: '#DDF4E6',
  warning: '#8A4B00',
  warningTint: '#FFF4E0',
  danger: '#B42340',
  dangerTint: '#FFE4E9',
};

export const DARK_COLORS = {
  ...COMMON_COLORS,
  primary: '#6C4DF4',
  accent: '#A794FF',
  accentTint: '#2B2554',
  background: '#0F0B26',
  surface: '#1C1638',
  border: '#2B2554',
  text: '#F5F1FF',
  secondaryText: '#B5B1E0',
  success: '#7FDDA8',
  successTint: '#12331F',
  warning: '#FFCF8A',
  warningTint: '#3A2A10',
  danger: '#FF9AAC',
  dangerTint: '#3D1420',
};
