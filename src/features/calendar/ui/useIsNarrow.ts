import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on small phones, whatever the text size. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
