import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Card, Text } from '../../../../shared/ui';
import type { BadgeGroup } from '../../domain/badges';
import type { BadgeStatus } from '../useBadgeStatuses';
import { BadgeCell } from './BadgeCell';

function useColumnCount() {
  const hasNarrowColumns = useHasNarrowColumns();
  if (useIsCompact()) return 1;
  return hasNarrowColumns ? 2 : 3;
}

interface BadgeGroupCardProps {
  group: BadgeGroup;
  statuses: readonly BadgeStatus[];
  onSelect: (badgeId: string) => void;
}

export function BadgeGroupCard({ group, statuses, onSelect }: BadgeGroupCardProps) {
  const { t } = useTranslation('badges');
  const columnCount = useColumnCount();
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
            columnCount={index === statuses.length - 1 && index % columnCount === 0 ? 1 : columnCount}
            onPress={() => onSelect(status.badge.id)}
          />
        ))}
      </View>
    </Card>
  );
}
