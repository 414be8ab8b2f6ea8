import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore, type Persistor } from 'redux-persist';
import { addBadgeListeners } from '../../features/badges/application/badgeListeners';
import { addCravingListeners } from '../../features/cravings/application/cravingListeners';
import { DiaryRepository } from '../../features/diary/application/DiaryRepository';
import { addPlusListeners } from '../../features/plus/application/plusListeners';
import { addPreferencesListeners } from '../../features/preferences/application/preferencesListeners';
import { addReminderListeners } from '../../features/reminders/application/reminderListeners';
import { RetryingWriter } from '../../shared/storage/RetryingWriter';
import { setWriteFailed } from '../../shared/system/systemSlice';
import type { CoreServices } from '../Services';
import { createRootReducer } from './createRootReducer';
import type { AppDispatch, RootState, ThunkContext } from './storeTypes';

const LISTENER_REGISTRATIONS = [
  addPreferencesListeners,
  addPlusListeners,
  addCravingListeners,
  addReminderListeners,
  addBadgeListeners,
];

/** Resolves with a rehydrated store, and the context that its thunks get. */
export async function createAppStore(services: CoreServices) {
  const writer = new RetryingWriter(services.storage, (hasFailed): void => {
    store.dispatch(setWriteFailed(hasFailed));
  });
  const reducer = await createRootReducer({ storage: services.storage, writer });

  const context: ThunkContext = {
    ...services,
    diaryRepository: new DiaryRepository(services.storage, services.photoStorage),
    writeQueue: new Mutex(),
    persistence: {
      async flush() {
        await persistor.flush();
        await writer.flush();
      },
      async stop() {
        listenerMiddleware.clearListeners();
        persistor.pause();
        await persistor.flush();
        await writer.stop();
        // The lock is never released, so a change that is queued later cannot run.
        await context.writeQueue.acquire();
      },
    },
  };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
  });
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole state on every action. Immer freezes it, and schemas guard storage.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor: Persistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  for (const addListeners of LISTENER_REGISTRATIONS) addListeners(listenerMiddleware.startListening);
  return { store, context };
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>['store'];
