import { useWindowDimensions } from 'react-native';
import { useIsCompact } from '../../../shared/hooks/useIsCompact';

const MIN_WINDOW_HEIGHT = 700;

/** False when a short window or large text would let decorative content push a step's controls out of view. */
export function useHasRoomForArtwork(): boolean {
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  return !isCompact && height >= MIN_WINDOW_HEIGHT;
}
