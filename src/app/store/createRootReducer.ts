import { combineReducers } from '@reduxjs/toolkit';
import { backupFormat, backupSlice } from '../../features/backup/application/backupSlice';
import { badgesFormat, badgesSlice } from '../../features/badges/application/badgesSlice';
import { customFoodsFormat, customFoodsSlice } from '../../features/catalog/application/customFoodsSlice';
import { diarySlice } from '../../features/diary/application/diarySlice';
import { recentFoodsFormat, recentFoodsSlice } from '../../features/diary/application/recentFoodsSlice';
import { plusFormat, plusSlice } from '../../features/plus/application/plusSlice';
import { preferencesFormat, preferencesSlice } from '../../features/preferences/application/preferencesSlice';
import { skillsFormat, skillsSlice } from '../../features/skills/application/skillsSlice';
import { streakFormat, streakSlice } from '../../features/streak/application/streakSlice';
import { clockSlice } from '../../shared/date/clockSlice';
import { messageSlice } from '../../shared/messages/messageSlice';
import type { KeyValueStorage } from '../../shared/storage/KeyValueStorage';
import { loadPersistedReducer } from '../../shared/storage/loadPersistedReducer';
import type { RetryingWriter } from '../../shared/storage/RetryingWriter';
import { systemSlice } from '../../shared/system/systemSlice';

/** Rejects if a persisted slice is unreadable, before anything can be written. */
export async function createRootReducer(access: { storage: KeyValueStorage; writer: RetryingWriter }) {
  const [preferences, customFoods, recentFoods, plus, streak, skills, badges, backup] = await Promise.all([
    loadPersistedReducer(preferencesSlice, preferencesFormat, access),
    loadPersistedReducer(customFoodsSlice, customFoodsFormat, access),
    loadPersistedReducer(recentFoodsSlice, recentFoodsFormat, access),
    loadPersistedReducer(plusSlice, plusFormat, access),
    loadPersistedReducer(streakSlice, streakFormat, access),
    loadPersistedReducer(skillsSlice, skillsFormat, access),
    loadPersistedReducer(badgesSlice, badgesFormat, access),
    loadPersistedReducer(backupSlice, backupFormat, access),
  ]);

  return combineReducers({
    preferences,
    customFoods,
    recentFoods,
    plus,
    streak,
    skills,
    badges,
    backup,
    diary: diarySlice.reducer,
    clock: clockSlice.reducer,
    system: systemSlice.reducer,
    message: messageSlice.reducer,
  });
}
