import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useIsRtl } from '../hooks/useIsRtl';
import { useLocalization } from '../i18n/LocalizationProvider';
import { getFontStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
}

/** An undecorated input in the app's font and colours. */
export function TextInput({ label, className = '', ...props }: TextInputProps) {
  const { language } = useLocalization();
  const { colors, colorScheme } = useTheme();
  // Unlike Text, an input's alignment is physical and does not follow the layout direction.
  const textAlign = useIsRtl() ? 'right' : 'left';
  return (
    <NativeTextInput
      aria-label={label}
      className={`min-h-11 min-w-0 flex-1 px-0 py-2.5 text-body text-text ${className}`}
      style={[getFontStyle(language, 'regular'), { textAlign }]}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
