import type { TextStyle } from 'react-native';

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  accent: '#FFD233',
  onAccent: '#14191F',
  toolbar: '#14191F',
  toolbarMuted: '#2E3843',
  onToolbar: '#FFFFFF',
  onToolbarSecondary: '#A6AFB8',
  dangerOnToolbar: '#FF8A80',
  scrim: 'rgba(8, 11, 14, 0.55)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F5F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EEECE5',
  text: '#14191F',
  textSecondary: '#555E68',
  border: '#E1DFD7',
  inputBorder: '#858B92',
  success: '#17703F',
  successSurface: '#DFF3E5',
  warning: '#9A4A00',
  warningSurface: '#FFE9D1',
  danger: '#C62828',
  dangerSurface: '#FDECEA',
  location: '#1F6FEB',
  land: '#EFEDE3',
  sea: '#C5DAE6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0E1216',
  surface: '#1A2027',
  surfaceMuted: '#28313B',
  text: '#F3F4F2',
  textSecondary: '#A6AFB8',
  border: '#303943',
  inputBorder: '#75808B',
  success: '#7BD99F',
  successSurface: '#16351F',
  warning: '#FFBE7A',
  warningSurface: '#3F2A12',
  danger: '#FF8A80',
  dangerSurface: '#40201F',
  location: '#6EA8FF',
  land: '#2A333D',
  sea: '#121C26',
};

/** Colours of what is drawn over a base map, which does not change with the scheme. */
export const MAP_COLORS = {
  ink: '#14191F',
  paper: '#FFFFFF',
  selection: FIXED_COLORS.accent,
  unfinished: '#F57C14',
  location: '#1F6FEB',
  staleLocation: '#858B92',
  track: '#F0413E',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { input: 14, button: 16, card: 20, sheet: 28, pill: 999 };

export const SIZE = { touchTarget: 48, control: 52, toolbar: 72, icon: 22, maxContentWidth: 640 };

/** The light ring gives a dark control an edge over a dark map, where no shadow shows. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.1), 0 2px 10px rgba(8, 11, 14, 0.28)';

const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const FONT_FAMILY = { regular: REGULAR, semibold: SEMIBOLD, bold: BOLD } as const;

export const TEXT_STYLES = {
  largeTitle: { fontFamily: BOLD, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
