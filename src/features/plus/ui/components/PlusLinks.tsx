import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { Spinner, Text, Touchable } from '../../../../shared/ui';
import { selectHasPlus } from '../../application/plusSelectors';
import type { BillingActions } from '../useBillingActions';

const LINK_ROW_CLASS = 'max-w-full flex-row flex-wrap justify-center gap-x-4';

function Link({ label, isBusy = false, onPress }: { label: string; isBusy?: boolean; onPress: () => void }) {
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      className="min-w-11 max-w-full items-center justify-center"
      onPress={onPress}
    >
      <Text variant="caption" weight="medium" color="accent" style={{ opacity: isBusy ? 0 : 1 }}>
        {label}
      </Text>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner />
        </View>
      )}
    </Touchable>
  );
}

/** A member finds Manage subscription in the membership card instead. */
export function PlusLinks({ actions }: { actions: BillingActions }) {
  const { t } = useTranslation('plus');
  const hasPlus = useAppSelector(selectHasPlus);
  const navigation = useAppNavigation();
  return (
    <View>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('optional')}
      </Text>
      {/* The links wrap in pairs, so that the last one is never alone on a line. */}
      <View className={LINK_ROW_CLASS}>
        <View className={LINK_ROW_CLASS}>
          <Link label={t('restore')} isBusy={actions.runningAction === 'restore'} onPress={actions.restore} />
          {!hasPlus && (
            <Link label={t('manage')} isBusy={actions.runningAction === 'manage'} onPress={actions.manage} />
          )}
        </View>
        <View className={LINK_ROW_CLASS}>
          <Link label={t('terms')} onPress={() => navigation.navigate('Terms')} />
          <Link label={t('privacy')} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </View>
    </View>
  );
}
