import labelImage from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { Button, Screen, StatusView, Text } from '../../../../shared/ui';
import { selectCustomFoods } from '../../application/customFoodsSlice';
import type { CustomFood } from '../../domain/customFood';
import { toFood } from '../../domain/food';
import { FoodRow } from '../components/FoodRow';

export function CustomFoodsScreen({ navigation }: ScreenProps<'CustomFoods'>) {
  const { t } = useTranslation('catalog');
  const foods = useAppSelector(selectCustomFoods);
  const archivedFoods = foods.filter((food) => food.isArchived);

  function renderRow(food: CustomFood) {
    return (
      <FoodRow
        key={food.id}
        food={toFood(food)}
        onPress={(foodId) => navigation.navigate('CustomFoodForm', { foodId })}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button icon={Plus} label={t('add')} onPress={() => navigation.navigate('CustomFoodForm')} />}
    >
      {foods.length === 0 ? (
        <StatusView image={labelImage} tint="tintYellow" title={t('emptyTitle')} body={t('emptyBody')} />
      ) : (
        <View>
          {foods.filter((food) => !food.isArchived).map(renderRow)}
          {archivedFoods.length > 0 && (
            <Text role="heading" weight="semibold" className="pb-1 pt-4">
              {t('archived')}
            </Text>
          )}
          {archivedFoods.map(renderRow)}
        </View>
      )}
    </Screen>
  );
}
