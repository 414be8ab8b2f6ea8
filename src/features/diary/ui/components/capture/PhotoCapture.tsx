import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../../shared/hooks/useExclusiveAction';
import { usePermission } from '../../../../../shared/hooks/usePermission';
import { useServices } from '../../../../../shared/hooks/useServices';
import { showMessage } from '../../../../../shared/messages/messageSlice';
import { StorageFullError } from '../../../../../shared/storage/storageErrors';
import { Button, Screen, StatusView } from '../../../../../shared/ui';
import { importPhoto } from '../../../application/entryPhotos';
import type { DraftPhoto } from '../../../domain/entryDraft';
import { Viewfinder } from './Viewfinder';

/** Gets a photo from the camera or the library, and offers the other when one is not available. */
export function PhotoCapture({ onCapture }: { onCapture: (photo: DraftPhoto) => void }) {
  const { t } = useTranslation(['diary', 'common']);
  const dispatch = useAppDispatch();
  const { cameraPermission, photoPicker, system } = useServices();
  const { isGranted, requestPermission } = usePermission(cameraPermission);
  const [hasPrompted, setHasPrompted] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    void requestPermission().then(() => setHasPrompted(true));
  }, [requestPermission]);

  const [capturePhoto, isBusy] = useExclusiveAction(
    async (getSourceUri: () => Promise<string | null>) => {
      const sourceUri = await getSourceUri();
      if (sourceUri !== null) onCapture(await dispatch(importPhoto(sourceUri)));
    },
    (error) => {
      const text = t(error instanceof StorageFullError ? 'common:errors.storageFull' : 'camera.photoFailed');
      dispatch(showMessage({ kind: 'error', text }));
    },
  );

  function openLibrary() {
    capturePhoto(async () => {
      const result = await photoPicker.pickPhoto();
      if (result.status === 'denied') {
        dispatch(showMessage({ kind: 'error', text: t('camera.libraryDenied') }));
      }
      return result.status === 'picked' ? result.uri : null;
    });
  }

  const isDenied = hasPrompted && isGranted === false;
  if (!isDenied && !isUnavailable) {
    return (
      <Viewfinder
        isCameraAllowed={isGranted === true}
        isBusy={isBusy}
        onShutter={capturePhoto}
        onOpenLibrary={openLibrary}
        onUnavailable={() => setIsUnavailable(true)}
      />
    );
  }

  const cause = isDenied ? 'denied' : 'unavailable';
  return (
    <Screen title={t('common:actions.logFood')} exitKind="close">
      <StatusView image={cameraImage} title={t(`camera.${cause}Title`)} body={t(`camera.${cause}Body`)}>
        <Button icon={Images} label={t('camera.choosePhoto')} isBusy={isBusy} onPress={openLibrary} />
        {isDenied ? (
          <Button
            variant="soft"
            label={t('common:actions.openSettings')}
            onPress={() => void system.openSettings()}
          />
        ) : (
          <Button variant="soft" label={t('common:actions.retry')} onPress={() => setIsUnavailable(false)} />
        )}
      </StatusView>
    </Screen>
  );
}
