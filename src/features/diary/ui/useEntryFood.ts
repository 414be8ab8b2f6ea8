import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { selectFoodsById } from '../../catalog/application/foodSelectors';
import { getFoodImage } from '../../catalog/ui/foodImages';
import type { EntryFood } from '../domain/foodEntry';

/** Returns a function that gives the name and picture of an entry's food. An own food keeps its name as logged. */
export function useEntryFood() {
  const { t } = useTranslation('catalog');
  const foodsById = useAppSelector(selectFoodsById);
  return ({ categoryId, customFoodName }: Pick<EntryFood, 'categoryId' | 'customFoodName'>) => {
    const food = foodsById.get(categoryId);
    return {
      name: customFoodName ?? food?.name ?? t('unknownFood'),
      image: getFoodImage(food?.imageKey ?? 'plate'),
    };
  };
}
