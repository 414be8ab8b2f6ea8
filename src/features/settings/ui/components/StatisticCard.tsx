import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import type { ColorName } from '../../../../shared/theme/tokens';
import { Card, IllustrationTile, Spinner, Text } from '../../../../shared/ui';

interface StatisticCardProps {
  image: number;
  tint: ColorName;
  label: string;
  /** Null while it is loading. */
  value: string | null;
}

export function StatisticCard({ image, tint, label, value }: StatisticCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Card
      accessible
      aria-label={`${label}, ${value ?? t('loading')}`}
      className={`p-4 ${isCompact ? 'w-full' : 'grow basis-2/5'}`}
    >
      <View className={isCompact ? 'mb-1 flex-row items-center gap-3' : 'gap-2'}>
        <IllustrationTile source={image} size={44} tint={tint} />
        <View className="min-h-9 shrink items-start justify-center">
          {value === null ? <Spinner /> : <Text variant="title">{value}</Text>}
        </View>
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}
