import { View } from 'react-native';
import { Text } from '../../../../shared/ui';
import type { Badge } from '../../domain/badges';
import { useBadgeText } from '../useBadgeText';

/** A badge's name and criterion in a sheet. */
export function BadgeCaption({ badge, variant = 'title' }: { badge: Badge; variant?: 'title' | 'heading' }) {
  const { name, criterionText } = useBadgeText(badge);
  return (
    <View accessible className="self-stretch">
      <Text variant={variant} className="text-center">
        {name}
      </Text>
      <Text color="textMuted" className="text-center">
        {criterionText}
      </Text>
    </View>
  );
}
