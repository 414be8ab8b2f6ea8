import { View } from 'react-native';
import { ThemeProvider } from '../../../../shared/theme/ThemeProvider';
import type { ColorScheme } from '../../../../shared/theme/tokens';
import { GradientFill } from '../../../../shared/ui';

/** A miniature of Today in each of `colorSchemes`, side by side. */
export function ThemePreview({ colorSchemes }: { colorSchemes: readonly ColorScheme[] }) {
  return (
    <View className="h-20 w-20 flex-row overflow-hidden rounded-chip border border-border">
      {colorSchemes.map((colorScheme) => (
        <ThemeProvider key={colorScheme} colorScheme={colorScheme}>
          <View className="flex-1 gap-1.5 bg-background">
            <View className="h-7">
              <GradientFill name="header" isVertical />
            </View>
            <View className="mx-2 -mt-4 gap-1 rounded-md bg-surface p-1.5">
              <View className="h-1 rounded-full bg-control" />
              <View className="h-1 w-1/2 rounded-full bg-control" />
            </View>
            <View className="mx-2 h-5 rounded-md bg-primary" />
          </View>
        </ThemeProvider>
      ))}
    </View>
  );
}
