import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/tokens';

/** A raised surface. The caller sets its padding. */
export function Card({ className = '', style, ...props }: ViewProps) {
  return <View className={`rounded-card bg-surface ${className}`} style={[SHADOWS.card, style]} {...props} />;
}
