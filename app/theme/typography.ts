import type { TextStyle } from 'react-native';

// Each weight is its own family: Android finds a font by file name, iOS by PostScript name.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  display: 'Fraunces-SemiBold',
};

export const TEXT_VARIANTS = {
  largeTitle: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 30 },
  largeNumber: { fontFamily: FONTS.semiBold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  number: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  detailMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  groupLabel: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
