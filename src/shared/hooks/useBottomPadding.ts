import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps the last control on a screen clear of the home bar or the screen's edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 8, 16);
}
