import { View } from 'react-native';
import { Text } from '../../../../shared/ui';
import type { Badge } from '../../domain/badges';
import { useBadgeText } from '../useBadgeText';

/** A badge's name and criterion in a sheet: below its medallion, or beside it in a row. */
export function BadgeCaption({ badge, isInRow = false }: { badge: Badge; isInRow?: boolean }) {
  const alignmentClass = isInRow ? '' : 'text-center';
  const { name, criterionText } = useBadgeText(badge);
  return (
    <View accessible className={isInRow ? 'flex-1' : 'self-stretch'}>
      <Text variant={isInRow ? 'heading' : 'title'} className={alignmentClass}>
        {name}
      </Text>
      <Text color="textMuted" className={alignmentClass}>
        {criterionText}
      </Text>
    </View>
  );
}
