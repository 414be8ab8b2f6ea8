import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../../shared/hooks/useAppNavigation';
import { Icon, Illustration, Option, Text, Touchable } from '../../../../../shared/ui';
import { selectFoodsById } from '../../../../catalog/application/foodSelectors';
import type { Food } from '../../../../catalog/domain/food';
import { getFoodImage } from '../../../../catalog/ui/foodImages';
import { selectLatestFoods } from '../../../application/recentFoodSelectors';
import { ChipRow } from '../ChipRow';

/** Offered until the user has recent foods. */
const COMMON_FOOD_IDS = ['cola', 'milk-chocolate', 'chocolate-chip-cookie', 'ice-cream', 'latte', 'apple'];
const CHIP_CLASS = 'min-h-12 flex-row items-center gap-2 rounded-chip px-3.5 py-1.5';

interface FoodFieldProps {
  selectedFood: Food | undefined;
  onPick: (foodId: string) => void;
}

export const FoodField = memo(function FoodField({ selectedFood, onPick }: FoodFieldProps) {
  const { t } = useTranslation('diary');
  const navigation = useAppNavigation();
  const foodsById = useAppSelector(selectFoodsById);
  const latestFoods = useAppSelector(selectLatestFoods);
  const offeredFoods =
    latestFoods.length > 0 ? latestFoods : COMMON_FOOD_IDS.flatMap((id) => foodsById.get(id) ?? []);
  // A food that was picked elsewhere goes first, where it shows without scrolling. A pressed chip stays in place.
  const [pressedFoodId, setPressedFoodId] = useState<string>();
  const isPickedElsewhere = selectedFood !== undefined && selectedFood.id !== pressedFoodId;
  const [leadingFood, setLeadingFood] = useState<Food>();
  if (isPickedElsewhere && selectedFood !== leadingFood) setLeadingFood(selectedFood);
  const foods = leadingFood
    ? [leadingFood, ...offeredFoods.filter(({ id }) => id !== leadingFood.id)]
    : offeredFoods;

  return (
    <View className="gap-2">
      <Text role="heading" weight="semibold">
        {t('form.food')}
      </Text>
      <ChipRow key={leadingFood?.id}>
        <Touchable
          label={t('form.search')}
          className={`${CHIP_CLASS} border border-border bg-surface`}
          onPress={() => navigation.navigate('FoodPicker')}
        >
          <Icon icon={Search} size={20} />
          <Text weight="medium">{t('form.search')}</Text>
        </Touchable>
        {foods.map((food) => (
          <Option
            key={food.id}
            label={food.name}
            isSelected={food.id === selectedFood?.id}
            className={CHIP_CLASS}
            onSelect={() => {
              setPressedFoodId(food.id);
              onPick(food.id);
            }}
          >
            <Illustration source={getFoodImage(food.imageKey)} size={26} />
            <Text weight="medium">{food.name}</Text>
          </Option>
        ))}
      </ChipRow>
    </View>
  );
});
