import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsRtl } from '../hooks/useIsRtl';
import { playHaptic } from './playHaptic';
import { getRowLabel, ROW_CLASS, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a large target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const onOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={getRowLabel(content)}
      aria-checked={isOn}
      className={ROW_CLASS}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      <RowContent {...content} />
      <View className={`w-12 items-start rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-control'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
