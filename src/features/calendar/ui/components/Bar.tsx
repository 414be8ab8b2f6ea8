import { View } from 'react-native';

const TONE_CLASSES = { sugar: 'bg-primary', craving: 'bg-craving', neutral: 'bg-control' };

export type BarTone = keyof typeof TONE_CLASSES;

/** A bar relative to the largest one beside it. It has no track, because a track would suggest a limit. */
export function Bar({ value, maxValue, tone }: { value: number; maxValue: number; tone: BarTone }) {
  return (
    <View testID={`${tone}-bar`} className="h-2 flex-row self-stretch">
      {value > 0 && (
        <View
          className={`min-w-2 rounded-full ${TONE_CLASSES[tone]}`}
          style={{ width: `${(value / maxValue) * 100}%` }}
        />
      )}
    </View>
  );
}
