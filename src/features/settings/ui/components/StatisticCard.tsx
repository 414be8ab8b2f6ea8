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
      <IllustrationTile source={image} size={44} tint={tint} />
      <View className="mt-2 min-h-9 items-start justify-center">
        {value === null ? <Spinner /> : <Text variant="title">{value}</Text>}
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}
