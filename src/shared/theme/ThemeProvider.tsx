import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, GRADIENTS, type ColorScheme } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(colorScheme: ColorScheme) {
  const colors = Object.entries(COLORS[colorScheme]);
  return vars(Object.fromEntries(colors.map(([name, color]) => [`--color-${name}`, color])));
}

const COLOR_VARIABLES = { light: createColorVariables('light'), dark: createColorVariables('dark') };

/** Fills its parent and gives the colour classes below it the values of `colorScheme`. */
export function ThemeProvider({ colorScheme, children }: { colorScheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme], gradients: GRADIENTS[colorScheme] };
}
