import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../../shared/ui';
import { useSugarText } from '../../../../preferences/ui/useSugarText';
import { estimateSugarGrams } from '../../../domain/estimateSugarGrams';
import type { EntryFood, EntryPortion } from '../../../domain/foodEntry';
import { useEntryFood } from '../../useEntryFood';
import { SugarFigure } from '../SugarFigure';

interface LiveEstimateProps {
  food: EntryFood | null;
  portion: EntryPortion | null;
  amountEatenPct: number;
}

/** The estimate, or the choice that it still needs. */
export function LiveEstimate({ food, portion, amountEatenPct }: LiveEstimateProps) {
  const { t } = useTranslation(['diary', 'common']);
  const formatSugar = useSugarText();
  const getEntryFood = useEntryFood();

  if (food === null || portion === null) {
    return (
      <Text variant="caption" color="textMuted">
        {t(food === null ? 'form.pickFood' : 'form.pickPortion')}
      </Text>
    );
  }

  const sugarGrams = estimateSugarGrams({ ...food, ...portion, amountEatenPct });
  const sugarText = formatSugar(sugarGrams);
  if (sugarText === null) return <Text weight="semibold">{getEntryFood(food).name}</Text>;
  return (
    <View
      accessible
      aria-label={`${t('day.sugarAmount', { sugar: sugarText })}, ${t('common:estimateLabel')}`}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <SugarFigure sugarGrams={sugarGrams} variant="title" />
        <Text variant="caption" weight="medium" color="accent">
          {t('form.sugar')}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {t('common:estimateLabel')}
      </Text>
    </View>
  );
}
