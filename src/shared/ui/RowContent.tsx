import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 py-2.5';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Puts the icon on a pastel square. */
  tint?: ColorName;
  isDestructive?: boolean;
}

export function getRowLabel({ title, value, subtitle }: RowContentProps): string {
  return [title, value, subtitle].filter(Boolean).join(', ');
}

/** The icon and texts that list rows and switch rows share. */
export function RowContent({ title, subtitle, value, icon, tint, isDestructive }: RowContentProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && !isCompact && (
        <View className={tint && 'rounded-xl p-2'} style={tint && { backgroundColor: colors[tint] }}>
          <Icon icon={icon} size={20} color={tint ? color : 'textMuted'} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={color} className="max-w-full shrink">
            {title}
          </Text>
          {value && (
            <Text color="textMuted" className="max-w-full shrink">
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}
