import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';
import { Illustration } from './Illustration';

interface IllustrationTileProps {
  source: number;
  size?: number;
  tint?: ColorName;
  isRound?: boolean;
}

/** An illustration on a pastel square or circle. */
export function IllustrationTile({
  source,
  size = 56,
  tint = 'surfaceInset',
  isRound,
}: IllustrationTileProps) {
  const { colors } = useTheme();
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-chip'}`}
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Illustration source={source} size={Math.round(size * 0.64)} />
    </View>
  );
}
