import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { IllustrationTile, Text } from '../../../../shared/ui';
import type { Craving } from '../../domain/craving';
import { REASON_IMAGES } from '../cravingImages';

/** A resolved craving. It looks the same for all four outcomes. */
export function CravingRow({ craving }: { craving: Craving }) {
  const { t } = useTranslation('diary');
  const { formatTime, joinDetails } = useLocalization();
  const title = t('day.craving', { reason: t(`reasons.${craving.reasonId}`) });
  const details = [formatTime(craving.localTime), craving.outcome && t(`outcomes.${craving.outcome}`)];
  return (
    <View
      accessible
      aria-label={[title, ...details].join(', ')}
      className="flex-row items-center gap-3 py-1.5"
    >
      <View className="w-16 items-center">
        <IllustrationTile source={REASON_IMAGES[craving.reasonId]} size={48} tint="cravingSurface" isRound />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(details)}
        </Text>
      </View>
    </View>
  );
}
