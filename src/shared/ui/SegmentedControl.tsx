import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { playHaptic } from './playHaptic';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  inset: {
    trackClass: 'bg-border',
    selectedClass: 'border border-accent bg-surface',
    segmentClass: 'grow',
    color: 'text',
  },
  // Yoga widens a row with growing children to all available width, which would wrap it below the title.
  onHeader: {
    trackClass: 'bg-headerSurface',
    selectedClass: 'bg-surface',
    segmentClass: '',
    color: 'onHeader',
  },
} as const;

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for the screen reader when `icon` carries meaning. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  tone?: keyof typeof TONES;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const tone = TONES[props.tone ?? 'inset'];
  return (
    <View role="radiogroup" className={`max-w-full flex-row rounded-card px-1 ${tone.trackClass}`}>
      {props.segments.map(({ value, label, accessibilityLabel, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'text' : tone.color;
        return (
          <Touchable
            key={value}
            role="radio"
            label={accessibilityLabel ?? label}
            aria-checked={isSelected}
            className={`shrink py-1 ${tone.segmentClass}`}
            onPress={() => {
              playHaptic('selection');
              props.onChange(value);
            }}
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-button px-4 py-1 ${isSelected ? tone.selectedClass : ''}`}
            >
              <Text variant="caption" weight="medium" color={color} className="shrink text-center">
                {label}
              </Text>
              {icon && <Icon icon={icon} size={13} color={color} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
