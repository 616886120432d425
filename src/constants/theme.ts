import type { TextStyle } from 'react-native';

export const colors = {
  background: '#090A0E',
  surface: '#14161D',
  surfaceRaised: '#1D212B',
  /** The tab bar and sheets. */
  surfaceSunken: '#0F1116',
  /** Controls on top of a glow or the camera image. */
  surfaceTranslucent: 'rgba(255, 255, 255, 0.09)',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  textPrimary: '#F5F7FB',
  textSecondary: '#A3A9B8',
  /** Text on an accent, chase or white fill. */
  textInverse: '#06101D',
  accent: '#55A8FF',
  accentGlow: '#1F6FE0',
  treasureHunt: '#FFCB57',
  superTreasureHunt: '#FF5F6D',
  positive: '#62E6B0',
  negative: '#FF8A94',
  looseSeries: '#C59BFF',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  screen: 18,
} as const;

export const radii = { image: 12, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, icon: 20 } as const;

/** The values are PostScript names, which are also the font file names. */
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  priceLarge: {
    fontFamily: fonts.monoBold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -1.5,
  },
  price: {
    fontFamily: fonts.monoBold,
    fontSize: 21,
    lineHeight: 28,
    letterSpacing: -0.8,
  },
  priceSmall: { fontFamily: fonts.monoBold, fontSize: 15, lineHeight: 21 },
  code: { fontFamily: fonts.monoBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns the six-digit `hexColor` with `opacity` (0 to 1) as its alpha. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
