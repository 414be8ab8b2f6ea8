import waveImage from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { GradientFill, Illustration, Text, Touchable } from '../../../../shared/ui';

const ACTIONS = [
  {
    route: 'LogFood',
    labelKey: 'actions.logFood',
    image: cameraImage,
    gradient: 'primary',
    color: 'onPrimary',
  },
  {
    route: 'CravingReason',
    labelKey: 'actions.haveCraving',
    image: waveImage,
    gradient: 'craving',
    color: 'onCraving',
  },
] as const;

export function MainActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  return (
    <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
      {ACTIONS.map(({ route, labelKey, image, gradient, color }) => (
        <Touchable
          key={route}
          label={t(labelKey)}
          className={`gap-2 overflow-hidden rounded-card p-4 ${isCompact ? 'flex-row items-center' : 'flex-1'}`}
          onPress={() => navigation.navigate(route)}
        >
          <GradientFill name={gradient} />
          <Illustration source={image} size={40} />
          <Text weight="semibold" color={color} className="shrink">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
