import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { useRelaunch } from '../../../../shared/hooks/useRelaunch';
import { showMessage } from '../../../../shared/messages/messageSlice';
import { ConfirmSheet, ListRow } from '../../../../shared/ui';
import { beginDataDeletion } from '../../application/dataDeletion';

export function DeleteAllDataRow() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const relaunch = useRelaunch();
  // Separate from `step`, so that the sheet keeps its content while it fades out.
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [step, setStep] = useState<'first' | 'final'>('first');
  const isFinalStep = step === 'final';

  const [deleteAllData, isDeleting] = useExclusiveAction(
    async () => {
      await dispatch(beginDataDeletion());
      relaunch();
    },
    () => {
      setIsSheetVisible(false);
      dispatch(showMessage({ kind: 'error', text: t('deletion.failed') }));
    },
  );

  function openSheet() {
    setStep('first');
    setIsSheetVisible(true);
  }

  function closeSheet() {
    if (!isDeleting) setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tint="dangerSurface"
        title={t('deletion.title')}
        isDestructive
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t(`deletion.${step}.title`)}
        body={t(`deletion.${step}.body`)}
        confirmLabel={isFinalStep ? t('deletion.final.confirm') : t('common:actions.continue')}
        isCancelFirst={isFinalStep}
        isBusy={isDeleting}
        onConfirm={() => (isFinalStep ? deleteAllData() : setStep('final'))}
        onCancel={closeSheet}
      />
    </>
  );
}
