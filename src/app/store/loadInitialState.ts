import { loadMonths } from '../../features/diary/application/diaryThunks';
import { clearPhotoCache } from '../../features/diary/application/entryPhotos';
import { finishDataDeletion } from '../../features/settings/application/dataDeletion';
import { selectCurrentLocalDate } from '../../shared/date/clockSlice';
import { toMonthKey } from '../../shared/date/localDate';
import { setDeviceLocale } from '../../shared/system/systemSlice';
import type { CoreServices } from '../Services';
import { createAppStore } from './createAppStore';

/** The launch sequence: all that Today needs. If it rejects, it has overwritten nothing and can run again. */
export async function loadInitialState(services: CoreServices) {
  await finishDataDeletion(services);
  const { store, context } = await createAppStore(services);
  store.dispatch(setDeviceLocale(services.system.getLocale()));
  await context.diaryRepository.reconcilePendingOperation();
  await store.dispatch(loadMonths([toMonthKey(selectCurrentLocalDate(store.getState()))]));
  void store.dispatch(clearPhotoCache());
  return { store, context };
}
