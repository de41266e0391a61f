import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
