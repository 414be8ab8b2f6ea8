import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { GradientFill, Illustration, Text } from '../../../../shared/ui';

const MAX_GUIDE_SIZE = 300;
const MAX_WINDOW_HEIGHT_RATIO = 0.36;
const DISC_RATIO = 0.6;
const PICTURE_RATIO = 0.44;

function useGuideSize(): number {
  return Math.min(MAX_GUIDE_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
}

/** Two translucent rings that fill the parent. */
export function GuideHalo() {
  return (
    <>
      <View className="absolute inset-0 rounded-full bg-primary opacity-10" />
      <View className="absolute inset-[10%] rounded-full bg-primary opacity-20" />
    </>
  );
}

/** Replaces the disc where there is no guide. With large text, the step's text needs the space. */
export function GuidePicture({ source }: { source: number }) {
  const size = useGuideSize();
  if (useIsCompact()) return null;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <GuideHalo />
      <Illustration source={source} size={size * PICTURE_RATIO} />
    </View>
  );
}

interface GuideDiscProps {
  /** Drawn behind the disc, at the full guide size. */
  backdrop?: ReactNode;
  /** Replaces the caption and children for the screen reader. */
  label: string;
  caption?: string;
  children: ReactNode;
}

/** The mint disc of a breathing guide or timer. With large text, `caption` moves above it. */
export function GuideDisc({ backdrop = <GuideHalo />, label, caption, children }: GuideDiscProps) {
  const size = useGuideSize();
  const isCompact = useIsCompact();
  const captionText = caption && (
    <Text weight="semibold" color={isCompact ? 'onDark' : 'onPrimary'} className="text-center">
      {caption}
    </Text>
  );
  return (
    <View accessible aria-label={label} role="timer" className="items-center">
      {isCompact && captionText}
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        {backdrop}
        <View
          className="items-center justify-center overflow-hidden rounded-full"
          style={{ width: size * DISC_RATIO, height: size * DISC_RATIO }}
        >
          <GradientFill name="primary" />
          <View className="items-center px-1">
            {!isCompact && captionText}
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
