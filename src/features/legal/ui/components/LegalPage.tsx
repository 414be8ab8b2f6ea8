import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { IllustrationTile, Screen, Text } from '../../../../shared/ui';

interface LegalPageProps {
  title: string;
  image: number;
  /** The page's main point in one or two sentences. */
  summary: string;
  children: ReactNode;
}

export function LegalPage({ title, image, summary, children }: LegalPageProps) {
  const isCompact = useIsCompact();
  return (
    <Screen title={title}>
      <View className="items-center gap-3 rounded-card bg-accentSurface px-4 py-5">
        {!isCompact && <IllustrationTile source={image} size={72} tint="surface" isRound />}
        <Text weight="medium" className={`self-stretch ${isCompact ? '' : 'text-center'}`}>
          {summary}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
