import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { addLocalDays } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, SwitchRow, Text } from '../../../../shared/ui';
import type { PlusProductId } from '../../domain/entitlement';
import type { PlusProduct } from '../../domain/product';
import type { BillingActions } from '../useBillingActions';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanCard } from './PlanCard';

function PriceTerms({ product, trial }: { product: PlusProduct; trial: PlusProduct['trialOffer'] }) {
  const { t } = useTranslation('plus');
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const price = product.priceText;
  return (
    <Text variant="caption" color="textMuted" className="text-center">
      {trial
        ? t('priceTerms.trial', {
            price,
            date: formatDate(addLocalDays(currentDate, trial.dayCount), 'monthDay'),
          })
        : t(`priceTerms.${product.id}`, { price })}
    </Text>
  );
}

/** The first of `products` is preselected. */
export function PlanPicker({
  products,
  actions,
}: {
  products: readonly PlusProduct[];
  actions: BillingActions;
}) {
  const { t } = useTranslation('plus');
  const [selectedId, setSelectedId] = useState<PlusProductId | null>(null);
  const [isTrialOn, setIsTrialOn] = useState(true);
  const selectedProduct = products.find((product) => product.id === selectedId) ?? products[0];
  const getTrial = (product: PlusProduct) => (isTrialOn ? product.trialOffer : null);
  const trial = selectedProduct ? getTrial(selectedProduct) : null;

  return (
    <View className="grow justify-between gap-3">
      <View role="radiogroup" className="gap-2">
        {products.map((product) => (
          <PlanCard
            key={product.id}
            product={product}
            trial={getTrial(product)}
            isSelected={product === selectedProduct}
            onSelect={() => setSelectedId(product.id)}
          >
            {product.trialOffer && (
              <SwitchRow
                title={t('trialSwitch', { count: product.trialOffer.dayCount })}
                isOn={isTrialOn}
                onChange={(isOn) => {
                  setIsTrialOn(isOn);
                  setSelectedId(product.id);
                }}
              />
            )}
          </PlanCard>
        ))}
      </View>
      <View className="gap-2">
        <OutcomeNotice outcome={actions.outcome} />
        {selectedProduct && (
          <>
            <Button
              label={t(trial ? 'startTrial' : 'buy')}
              isBusy={actions.runningAction === 'purchase'}
              isDisabled={actions.runningAction !== undefined && actions.runningAction !== 'purchase'}
              onPress={() => actions.purchase(selectedProduct.id, trial !== null)}
            />
            <PriceTerms product={selectedProduct} trial={trial} />
          </>
        )}
      </View>
    </View>
  );
}
