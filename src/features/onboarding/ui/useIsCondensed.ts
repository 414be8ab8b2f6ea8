import { useWindowDimensions } from 'react-native';
import { useIsCompact } from '../../../shared/hooks/useIsCompact';

const MIN_REGULAR_HEIGHT = 700;

/** True when a short window or large text leaves room only for a step's text and controls. */
export function useIsCondensed(): boolean {
  const { height } = useWindowDimensions();
  return useIsCompact() || height < MIN_REGULAR_HEIGHT;
}
