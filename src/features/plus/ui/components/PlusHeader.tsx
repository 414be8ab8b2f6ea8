import gem from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import typography from '../../../../shared/theme/typography.json';
import { GradientFill, Icon, Illustration, Text } from '../../../../shared/ui';

const BENEFITS = ['skills', 'calendar', 'badge'] as const;
/** Below this window height, in points at a font scale of 1, the header shrinks to leave room for the plans. */
const MIN_REGULAR_HEIGHT = 700;

export function PlusHeader() {
  const { t } = useTranslation('plus');
  const { height, fontScale } = useWindowDimensions();
  const isCondensed = height / fontScale < MIN_REGULAR_HEIGHT;
  const benefitVariant = isCondensed ? 'caption' : 'body';
  const { lineHeight, maxScale } = typography[benefitVariant];
  return (
    <View className="items-center gap-1 overflow-hidden rounded-b-sheet px-5 pb-5 pt-3">
      <GradientFill name="plusHeader" isVertical />
      <Illustration source={gem} size={isCondensed ? 44 : 72} />
      <Text role="heading" variant="title" color="onPlusHeader" className="text-center">
        {t('title')}
      </Text>
      <View className="mt-2 max-w-full gap-1.5">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2.5">
            {/* One line high, so that the tick stays beside the first line of a wrapped benefit. */}
            <View className="justify-center" style={{ height: lineHeight * Math.min(fontScale, maxScale) }}>
              <Icon icon={Check} size={18} color="onPlusHeader" />
            </View>
            <Text variant={benefitVariant} color="onPlusHeader" className="shrink">
              {t(`benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
