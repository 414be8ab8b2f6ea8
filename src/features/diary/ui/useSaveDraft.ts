import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../../shared/date/localDate';
import { useAppDispatch, useAppSelector } from '../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../shared/hooks/useExclusiveAction';
import { useServices } from '../../../shared/hooks/useServices';
import { showMessage } from '../../../shared/messages/messageSlice';
import { useWriteErrorHandler } from '../../../shared/messages/useWriteErrorHandler';
import { playHaptic } from '../../../shared/ui';
import { selectSettings } from '../../preferences/application/preferencesSlice';
import { saveEntry, updateEntry, type CravingLink } from '../application/entryThunks';
import type { DraftPhoto } from '../domain/entryDraft';
import type { EntryFields, FoodEntry } from '../domain/foodEntry';
import type { EntryDraftState } from './useEntryDraft';

/** Saves the form as a new entry, or over `editedEntry`. After a failure the form is as it was. */
export function useSaveDraft(
  { draft, initialDraft }: EntryDraftState,
  editedEntry: FoodEntry | undefined,
  cravingLink: CravingLink | undefined,
) {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { locationEnabled } = useAppSelector(selectSettings);
  const [newEntryId] = useState(() => system.createId());
  const [isSaved, setIsSaved] = useState(false);

  async function storeNewEntry(fields: EntryFields, photo: DraftPhoto) {
    // Where the phone is now says nothing about an earlier day.
    const location = locationEnabled && fields.localDate === toLocalDate(new Date()) ? 'current' : 'none';
    await dispatch(saveEntry({ id: newEntryId, fields, photo, location, cravingLink }));
    dispatch(showMessage({ kind: 'saved', text: t('form.saved') }));
  }

  async function storeEdit(entry: FoodEntry, fields: EntryFields, photo: DraftPhoto) {
    const changedLocation = draft.hasLocation ? 'current' : 'none';
    const location = draft.hasLocation === initialDraft.hasLocation ? 'keep' : changedLocation;
    await dispatch(
      updateEntry(entry, { fields, photo: photo === initialDraft.photo ? undefined : photo, location }),
    );
    dispatch(showMessage({ kind: 'saved', text: t('form.updated') }));
  }

  const [saveDraft, isSaving] = useExclusiveAction(async (fields: EntryFields, photo: DraftPhoto) => {
    await (editedEntry ? storeEdit(editedEntry, fields, photo) : storeNewEntry(fields, photo));
    playHaptic('success');
    setIsSaved(true);
  }, useWriteErrorHandler());

  return { saveDraft, isSaving, isSaved };
}
