import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Chips that scroll sideways from edge to edge, inside a parent with the standard gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
