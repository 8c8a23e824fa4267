import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Raleway_700Bold,
};

const heading: TextStyle = { fontFamily: 'Raleway_700Bold', fontVariant: ['lining-nums'] };
const regular = { fontFamily: 'Inter_400Regular' };
const italic = { fontFamily: 'Inter_400Regular_Italic' };
const strong = { fontFamily: 'Inter_600SemiBold' };

export const textVariants = {
  display: { ...heading, fontSize: 36, lineHeight: 44 },
  title: { ...heading, fontSize: 28, lineHeight: 34 },
  heading: { ...heading, fontSize: 22, lineHeight: 28 },
  subheading: { ...heading, fontSize: 18, lineHeight: 24 },
  label: { ...heading, fontSize: 16, lineHeight: 22 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...strong, fontSize: 16, lineHeight: 22 },
  bodySmall: { ...regular, fontSize: 14, lineHeight: 20 },
  bodySmallStrong: { ...strong, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...strong, fontSize: 13, lineHeight: 18 },
  tag: { ...strong, fontSize: 12, lineHeight: 16 },
  scientific: { ...italic, fontSize: 14, lineHeight: 19 },
  code: { ...strong, fontSize: 26, lineHeight: 34, letterSpacing: 3 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
