import appleImage from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import doughnutImage from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import sodaImage from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRtl } from '../../../../shared/hooks/useIsRtl';
import { IllustrationTile, Text } from '../../../../shared/ui';

export function EmptyDiary() {
  const { t } = useTranslation('today');
  const tiltDegrees = useIsRtl() ? -10 : 10;
  return (
    <View className="items-center gap-1 py-7">
      <View className="mb-3 flex-row items-end">
        <View style={{ transform: [{ rotate: `${-tiltDegrees}deg` }] }}>
          <IllustrationTile source={sodaImage} size={72} tint="tintPeach" />
        </View>
        <View className="z-10 -mx-3 rounded-button bg-surface p-1">
          <IllustrationTile source={doughnutImage} size={88} tint="tintPink" />
        </View>
        <View style={{ transform: [{ rotate: `${tiltDegrees}deg` }] }}>
          <IllustrationTile source={appleImage} size={72} tint="tintGreen" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {t('emptyTitle')}
      </Text>
      <Text color="textMuted" className="text-center">
        {t('emptyBody')}
      </Text>
    </View>
  );
}
