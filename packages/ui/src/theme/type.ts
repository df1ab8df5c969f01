import type { TextStyle } from 'react-native';

export const FONTS = { serif: 'SourceSerif4_600SemiBold', italic: 'SourceSerif4_400Regular_Italic' } as const;

const figures: TextStyle = { fontFamily: FONTS.serif, fontVariant: ['tabular-nums'] };

export const TYPE = {
  hero: { ...figures, fontSize: 44, lineHeight: 52, letterSpacing: -0.8 },
  figure: { ...figures, fontSize: 25, lineHeight: 31, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 37, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  place: { fontFamily: FONTS.italic, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700', letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
