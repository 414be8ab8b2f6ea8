import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { IllustrationTile } from './IllustrationTile';
import { Text } from './Text';

interface StatusViewProps {
  image: number;
  tint?: ColorName;
  title: string;
  body?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, denied, error or success state, centred in the space that it gets. */
export function StatusView({ image, tint = 'accentSurface', title, body, children }: StatusViewProps) {
  return (
    <View className="grow items-center justify-center gap-2 py-6">
      <IllustrationTile source={image} size={104} tint={tint} isRound />
      <Text role="heading" variant="heading" className="mt-2 self-stretch text-center">
        {title}
      </Text>
      {body && (
        <Text color="textMuted" className="self-stretch text-center">
          {body}
        </Text>
      )}
      {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
