import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_400Regular_Italic } from '@expo-google-fonts/tinos/400Regular_Italic';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Tinos_400Regular, Tinos_400Regular_Italic, Tinos_700Bold };

export const SERIF_FONTS = {
  regular: 'Tinos_400Regular',
  italic: 'Tinos_400Regular_Italic',
  bold: 'Tinos_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** The serif variants are for the wordmark and for words quoted from the record. */
export const TEXT_VARIANTS = StyleSheet.create({
  wordmark: { fontFamily: SERIF_FONTS.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  quote: { fontFamily: SERIF_FONTS.regular, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: SERIF_FONTS.regular, fontSize: 19, lineHeight: 27.5 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
