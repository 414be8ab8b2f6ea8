import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { Button } from '../../../../shared/ui';
import { restorePurchases, type RestoreOutcome } from '../../application/plusThunks';

/** Restores purchases from outside the Plus screen, and reports the outcome in a message. */
export function RestorePurchasesButton() {
  const { t } = useTranslation('plus');
  const dispatch = useAppDispatch();

  function showOutcome(outcome: RestoreOutcome) {
    dispatch(
      showMessage({ kind: outcome === 'unreachable' ? 'error' : 'info', text: t(`results.${outcome}`) }),
    );
  }

  const [restore, isRestoring] = useExclusiveAction(
    async () => showOutcome(await dispatch(restorePurchases())),
    () => showOutcome('unreachable'),
  );

  return <Button variant="soft" label={t('restorePurchases')} isBusy={isRestoring} onPress={restore} />;
}
