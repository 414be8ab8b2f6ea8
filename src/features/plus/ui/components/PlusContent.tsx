import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { Button, Notice, StatusView } from '../../../../shared/ui';
import { selectHasPlus } from '../../application/plusSelectors';
import { selectEntitlement, selectHasEverHadPlus } from '../../application/plusSlice';
import type { BillingActions } from '../useBillingActions';
import { MembershipCard } from './MembershipCard';
import { OutcomeNotice } from './OutcomeNotice';
import { PlusOffer } from './PlusOffer';

function PurchaseSuccess({ actions }: { actions: BillingActions }) {
  const { t } = useTranslation(['plus', 'common']);
  const navigation = useAppNavigation();
  useAnnouncement(t('success.title'));
  return (
    <>
      <StatusView
        image={partyPopper}
        tint="plusSurface"
        title={t('success.title')}
        body={t('success.body')}
      />
      <MembershipCard actions={actions} />
      <Button label={t('common:actions.continue')} onPress={() => navigation.goBack()} />
    </>
  );
}

function Membership({ actions }: { actions: BillingActions }) {
  const { t } = useTranslation('plus');
  const { tier } = useAppSelector(selectEntitlement);
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const canChangePlan = tier !== 'lifetime';
  return (
    <>
      <MembershipCard actions={actions} />
      {canChangePlan && isChangingPlan ? (
        <PlusOffer ownedTier={tier} actions={actions} />
      ) : (
        <View className="grow justify-between gap-3">
          <View>
            {canChangePlan && (
              <Button
                variant="surface"
                label={t('member.changePlan')}
                onPress={() => setIsChangingPlan(true)}
              />
            )}
          </View>
          <OutcomeNotice outcome={actions.outcome} />
        </View>
      )}
    </>
  );
}

/** What the Plus screen shows between its header and its links. */
export function PlusContent({ actions }: { actions: BillingActions }) {
  const { t } = useTranslation('plus');
  const hasPlus = useAppSelector(selectHasPlus);
  const hasEverHadPlus = useAppSelector(selectHasEverHadPlus);

  if (hasPlus) {
    return actions.outcome === 'purchased' ? (
      <PurchaseSuccess actions={actions} />
    ) : (
      <Membership actions={actions} />
    );
  }
  return (
    <>
      {hasEverHadPlus && <Notice text={t('expired')} />}
      <PlusOffer ownedTier="none" actions={actions} />
    </>
  );
}
