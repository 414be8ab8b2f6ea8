import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { Card, Text } from '../../../../../shared/ui';
import { findCategory } from '../../../../catalog/domain/categories';
import { selectAreNumbersHidden } from '../../../../preferences/application/preferencesSlice';
import type { FoodEntry } from '../../../domain/foodEntry';

const DATASET_NAMES: Record<string, string> = {
  FNDDS: 'USDA FNDDS 2021–2023',
  SR28: 'USDA Standard Reference 28',
  'SWISS5.3': 'Swiss Food Composition Database 5.3',
  MEXT2023: 'MEXT Standard Tables of Food Composition in Japan 2023',
};

export function EstimateExplanation({ entry }: { entry: FoodEntry }) {
  const { t } = useTranslation('diary');
  const { formatGrams, formatPercent } = useLocalization();
  if (useAppSelector(selectAreNumbersHidden)) return null;

  const source = findCategory(entry.categoryId)?.source;
  return (
    <Card className="gap-1.5 p-4">
      <Text role="heading" weight="semibold">
        {t('detail.estimateTitle')}
      </Text>
      <Text>
        {t('detail.formula', {
          sugar: formatGrams(entry.sugarPer100g),
          portion: formatGrams(entry.portionGrams),
          percent: formatPercent(entry.amountEatenPct),
          total: formatGrams(entry.sugarGrams),
        })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('form.disclaimer')}
      </Text>
      {(source ?? entry.customFoodName) && (
        <Text variant="caption" color="textMuted">
          {source
            ? t('detail.source', { dataset: DATASET_NAMES[source.dataset] ?? source.dataset, id: source.id })
            : t('detail.customSource')}
        </Text>
      )}
    </Card>
  );
}
