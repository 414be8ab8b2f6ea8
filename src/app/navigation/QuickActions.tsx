import waveImage from '@lobehub/fluent-emoji-3d/assets/1f30a.webp';
import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import flameImage from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCheckIn } from '../../features/streak/ui/useCheckIn';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { SHADOWS } from '../../shared/theme/tokens';
import { ActionCard, GradientFill, Icon, Sheet, Touchable } from '../../shared/ui';

/** The raised button in the middle of the tab bar, and its sheet. */
export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCheckedIn, checkIn } = useCheckIn();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <View className="px-1">
      <Touchable
        label={t('quickActions.open')}
        className="-mt-2 rounded-full"
        style={SHADOWS.raised}
        onPress={() => setIsOpen(true)}
      >
        <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-full">
          <GradientFill name="primary" />
          <Icon icon={Plus} size={26} color="onPrimary" />
        </View>
      </Touchable>
      <Sheet isVisible={isOpen} title={t('quickActions.title')} onClose={() => setIsOpen(false)}>
        <ActionCard
          variant="outlined"
          image={cameraImage}
          tint="accentSurface"
          title={t('actions.logFood')}
          subtitle={t('quickActions.logFoodHint')}
          onPress={() => runAction(() => navigation.navigate('LogFood'))}
        />
        <ActionCard
          variant="outlined"
          image={waveImage}
          tint="tintPink"
          title={t('actions.haveCraving')}
          subtitle={t('quickActions.cravingHint')}
          onPress={() => runAction(() => navigation.navigate('CravingReason'))}
        />
        <ActionCard
          variant="outlined"
          image={flameImage}
          tint="tintPeach"
          title={t('actions.checkIn')}
          subtitle={t(isCheckedIn ? 'quickActions.checkedInHint' : 'quickActions.checkInHint')}
          accessory={isCheckedIn ? <Icon icon={Check} color="accent" /> : undefined}
          isDisabled={isCheckedIn}
          onPress={() => runAction(checkIn)}
        />
      </Sheet>
    </View>
  );
}
