import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#E8ECE8',
  surface: '#FFFFFF',
  surfaceInset: '#F2F5F2',
  /** The track of a segmented control, and the selected tab. */
  track: '#D8DEDA',
  border: '#D3DAD5',
  scrim: '#0C121399',
  text: '#101819',
  textSecondary: '#3C494A',
  textTertiary: '#596665',
  /** Text on a `text` or data-colored fill. */
  textInverse: '#FFFFFF',
  nutrition: '#25736A',
  training: '#AE4926',
  body: '#3A6994',
  intake: '#85621C',
  success: '#2A7546',
  warning: '#8F5F00',
  danger: '#B3261E',
  mapNeutral: '#D3DAD5',
  mapSuccess: '#6DB38A',
  mapWarning: '#E2AE4A',
  mapDanger: '#D0594B',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0C1213',
  surface: '#172021',
  surfaceInset: '#1F2A2B',
  track: '#1F2A2B',
  border: '#2C393A',
  scrim: '#000000B3',
  text: '#EEF2EF',
  textSecondary: '#BCC7C4',
  textTertiary: '#93A19F',
  textInverse: '#101819',
  nutrition: '#5CC4B4',
  training: '#F08A62',
  body: '#82B3E0',
  intake: '#DDB55F',
  success: '#63C48A',
  warning: '#E9B44C',
  danger: '#FF8A80',
  mapNeutral: '#465556',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const HERO_GRADIENT = ['#1F3032', '#0E1617'] as const;

export const GUTTER = 16;
export const CARD_PADDING = 14;
export const TOUCH_TARGET = 44;
export const RADII = { card: 14, control: 12, sheet: 22, round: 999 };
export const DURATIONS_MS = { fast: 120, medium: 200, slow: 350 };

const titleFont = { fontFamily: 'SpaceGrotesk_600SemiBold' };
const numberFont: TextStyle = { fontFamily: 'SpaceGrotesk_700Bold', fontVariant: ['tabular-nums'] };
const capitalsFont: TextStyle = { fontFamily: 'Archivo_700Bold', textTransform: 'uppercase' };

export const TEXT_STYLES = {
  titleLarge: { ...titleFont, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { ...titleFont, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  titleSmall: { ...titleFont, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  numberHero: { ...numberFont, fontSize: 44, lineHeight: 50, letterSpacing: -1.8 },
  numberLarge: { ...numberFont, fontSize: 30, lineHeight: 36, letterSpacing: -1.2 },
  number: { ...numberFont, fontSize: 24, lineHeight: 30, letterSpacing: -0.8 },
  numberSmall: { ...numberFont, ...titleFont, fontSize: 16, lineHeight: 21, letterSpacing: -0.3 },
  overline: { ...capitalsFont, fontSize: 11, lineHeight: 15, letterSpacing: 1.1 },
  button: { ...capitalsFont, fontSize: 12.5, lineHeight: 17, letterSpacing: 1.1 },
  body: { fontFamily: 'DMSans_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'DMSans_500Medium', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'DMSans_500Medium', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'DMSans_400Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'DMSans_500Medium', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Returns the six-digit `hexColor` at `opacity`, for tints behind icons, badges and bars. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
