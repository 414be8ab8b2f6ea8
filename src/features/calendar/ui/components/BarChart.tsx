import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Card, Illustration, Text } from '../../../../shared/ui';
import { Bar, type BarTone } from './Bar';

export interface ChartRow {
  name: string;
  detail?: string;
  image?: number;
  value: number;
  valueText: string;
  /** Replaces `valueText` for the screen reader. */
  valueLabel?: string;
  tone: BarTone;
}

interface BarChartProps {
  title: string;
  /** One sentence that says what the bars show. */
  summary: string;
  rows: readonly ChartRow[];
}

export function BarChart({ title, summary, rows }: BarChartProps) {
  const isCompact = useIsCompact();
  const maxValue = Math.max(...rows.map((row) => row.value));
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          aria-label={[row.name, row.detail, row.valueLabel ?? row.valueText].filter(Boolean).join(', ')}
          className="flex-row items-center gap-3"
        >
          {row.image !== undefined && !isCompact && <Illustration source={row.image} size={30} />}
          <View className="flex-1 gap-1">
            <View className={`flex-row items-end justify-between gap-x-3 ${isCompact ? 'flex-wrap' : ''}`}>
              <View className="shrink">
                <Text variant="caption">{row.name}</Text>
                {row.detail && (
                  <Text variant="caption" color="textMuted">
                    {row.detail}
                  </Text>
                )}
              </View>
              <Text variant="caption" weight="semibold" className="shrink-0">
                {row.valueText}
              </Text>
            </View>
            {/* A single bar compares nothing, and its full width would suggest a limit. */}
            {rows.length > 1 && <Bar value={row.value} maxValue={maxValue} tone={row.tone} />}
          </View>
        </View>
      ))}
    </Card>
  );
}
