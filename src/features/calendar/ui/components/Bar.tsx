import { View } from 'react-native';

const TONE_CLASSES = { sugar: 'bg-primary', craving: 'bg-craving', neutral: 'bg-control' };

export type BarTone = keyof typeof TONE_CLASSES;

/** A bar relative to the largest one beside it. It has no track, because a track would suggest a limit. */
export function Bar({ value, maxValue, tone }: { value: number; maxValue: number; tone: BarTone }) {
  return (
    <View testID={`${tone}-bar`} className="h-2 self-stretch">
      {value > 0 && (
        // In the flow, Yoga would resolve the percentage against all available width and widen the parent to it.
        <View
          className={`absolute start-0 h-2 min-w-2 rounded-full ${TONE_CLASSES[tone]}`}
          style={{ width: `${(value / maxValue) * 100}%` }}
        />
      )}
    </View>
  );
}
