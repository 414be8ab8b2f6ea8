import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../../shared/hooks/useExclusiveAction';
import { showMessage } from '../../../../../shared/messages/messageSlice';
import { useWriteErrorHandler } from '../../../../../shared/messages/useWriteErrorHandler';
import { Button, ConfirmSheet } from '../../../../../shared/ui';
import { deleteEntry } from '../../../application/entryThunks';
import type { FoodEntry } from '../../../domain/foodEntry';

export function DeleteEntryButton({ entry, onDeleted }: { entry: FoodEntry; onDeleted: () => void }) {
  const { t } = useTranslation(['diary', 'common']);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const [confirmDeletion, isDeleting] = useExclusiveAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteEntry(entry));
    dispatch(showMessage({ kind: 'info', text: t('detail.deleted') }));
    onDeleted();
  }, useWriteErrorHandler());

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('detail.delete')}
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('detail.deleteTitle')}
        body={t('detail.deleteBody')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
