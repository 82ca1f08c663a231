import type { TextStyle } from 'react-native';

/** Select a weight by family, never by `fontWeight`: Android would fall back to the system font. */
export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  extraBold: 'PretendardStd-ExtraBold',
};

/** Text in a header, a footer or an overlay does not scroll, so it must leave room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.3 },
  largeBody: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20, letterSpacing: -0.2 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  groupLabel: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** The largest font scale that fits the fixed height of Paper's single-line input. */
export const MAX_SINGLE_LINE_FONT_SCALE = 2;
