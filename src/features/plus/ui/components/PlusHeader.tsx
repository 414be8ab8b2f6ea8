import gem from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill, Icon, Illustration, Text } from '../../../../shared/ui';

const BENEFITS = ['skills', 'calendar', 'badge'] as const;

export function PlusHeader() {
  const { t } = useTranslation('plus');
  return (
    <View className="items-center gap-1 overflow-hidden rounded-b-sheet px-5 pb-5 pt-3">
      <GradientFill name="plusHeader" isVertical />
      <Illustration source={gem} size={72} />
      <Text role="heading" variant="title" color="onPlusHeader" className="text-center">
        {t('title')}
      </Text>
      <View className="mt-2 max-w-full gap-1.5">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-2.5">
            <Icon icon={Check} size={18} color="onPlusHeader" />
            <Text color="onPlusHeader" className="shrink">
              {t(`benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
