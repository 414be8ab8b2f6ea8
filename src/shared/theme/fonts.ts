import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { TextStyle } from 'react-native';
import { isLatinScript, type Language } from '../i18n/languages';

export type FontWeight = 'regular' | 'medium' | 'semibold';

export const FONT_ASSETS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

// Android selects a custom font's weight by family name only.
const POPPINS_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'Poppins_400Regular' },
  medium: { fontFamily: 'Poppins_500Medium' },
  semibold: { fontFamily: 'Poppins_600SemiBold' },
};

const SYSTEM_FONT_STYLES: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  semibold: { fontFamily: 'System', fontWeight: '700' },
};

/** Poppins has no Cyrillic, Arabic or CJK glyphs, so those languages use the system font throughout. */
export function getFontStyle(language: Language, weight: FontWeight): TextStyle {
  return (isLatinScript(language) ? POPPINS_STYLES : SYSTEM_FONT_STYLES)[weight];
}
