import Camera from 'lucide-react-native/icons/camera';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../../shared/hooks/useExclusiveAction';
import { useServices } from '../../../../../shared/hooks/useServices';
import { showMessage } from '../../../../../shared/messages/messageSlice';
import { Button } from '../../../../../shared/ui';
import { getFoodImage } from '../../../../catalog/ui/foodImages';
import type { DraftPhoto } from '../../../domain/entryDraft';
import type { UpdateDraft } from '../../useEntryDraft';
import { Photo } from '../Photo';

interface PhotoFieldProps {
  photo: DraftPhoto;
  imageKey: string | undefined;
  onChange: UpdateDraft;
  onRetake: () => void;
}

export const PhotoField = memo(function PhotoField({
  photo,
  imageKey = 'plate',
  onChange,
  onRetake,
}: PhotoFieldProps) {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const { backgroundRemover } = useServices();
  const [hasRemovalFailed, setHasRemovalFailed] = useState(false);
  const hasCutout = photo.cutoutUri !== null;

  const [toggleBackground, isRemoving] = useExclusiveAction(
    async () => {
      const cutoutUri = hasCutout ? null : await backgroundRemover.removeBackground(photo.photoUri);
      onChange({ photo: { ...photo, cutoutUri } });
    },
    () => {
      // The button goes away for this photo, so the user is told once.
      setHasRemovalFailed(true);
      dispatch(showMessage({ kind: 'info', text: t('form.backgroundFailed') }));
    },
  );

  return (
    <View className="min-h-48 justify-between gap-16 overflow-hidden rounded-card bg-accentSurface p-2.5">
      <Photo
        uri={photo.cutoutUri ?? photo.photoUri}
        isUncropped={hasCutout}
        label={t('form.photo')}
        fallbackImage={getFoodImage(imageKey)}
        fallbackSize={96}
      />
      <Button
        size="small"
        variant="surface"
        icon={Camera}
        label={t('form.retake')}
        className="max-w-full self-end"
        isDisabled={isRemoving}
        onPress={onRetake}
      />
      {(hasCutout || (backgroundRemover.isSupported() && !hasRemovalFailed)) && (
        <Button
          size="small"
          variant="surface"
          icon={hasCutout ? Undo2 : Scissors}
          label={t(hasCutout ? 'form.restoreBackground' : 'form.removeBackground')}
          className="max-w-full self-start"
          isBusy={isRemoving}
          onPress={toggleBackground}
        />
      )}
    </View>
  );
});
