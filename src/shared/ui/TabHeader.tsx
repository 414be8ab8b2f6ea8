import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { GradientFill } from './GradientFill';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  /** Leaves room for a card with a `-mt-16` margin to overlap the header. */
  isOverlapped?: boolean;
  children?: ReactNode;
}

/** The mint header of a tab. Text on it uses `onHeader` and `onHeaderMuted`. */
export function TabHeader({ title, overline, accessory, isOverlapped = false, children }: TabHeaderProps) {
  const insets = useSafeAreaInsets();
  const [headerTopColor] = useTheme().gradients.header;
  return (
    <View
      className={`gap-2 overflow-hidden rounded-b-sheet px-5 ${isOverlapped ? 'pb-20' : 'pb-5'}`}
      style={{ paddingTop: insets.top + 12, backgroundColor: headerTopColor }}
    >
      {/* The gradient starts below the status bar, so that StatusBarBackdrop continues it without a seam. */}
      <View className="absolute inset-x-0 bottom-0" style={{ top: insets.top }}>
        <GradientFill name="header" isVertical />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className={overline ? 'flex-1' : 'shrink'}>
          {overline && (
            <Text variant="caption" color="onHeaderMuted">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title" color="onHeader">
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}
