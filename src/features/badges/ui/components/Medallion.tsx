import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { Illustration } from '../../../../shared/ui';
import type { Badge } from '../../domain/badges';
import { BADGE_GRADIENTS } from '../badgeGradients';
import { BADGE_IMAGES } from '../badgeImages';

const SCALLOP_COUNT = 14;
const VALLEY_RADIUS = 44;
/** The radius of each curve's control point. The curve itself peaks just inside the 50-unit view box. */
const CONTROL_RADIUS = 55;

function formatPoint(radius: number, scallopIndex: number): string {
  const angle = ((scallopIndex + 0.5) / SCALLOP_COUNT) * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const SCALLOPS = Array.from(
  { length: SCALLOP_COUNT },
  (_, index) => `Q${formatPoint(CONTROL_RADIUS, index + 0.5)} ${formatPoint(VALLEY_RADIUS, index + 1)}`,
);
const OUTLINE = `M${formatPoint(VALLEY_RADIUS, 0)}${SCALLOPS.join('')}Z`;

interface MedallionProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

export const Medallion = memo(function Medallion({ badge, size, isLocked = false }: MedallionProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = BADGE_GRADIENTS[badge.group];
  const image = BADGE_IMAGES[badge.imageKey];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Path d={OUTLINE} fill={isLocked ? colors.border : `url(#${gradientId})`} />
        <Circle
          r={35}
          fill={isLocked ? colors.surfaceInset : colors.onDark}
          fillOpacity={isLocked ? 1 : 0.6}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center" style={{ opacity: isLocked ? 0.36 : 1 }}>
        {image !== undefined && <Illustration source={image} size={Math.round(size * 0.52)} />}
      </View>
    </View>
  );
});
