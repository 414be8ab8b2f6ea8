import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 290;

/** True when large text leaves too little width for columns, so that they should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
