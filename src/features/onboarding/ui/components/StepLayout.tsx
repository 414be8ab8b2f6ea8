import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { IllustrationTile, Text } from '../../../../shared/ui';
import { useIsCondensed } from '../useIsCondensed';

interface StepLayoutProps {
  image: number;
  title: string;
  body?: string;
  children: ReactNode;
}

export function StepLayout({ image, title, body, children }: StepLayoutProps) {
  const isCondensed = useIsCondensed();
  useAnnouncement(title);
  return (
    <View className="gap-5 px-5 pb-3 pt-6">
      <View className="items-center gap-1">
        {!isCondensed && <IllustrationTile source={image} size={96} tint="accentSurface" isRound />}
        <Text
          role="heading"
          variant={isCondensed ? 'heading' : 'title'}
          className={`self-stretch text-center ${isCondensed ? '' : 'mt-3'}`}
        >
          {title}
        </Text>
        {body && (
          <Text color="textMuted" className="self-stretch text-center">
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
