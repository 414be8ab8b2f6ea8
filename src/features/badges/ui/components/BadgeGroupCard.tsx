import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../../shared/ui';
import type { BadgeGroup } from '../../domain/badges';
import type { BadgeStatus } from '../useBadgeStatuses';
import { BadgeCell } from './BadgeCell';

const COLUMN_COUNT = 3;

interface BadgeGroupCardProps {
  group: BadgeGroup;
  statuses: readonly BadgeStatus[];
  onSelect: (badgeId: string) => void;
}

export function BadgeGroupCard({ group, statuses, onSelect }: BadgeGroupCardProps) {
  const { t } = useTranslation('badges');
  const earnedCount = statuses.filter((status) => status.earnedDate !== null).length;
  return (
    <Card className="gap-3 px-2 py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2">
        <Text role="heading" variant="heading" className="shrink">
          {t(`groups.${group}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('progress', { value: earnedCount, total: statuses.length })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-4">
        {statuses.map((status, index) => (
          <BadgeCell
            key={status.badge.id}
            status={status}
            isAlone={index === statuses.length - 1 && index % COLUMN_COUNT === 0}
            onPress={() => onSelect(status.badge.id)}
          />
        ))}
      </View>
    </Card>
  );
}
