import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ProgressBar, Sheet, StatusBarBackdrop, TabHeader, Text } from '../../../../shared/ui';
import { BADGE_GROUPS } from '../../domain/badges';
import { BadgeDetail } from '../components/BadgeDetail';
import { BadgeGroupCard } from '../components/BadgeGroupCard';
import { CheckInTotals } from '../components/CheckInTotals';
import { useBadgeStatuses } from '../useBadgeStatuses';

export function BadgesScreen() {
  const { t } = useTranslation(['badges', 'common']);
  const statuses = useBadgeStatuses();
  // The id outlives `isVisible`, so that the sheet does not empty while it fades out.
  const [detail, setDetail] = useState({ badgeId: '', isVisible: false });
  const detailStatus = statuses.find((status) => status.badge.id === detail.badgeId);
  const closeDetail = () => setDetail({ ...detail, isVisible: false });

  const earnedCount = statuses.filter((status) => status.earnedDate !== null).length;
  const earnedText = t('earnedCount', { value: earnedCount, total: statuses.length });

  return (
    <View className="flex-1 bg-background">
      <ScrollView>
        <TabHeader title={t('common:tabs.Badges')}>
          <Text aria-hidden variant="caption" color="onHeaderMuted" className="-mt-2">
            {earnedText}
          </Text>
          <ProgressBar tone="onHeader" label={earnedText} progress={earnedCount / statuses.length} />
        </TabHeader>
        <View className="gap-3 px-5 pb-10 pt-4">
          <CheckInTotals />
          {BADGE_GROUPS.map((group) => (
            <BadgeGroupCard
              key={group}
              group={group}
              statuses={statuses.filter((status) => status.badge.group === group)}
              onSelect={(badgeId) => setDetail({ badgeId, isVisible: true })}
            />
          ))}
          <Text variant="caption" color="textMuted" className="px-4 text-center">
            {t('footnote')}
          </Text>
        </View>
      </ScrollView>
      <StatusBarBackdrop />
      <Sheet isVisible={detail.isVisible} onClose={closeDetail}>
        {detailStatus && <BadgeDetail {...detailStatus} />}
        <Button variant="soft" label={t('common:actions.done')} onPress={closeDetail} />
      </Sheet>
    </View>
  );
}
