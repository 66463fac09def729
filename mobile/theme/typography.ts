import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { Anuphan_700Bold } from '@expo-google-fonts/anuphan/700Bold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Anuphan_400Regular,
  Anuphan_600SemiBold,
  Anuphan_700Bold,
  Figtree_500Medium,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

type FontFamily = keyof typeof fontAssets;

/** Thai stacks vowels and tone marks, which a smaller line height clips. */
function createWordStyle(fontSize: number, fontFamily: FontFamily): TextStyle {
  return { fontSize, fontFamily, lineHeight: Math.ceil(fontSize * 1.55) };
}

/** Figtree has no Thai glyphs, so these styles are for digits only. */
function createNumberStyle(fontSize: number, fontFamily: FontFamily): TextStyle {
  return {
    fontSize,
    fontFamily,
    lineHeight: Math.ceil(fontSize * 1.2),
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  screenTitle: createWordStyle(28, 'Anuphan_700Bold'),
  title: createWordStyle(23, 'Anuphan_700Bold'),
  subtitle: createWordStyle(18, 'Anuphan_700Bold'),
  body: createWordStyle(16, 'Anuphan_400Regular'),
  bodyStrong: createWordStyle(16, 'Anuphan_600SemiBold'),
  conclusion: createWordStyle(15, 'Anuphan_600SemiBold'),
  label: createWordStyle(14, 'Anuphan_600SemiBold'),
  caption: createWordStyle(13, 'Anuphan_400Regular'),
  smallLabel: createWordStyle(12, 'Anuphan_600SemiBold'),
  mainValue: createNumberStyle(58, 'Figtree_800ExtraBold'),
  tileValue: createNumberStyle(27, 'Figtree_700Bold'),
  largeValue: createNumberStyle(19, 'Figtree_700Bold'),
  rowValue: createNumberStyle(17, 'Figtree_700Bold'),
  smallValue: createNumberStyle(14, 'Figtree_700Bold'),
  axisValue: createNumberStyle(12, 'Figtree_500Medium'),
};

export type TextVariant = keyof typeof typography;
