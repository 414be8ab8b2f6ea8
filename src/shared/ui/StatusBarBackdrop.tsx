import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';

/** Keeps content from showing behind the status bar once a tab's header has scrolled away. Render it last. */
export function StatusBarBackdrop() {
  const { top } = useSafeAreaInsets();
  const [headerTopColor] = useTheme().gradients.header;
  return (
    <View className="absolute inset-x-0 top-0" style={{ height: top, backgroundColor: headerTopColor }} />
  );
}
