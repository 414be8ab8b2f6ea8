import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsRtl } from '../hooks/useIsRtl';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Arrows and chevrons point the other way in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', isDirectional = false }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRtl() && isDirectional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
