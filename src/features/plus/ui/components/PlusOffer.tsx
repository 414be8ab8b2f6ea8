import antenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Spinner, StatusView, Text } from '../../../../shared/ui';
import type { Entitlement, PlusProductId } from '../../domain/entitlement';
import type { BillingActions } from '../useBillingActions';
import { useProducts } from '../useProducts';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanPicker } from './PlanPicker';
import { SlowStoreNotice } from './SlowStoreNotice';

const DISPLAY_ORDER: readonly PlusProductId[] = ['yearly', 'monthly', 'lifetime'];

/** The plans other than `ownedTier`, or the state of loading them. */
export function PlusOffer({
  ownedTier,
  actions,
}: {
  ownedTier: Entitlement['tier'];
  actions: BillingActions;
}) {
  const { t } = useTranslation(['plus', 'common']);
  const { state, retryLoad } = useProducts();

  if (state.status === 'ready') {
    const products = state.products
      .filter((product) => product.id !== ownedTier)
      .sort((first, second) => DISPLAY_ORDER.indexOf(first.id) - DISPLAY_ORDER.indexOf(second.id));
    return <PlanPicker products={products} actions={actions} />;
  }

  return (
    <>
      {state.status === 'loading' ? (
        <>
          <View className="grow items-center justify-center gap-3 py-10">
            <Spinner color="plus" size="large" />
            <Text color="textMuted" className="text-center">
              {t('loading')}
            </Text>
          </View>
          <SlowStoreNotice />
        </>
      ) : (
        <StatusView
          image={antenna}
          tint="plusSurface"
          title={t('unreachableTitle')}
          body={t('results.unreachable')}
        >
          <Button label={t('common:actions.retry')} onPress={retryLoad} />
        </StatusView>
      )}
      <OutcomeNotice outcome={actions.outcome} />
    </>
  );
}
