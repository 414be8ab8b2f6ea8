import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Button, Card, Illustration, Text } from '../../../../shared/ui';
import { selectLongestStreak, selectStreak } from '../../application/streakSelectors';
import { findNextMilestone } from '../../domain/milestones';
import { useCheckIn } from '../useCheckIn';
import { RecentCheckIns } from './RecentCheckIns';

function useStreakHint(streak: number): string {
  const { t } = useTranslation(['streak', 'common']);
  const milestone = findNextMilestone(streak);
  const isBadgeAhead = useAppSelector(
    (state) => milestone !== undefined && milestone > selectLongestStreak(state),
  );
  const hasStreakEnded = useAppSelector((state) => streak === 0 && selectLongestStreak(state) > 0);
  if (hasStreakEnded) return t('zeroDays', { value: streak });
  if (streak === 0 || milestone === undefined) return t('common:quickActions.checkInHint');
  return t(isBadgeAhead ? 'nextBadge' : 'nextMilestone', { count: milestone });
}

export function StreakCard() {
  const { t } = useTranslation(['streak', 'common']);
  const isCompact = useIsCompact();
  const streak = useAppSelector(selectStreak);
  const hint = useStreakHint(streak);
  const { isCheckedIn, checkIn } = useCheckIn();

  return (
    <Card className="gap-3 p-4">
      <View className={isCompact ? 'gap-3' : 'flex-row flex-wrap items-center gap-2'}>
        <View accessible className={`flex-row items-center gap-2 ${isCompact ? '' : 'grow-[100] basis-44'}`}>
          {!isCompact && <Illustration source={streak === 0 ? seedling : fire} size={44} />}
          <View className="flex-1">
            <Text variant="heading">{streak === 0 ? t('start') : t('length', { count: streak })}</Text>
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          </View>
        </View>
        <Button
          size="small"
          className="grow"
          variant={isCheckedIn ? 'soft' : 'primary'}
          label={isCheckedIn ? t('checkedIn') : t('common:actions.checkIn')}
          isDisabled={isCheckedIn}
          onPress={checkIn}
        />
      </View>
      <RecentCheckIns />
    </Card>
  );
}
