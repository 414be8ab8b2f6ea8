import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { GradientName } from '../theme/tokens';

/** Paints its parent's background. The parent needs `overflow-hidden` if it has rounded corners. */
export function GradientFill({ name, isVertical = false }: { name: GradientName; isVertical?: boolean }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: isVertical ? 0.5 : 0.2, y: 0 }}
      end={{ x: isVertical ? 0.5 : 0.8, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
