import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
};

/** Each weight is its own family: with `fontWeight`, Android falls back to the system font. */
export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 44, lineHeight: 52 },
  largeTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 24 },
  price: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
