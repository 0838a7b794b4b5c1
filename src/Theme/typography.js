import { font } from './textScale';

/** @import { TextStyle } from 'react-native' */

/** @satisfies {Record<string, TextStyle>} */
export const typography = {
  // These two are held to a share of the window's width, so that at any text size "3,650" stays
  // on one line and a title's words stay whole.
  display: { ...font(96, 1.05, 0.25), fontWeight: '700', letterSpacing: -2 },
  title: { ...font(26, 1.2, 0.15), fontWeight: '700', letterSpacing: -0.4 },
  heading: { ...font(20, 1.25), fontWeight: '700', letterSpacing: -0.2 },
  subheading: { ...font(16, 1.35), fontWeight: '600' },
  body: { ...font(16, 1.4), fontWeight: '400' },
  small: { ...font(14, 1.4), fontWeight: '400' },
  caption: { ...font(12, 1.35), fontWeight: '400' },
};
