import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Text } from '../../../../shared/ui';
import { SugarFigure } from './SugarFigure';

/** A heading beside a large sugar estimate. Without `sugarGrams` it is the heading alone. */
export function SugarHeading({ title, sugarGrams }: { title: string; sugarGrams: number | null }) {
  const { t } = useTranslation();
  const { formatGrams } = useLocalization();
  const isCompact = useIsCompact();

  if (sugarGrams === null) {
    return (
      <Text role="heading" variant="heading">
        {title}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, formatGrams(sugarGrams), t('estimateLabel')].join(', ')}
      className={isCompact ? '' : 'flex-row items-center gap-3'}
    >
      <View className="shrink grow">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {t('estimateLabel')}
        </Text>
      </View>
      <SugarFigure sugarGrams={sugarGrams} variant="display" />
    </View>
  );
}
