import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { DiscardGuard } from '../../../../shared/ui';
import { selectLoadedEntry } from '../../application/diarySlice';
import { clearPhotoCache } from '../../application/entryPhotos';
import { PhotoCapture } from '../components/capture/PhotoCapture';
import { EntryForm } from '../components/form/EntryForm';
import { useEntryDraft } from '../useEntryDraft';
import { useSaveDraft } from '../useSaveDraft';

/** The camera until there is a photo, then the form. */
export function LogFoodScreen({ navigation, route: { params = {} } }: ScreenProps<'LogFood'>) {
  const { source, cravingLink, pickedFoodId } = params;
  const dispatch = useAppDispatch();
  const sourceEntry = useAppSelector((state) => source && selectLoadedEntry(state, source.entryId));
  const editedEntry = source?.purpose === 'edit' ? sourceEntry : undefined;
  const draftState = useEntryDraft(params, sourceEntry);
  const { draft, initialDraft, updateDraft, pickFood } = draftState;
  const { saveDraft, isSaving, isSaved } = useSaveDraft(draftState, editedEntry, cravingLink);
  const [isRetaking, setIsRetaking] = useState(false);
  const startRetake = useCallback(() => setIsRetaking(true), []);

  // Going back from a retake returns to the form.
  usePreventRemove(isRetaking, () => setIsRetaking(false));

  useEffect(() => () => void dispatch(clearPhotoCache()), [dispatch]);

  useEffect(() => {
    if (pickedFoodId === undefined) return;
    pickFood(pickedFoodId);
    navigation.setParams({ pickedFoodId: undefined });
  }, [navigation, pickFood, pickedFoodId]);

  // Leaving waits for the render in which DiscardGuard has let go.
  const isForCraving = cravingLink !== undefined;
  useEffect(() => {
    if (!isSaved) return;
    if (isForCraving) navigation.popTo('Tabs', { screen: 'Today' });
    else navigation.goBack();
  }, [isForCraving, isSaved, navigation]);

  return (
    <>
      {draft.photo === null || isRetaking ? (
        <PhotoCapture
          onCapture={(photo) => {
            updateDraft({ photo });
            setIsRetaking(false);
          }}
        />
      ) : (
        <EntryForm
          {...draftState}
          photo={draft.photo}
          isEdit={editedEntry !== undefined}
          isSaving={isSaving || isSaved}
          onRetake={startRetake}
          onSave={saveDraft}
        />
      )}
      <DiscardGuard hasUnsavedInput={draft !== initialDraft && !isSaved && !isRetaking} />
    </>
  );
}
