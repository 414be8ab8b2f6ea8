import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import { Icon } from '../../../../shared/ui';

/** Marks a day with resolved cravings. It is the same for all four outcomes. */
export function CravingMark({ size }: { size: number }) {
  return (
    <View
      testID="craving-mark"
      className="items-center justify-center rounded-full bg-cravingSurface"
      style={{ width: size, height: size }}
    >
      <Icon icon={Waves} size={Math.round(size * 0.62)} color="craving" />
    </View>
  );
}
