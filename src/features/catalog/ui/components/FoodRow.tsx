import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Chevron, IllustrationTile, Text, Touchable } from '../../../../shared/ui';
import { useSugarText } from '../../../preferences/ui/useSugarText';
import type { Food } from '../../domain/food';
import { getFoodImage } from '../foodImages';

interface FoodRowProps {
  food: Food;
  onPress: (foodId: string) => void;
}

export const FoodRow = memo(function FoodRow({ food, onPress }: FoodRowProps) {
  const { t } = useTranslation('catalog');
  const isCompact = useIsCompact();
  const sugarText = useSugarText()(food.sugarPer100g);
  const sugarContent = sugarText === null ? undefined : t('sugarContent', { sugar: sugarText });
  return (
    <Touchable
      label={food.name}
      accessibilityHint={sugarContent}
      className="my-1 flex-row items-center gap-3 rounded-button bg-surface p-2 pe-3"
      onPress={() => onPress(food.id)}
    >
      {!isCompact && <IllustrationTile source={getFoodImage(food.imageKey)} size={48} />}
      <View className="flex-1">
        <Text weight="medium">{food.name}</Text>
        {sugarContent && (
          <Text variant="caption" color="textMuted">
            {sugarContent}
          </Text>
        )}
      </View>
      {!isCompact && <Chevron />}
    </Touchable>
  );
});
