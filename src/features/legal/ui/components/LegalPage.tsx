import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IllustrationTile, Screen, Text } from '../../../../shared/ui';

interface LegalPageProps {
  title: string;
  image: number;
  /** The page's main point in one or two sentences. */
  summary: string;
  children: ReactNode;
}

export function LegalPage({ title, image, summary, children }: LegalPageProps) {
  return (
    <Screen title={title}>
      <View className="items-center gap-3 rounded-card bg-accentSurface p-5">
        <IllustrationTile source={image} size={72} tint="surface" isRound />
        <Text weight="medium" className="text-center">
          {summary}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
