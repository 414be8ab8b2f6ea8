import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { IllustrationTile, Text } from '../../../../shared/ui';

interface StepLayoutProps {
  image: number;
  title: string;
  body?: string;
  children: ReactNode;
}

export function StepLayout({ image, title, body, children }: StepLayoutProps) {
  const isCompact = useIsCompact();
  useAnnouncement(title);
  return (
    <View className="gap-5 px-5 pb-3 pt-6">
      <View className="items-center gap-1">
        {!isCompact && <IllustrationTile source={image} size={96} tint="accentSurface" isRound />}
        <Text role="heading" variant="title" className={isCompact ? 'text-center' : 'mt-3 text-center'}>
          {title}
        </Text>
        {body && (
          <Text color="textMuted" className="text-center">
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
