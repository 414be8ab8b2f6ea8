import { View } from 'react-native';
import { Text } from '../../../../shared/ui';

const LTR_STYLE = { writingDirection: 'ltr' } as const;

/** An attribution, which stays in English. A right-to-left paragraph would move its final full stop to the left. */
export function CreditRow({ name, credit }: { name: string; credit: string }) {
  return (
    <View accessible accessibilityLanguage="en" className="gap-0.5 py-2.5">
      <Text style={LTR_STYLE}>{name}</Text>
      <Text variant="caption" color="textMuted" style={LTR_STYLE}>
        {credit}
      </Text>
    </View>
  );
}
