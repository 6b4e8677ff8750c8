export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, button: 14, card: 20, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, primaryButton: 54 };

/** One family a weight: Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};
export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: {
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.7,
    fontFamily: fontFamilies.extrabold,
  },
  headline: {
    fontSize: 24,
    lineHeight: 31,
    letterSpacing: -0.5,
    fontFamily: fontFamilies.extrabold,
  },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: fontFamilies.extrabold },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.bold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  small: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
};
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** A screen's or sheet's header does not scroll away, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;
