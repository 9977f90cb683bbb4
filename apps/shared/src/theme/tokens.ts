import type { TextStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const radii = { control: 12, card: 20, pill: 999 };

/** One family per weight: each name is both the Android asset name and the iOS PostScript name. */
export const fontFamilies = {
  regular: 'Vazirmatn-Regular',
  semibold: 'Vazirmatn-SemiBold',
  bold: 'Vazirmatn-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 56 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 42 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 36 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 28 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
