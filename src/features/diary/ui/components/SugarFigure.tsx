import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import typography from '../../../../shared/theme/typography.json';
import { Text } from '../../../../shared/ui';

/** A large figure with a small unit. Its colour is the same for every amount. */
export function SugarFigure({ sugarGrams, variant }: { sugarGrams: number; variant: 'display' | 'title' }) {
  const { formatNumber, formatGrams } = useLocalization();
  const figure = formatNumber(sugarGrams);
  const [prefix, suffix] = formatGrams(sugarGrams).split(figure);
  return (
    <Text variant={variant} color="accent" className="shrink-0">
      {prefix}
      {figure}
      <Text variant="heading" color="accent" style={{ lineHeight: typography[variant].lineHeight }}>
        {suffix}
      </Text>
    </Text>
  );
}
