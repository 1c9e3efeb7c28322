/** The only source of design values: Tailwind, navigation, icons and the map style read it. */

const fixedColors = {
  pin: '#057A32',
  'on-pin': '#FFFFFF',
  badge: '#FFD54A',
  'on-badge': '#3D2C00',
  'user-dot': '#1D85FF',
  'mark-suitable': '#0E64D3',
  'mark-assistance': '#8A5300',
  'mark-unsuitable': '#B8101F',
  scrim: '#0A0A0C99',
};

const lightColors = {
  ...fixedColors,
  surface: '#FFFFFF',
  'surface-muted': '#F2F2F5',
  divider: '#E3E4E8',
  'control-border': '#8B8B98',
  text: '#141418',
  'text-secondary': '#555562',
  primary: '#0E64D3',
  'primary-soft': '#EBF5FF',
  'on-primary': '#FFFFFF',
  positive: '#057A32',
  'positive-soft': '#E6F4EB',
  warning: '#8A5300',
  'warning-soft': '#FFF4E0',
  negative: '#B8101F',
  'negative-soft': '#FCE9E9',
  star: '#C77700',
  'map-land': '#EFEFEB',
  'map-building': '#E2E1DE',
  'map-road': '#FFFFFF',
  'map-park': '#D2E9CE',
  'map-water': '#B7D9F6',
  'map-label': '#63636F',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...fixedColors,
  surface: '#16181C',
  'surface-muted': '#24262B',
  divider: '#3A3C45',
  'control-border': '#767884',
  text: '#F7F8FA',
  'text-secondary': '#B4B6C0',
  primary: '#67AEFF',
  'primary-soft': '#14304F',
  'on-primary': '#0A1F3D',
  positive: '#5FD68A',
  'positive-soft': '#12301D',
  warning: '#FFC46B',
  'warning-soft': '#3A2A0C',
  negative: '#FF8F8F',
  'negative-soft': '#3D1719',
  star: '#FFC46B',
  'map-land': '#202328',
  'map-building': '#292C32',
  'map-road': '#3A3E47',
  'map-park': '#1D3324',
  'map-water': '#17344F',
  'map-label': '#A3A6B1',
};

export const COLORS = {light: lightColors, dark: darkColors};

export type ColorSchemeName = keyof typeof COLORS;

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

/** Font size and line height, in dp before the user's font scale. */
export const TEXT_SIZES = {
  title: [24, 32],
  heading: [20, 28],
  subheading: [18, 26],
  body: [16, 24],
  label: [14, 20],
  caption: [13, 18],
} as const;

export const RADII = {
  none: 0,
  tag: 8,
  button: 12,
  card: 12,
  tile: 14,
  field: 14,
  sheet: 20,
  full: 9999,
};

/** Applied through `style`: NativeWind cannot express `boxShadow` on both platforms. */
export const SHADOWS = {
  floating: {boxShadow: '0 2px 8px rgba(20, 20, 24, 0.16)'},
  pin: {boxShadow: '0 1px 3px rgba(20, 20, 24, 0.3)'},
  bar: {boxShadow: '0 -2px 12px rgba(20, 20, 24, 0.08)'},
};

export const GUTTER = 20;
export const MIN_TARGET_SIZE = 48;
