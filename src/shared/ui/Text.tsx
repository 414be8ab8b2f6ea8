import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { isRtlLanguage } from '../i18n/languages';
import { useLocalization } from '../i18n/LocalizationProvider';
import { getFontStyle, type FontWeight } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import typography from '../theme/typography.json';

const VARIANTS = {
  display: { className: 'text-display', weight: 'semibold' },
  title: { className: 'text-title', weight: 'semibold' },
  heading: { className: 'text-heading', weight: 'semibold' },
  /** The title of a top bar, which scales as little as the system's own. */
  navigation: { className: 'text-navigation', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  /** Tab labels do not scale, as in the system's tab bars. */
  tab: { className: 'text-tab', weight: 'medium' },
  /** For cells of a fixed width, such as calendar days. */
  micro: { className: 'text-micro', weight: 'medium' },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  className = '',
  style,
  ...props
}: TextProps) {
  const { language } = useLocalization();
  const { colors } = useTheme();
  const variantStyle = VARIANTS[variant];
  return (
    <NativeText
      className={`${variantStyle.className} ${className}`}
      // Large styles scale less than body text, as they do in the system's own apps.
      maxFontSizeMultiplier={typography[variant].maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[
        getFontStyle(language, weight ?? variantStyle.weight),
        { color: colors[color], writingDirection: isRtlLanguage(language) ? 'rtl' : 'ltr' },
        style,
      ]}
      {...props}
    />
  );
}
