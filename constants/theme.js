import { DARK_COLORS, LIGHT_COLORS } from '@porchling/functions/domain/brand';

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

export const RADII = { tag: 12, field: 18, card: 24, tabBar: 28, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 52,
  field: 48,
  thumbnail: 60,
  tabBar: 72,
  centerButton: 56,
  border: 1.5,
};

export const ICON_SIZES = { xs: 13, sm: 17, md: 22, lg: 28 };

export const TYPOGRAPHY = {
  statistic: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  header: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

/** Upper bound of the font scale in controls of fixed height: the tab bar, badges and avatars. */
export const FIXED_HEIGHT_FONT_SCALE = 1.2;

/** Colors of content drawn over the header, a photo or a pastel, which both themes have in common. */
const OVERLAY_COLORS = {
  headerControl: 'rgba(31, 24, 69, 0.16)',
  headerControlBorder: 'rgba(255, 255, 255, 0.3)',
  headerDecoration: 'rgba(255, 255, 255, 0.06)',
  headerInset: 'rgba(31, 24, 69, 0.26)',
  backdrop: 'rgba(15, 11, 38, 0.6)',
  photoViewer: '#000000',
  badge: '#D1294B',
  onPastel: LIGHT_COLORS.text,
  transparent: 'transparent',
};

export const PASTEL_COLORS = ['#FFE7D1', '#DCEBFF', '#FFE0EA', '#DDF4E6', '#FFF1C9', '#E9E1FF'];

export const CONFETTI_COLORS = ['#6C4DF4', '#FF9A62', '#43C586', '#FF7DA0', '#FFC83D'];

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...LIGHT_COLORS,
    ...OVERLAY_COLORS,
    controlBorder: '#DAD2FB',
    selectedSegment: LIGHT_COLORS.surface,
    onSelectedSegment: LIGHT_COLORS.accent,
  },
  shadows: {
    card: '0 6px 16px rgba(31, 24, 69, 0.07)',
    floating: '0 8px 24px rgba(31, 24, 69, 0.18)',
    primary: '0 6px 14px rgba(83, 51, 224, 0.28)',
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...DARK_COLORS,
    ...OVERLAY_COLORS,
    controlBorder: '#4D4585',
    selectedSegment: DARK_COLORS.primary,
    onSelectedSegment: DARK_COLORS.onPrimary,
  },
  shadows: {
    card: '0 6px 16px rgba(0, 0, 0, 0.2)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.55)',
    primary: '0 6px 14px rgba(0, 0, 0, 0.35)',
  },
};

/** Foreground and background color names of each tone of tags, banners and icon circles. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'secondaryText', background: 'background' },
  surface: { foreground: 'text', background: 'surface' },
};
