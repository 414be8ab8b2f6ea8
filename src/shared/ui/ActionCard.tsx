import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { SHADOWS, type ColorName } from '../theme/tokens';
import { Chevron } from './Chevron';
import { IllustrationTile } from './IllustrationTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  raised: 'bg-surface',
  outlined: 'border border-border bg-surface',
  highlighted: 'border-2 border-accent bg-accentSurface',
};

interface ActionCardProps {
  image: number;
  imageSize?: number;
  tint?: ColorName;
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle for the screen reader. */
  label?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A pressable card with a picture, two lines and a chevron. */
export function ActionCard({ title, subtitle, variant = 'raised', ...props }: ActionCardProps) {
  const isCompact = useIsCompact();
  return (
    <Touchable
      label={props.label ?? [title, subtitle].filter(Boolean).join(', ')}
      disabled={props.isDisabled}
      onPress={props.onPress}
      className={`flex-row items-center gap-3 rounded-card p-3 pe-4 ${VARIANT_CLASSES[variant]}`}
      style={variant === 'raised' ? SHADOWS.card : undefined}
    >
      {!isCompact && <IllustrationTile source={props.image} size={props.imageSize} tint={props.tint} />}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {props.accessory ?? <Chevron />}
    </Touchable>
  );
}
