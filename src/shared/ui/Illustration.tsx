import { Image } from 'expo-image';

/** A decorative bundled picture. */
export function Illustration({ source, size }: { source: number; size: number }) {
  return (
    <Image
      source={source}
      accessibilityLabel=""
      aria-hidden
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
