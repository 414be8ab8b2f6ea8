import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  accent: { className: 'bg-accentSurface', color: 'accent' },
  plus: { className: 'bg-plusSurface', color: 'plus' },
  surface: { className: 'bg-surface', color: 'accent' },
} as const;

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
}

export function Tag({ label, icon, tone = 'accent' }: TagProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-0.5 ${className}`}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
