import { View } from 'react-native';

const TONES = {
  accent: { trackClass: 'bg-border', fillClass: 'bg-accent' },
  onHeader: { trackClass: 'bg-white/30', fillClass: 'bg-onHeader' },
};

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: keyof typeof TONES;
}

export function ProgressBar({ label, progress, tone = 'accent' }: ProgressBarProps) {
  const { trackClass, fillClass } = TONES[tone];
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 flex-row overflow-hidden rounded-full ${trackClass}`}
    >
      <View className={`rounded-full ${fillClass}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
