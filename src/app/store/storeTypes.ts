import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { DiaryRepository } from '../../features/diary/application/DiaryRepository';
import type { CoreServices } from '../Services';
import type { createRootReducer } from './createRootReducer';

/** The extra argument of every thunk and listener. */
export interface ThunkContext extends CoreServices {
  diaryRepository: DiaryRepository;
  /** Serializes diary changes and loads. */
  writeQueue: Mutex;
  persistence: {
    /** Resolves when every persisted slice is stored, and rejects with the storage error otherwise. */
    flush(): Promise<void>;
    /** Removes the listeners and resolves when this store can never write again. */
    stop(): Promise<void>;
  };
}

export type RootState = ReturnType<Awaited<ReturnType<typeof createRootReducer>>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkContext>;
