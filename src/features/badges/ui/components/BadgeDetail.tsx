import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { ProgressBar, Tag, Text } from '../../../../shared/ui';
import type { BadgeProgress } from '../../domain/badgeProgress';
import type { BadgeStatus } from '../useBadgeStatuses';
import { BadgeCaption } from './BadgeCaption';
import { Medallion } from './Medallion';

function ProgressRow({ value, threshold }: BadgeProgress) {
  const { t } = useTranslation('badges');
  const progressText = t('progress', { value, total: threshold });
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <View className="flex-1">
        <ProgressBar label={progressText} progress={value / threshold} />
      </View>
      <Text aria-hidden variant="caption" weight="semibold" color="accent">
        {progressText}
      </Text>
    </View>
  );
}

export function BadgeDetail({ badge, earnedDate, progress }: BadgeStatus) {
  const { t } = useTranslation('badges');
  const { formatDate } = useLocalization();
  return (
    <View className="items-center gap-3 pb-2">
      <Medallion badge={badge} size={144} isLocked={earnedDate === null} />
      <BadgeCaption badge={badge} />
      {earnedDate === null ? (
        <>
          {progress ? <ProgressRow {...progress} /> : <Tag icon={Lock} label={t('locked')} />}
          <Text variant="caption" color="textMuted" className="text-center">
            {t(`hints.${badge.group}`)}
          </Text>
        </>
      ) : (
        <Tag icon={Check} label={t('earnedOn', { date: formatDate(earnedDate, 'shortMonthDayYear') })} />
      )}
    </View>
  );
}
