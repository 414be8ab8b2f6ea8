import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { BADGE_GRADIENTS } from '../badgeGradients';

const PIECE_COUNT = 22;
const COLORS = Object.values(BADGE_GRADIENTS).map(([, endColor]) => endColor);

/** An ellipse around the medallion. The remainders scatter the pieces, the same way on every render. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const spread = (index * 7) % 5;
  const x = Math.cos(angle) * (100 + spread * 12);
  const y = Math.sin(angle) * (80 + spread * 2);
  return { x, y, rotation: index * 67, fill: COLORS[index % COLORS.length] };
});

/** Bursts from the centre of its parent and stays. Under Reduce Motion it appears in its final position. */
export function Confetti() {
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.3 + 0.7 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: 900,
        easing: Easing.out(Easing.back(1.5)),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, burstStyle]}>
      <View className="flex-1 items-center justify-center">
        <Svg width={320} height={196} viewBox="-160 -98 320 196">
          {PIECES.map(({ x, y, rotation, fill }) => (
            <Rect
              key={rotation}
              x={-3}
              y={-6}
              width={6}
              height={12}
              rx={3}
              fill={fill}
              transform={`translate(${x} ${y}) rotate(${rotation})`}
            />
          ))}
        </Svg>
      </View>
    </Animated.View>
  );
}
