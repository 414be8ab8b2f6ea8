import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, GradientFill, Illustration, Tag, Text } from '../../../../shared/ui';

interface FeatureCardProps {
  image: number;
  title: string;
  summary: string;
  duration?: string;
  children?: ReactNode;
}

/** A large card that introduces a skill or other support. */
export function FeatureCard({ image, title, summary, duration, children }: FeatureCardProps) {
  return (
    <Card className="gap-3 p-5">
      <View className="absolute inset-0 overflow-hidden rounded-card">
        <GradientFill name="highlight" />
      </View>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <Illustration source={image} size={80} />
        {duration && <Tag tone="surface" icon={Timer} label={duration} />}
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{summary}</Text>
      </View>
      {children}
    </Card>
  );
}
