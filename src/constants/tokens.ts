const DARK_COLORS = {
  background: '#1A0E1B',
  backgroundTint: '#34163A',
  card: '#241328',
  control: '#2E1930',
  border: '#3F2640',
  foreground: '#FDF2F8',
  muted: '#C9A9BA',
  accent: '#FF5CA0',
  accentFill: '#DB2777',
  onFill: '#FFFFFF',
  board: '#C084FC',
  success: '#4ADE80',
  warning: '#FDBA74',
  danger: '#FF9B9B',
  dangerFill: '#C62828',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#FFF7FB',
  backgroundTint: '#FFE1F0',
  card: '#FFFFFF',
  control: '#FFF0F7',
  border: '#F3D9E7',
  foreground: '#2A1220',
  muted: '#6B4A5C',
  accent: '#BE185D',
  accentFill: '#BE185D',
  onFill: '#FFFFFF',
  board: '#6D28D9',
  success: '#166534',
  warning: '#9A3412',
  danger: '#BA1A1A',
  dangerFill: '#BA1A1A',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Fills that carry white text in both color schemes. */
export const BRAND_GRADIENT = ['#DB2777', '#6D28D9'] as const;
export const AVATAR_COLORS = ['#6D28D9', '#0E7490', '#BE185D', '#047857', '#B45309', '#4338CA'];

export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
};

export const CARD_RADIUS = 22;
export const SCREEN_PADDING = 20;
export const TAB_BAR_HEIGHT = 68;
