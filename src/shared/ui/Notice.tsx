import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { className: 'bg-accentSurface', color: 'accent', icon: Info },
  error: { className: 'bg-dangerSurface', color: 'danger', icon: CircleAlert },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  /** A small button. */
  children?: ReactNode;
}

/** A message that stays in the layout. The screen reader announces it. */
export function Notice({ text, tone = 'info', children }: NoticeProps) {
  const { className, color, icon } = TONES[tone];
  useAnnouncement(text);
  return (
    <View className={`flex-row gap-2.5 rounded-chip p-3 ${className}`}>
      <Icon icon={icon} size={18} color={color} />
      <View className="flex-1 items-start gap-2">
        <Text variant="caption" className="self-stretch">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
