import sandwichImage from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Button, Card, IllustrationTile, Text } from '../../../../shared/ui';
import { OUTCOME_IMAGES, REASON_IMAGES } from '../../../diary/ui/cravingImages';
import { FlowScreen } from '../components/FlowScreen';

const TIPS = [
  { id: 'plate', image: REASON_IMAGES.hunger, tint: 'tintPeach' },
  { id: 'snack', image: sandwichImage, tint: 'tintGreen' },
  { id: 'sweet', image: OUTCOME_IMAGES.usual, tint: 'tintPink' },
] as const;

export function RegularMealScreen({ navigation, route }: ScreenProps<'RegularMeal'>) {
  const { t } = useTranslation(['cravings', 'diary', 'skills']);
  const isCompact = useIsCompact();
  return (
    <FlowScreen
      step={2}
      title={t('meal.title')}
      subtitle={t('meal.summary')}
      footer={
        <Button
          label={t('skills:readyToChoose')}
          onPress={() => navigation.navigate('CravingOutcome', route.params)}
        />
      }
    >
      {TIPS.map(({ id, image, tint }) => (
        <Card key={id} accessible className={`gap-3 p-4 ${isCompact ? '' : 'flex-row'}`}>
          <IllustrationTile source={image} tint={tint} />
          <View className="shrink gap-0.5">
            <Text weight="semibold">{t(`meal.tips.${id}.title`)}</Text>
            <Text color="textMuted">{t(`meal.tips.${id}.body`)}</Text>
          </View>
        </Card>
      ))}
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t('meal.outcomeHint', { outcome: t('diary:outcomes.alternative') })}
      </Text>
    </FlowScreen>
  );
}
