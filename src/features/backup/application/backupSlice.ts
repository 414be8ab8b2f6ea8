import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';

export const backupFormat = {
  schema: v.object({ lastBackupAt: v.nullable(timestampSchema), isReminderDismissed: v.boolean() }),
};

const initialState: v.InferOutput<typeof backupFormat.schema> = {
  lastBackupAt: null,
  isReminderDismissed: false,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    recordBackup(state, { payload: createdAt }: PayloadAction<string>) {
      state.lastBackupAt = createdAt;
    },
    dismissBackupReminder(state) {
      state.isReminderDismissed = true;
    },
  },
  selectors: {
    selectLastBackupAt: (state) => state.lastBackupAt,
    selectIsReminderEnabled: (state) => state.lastBackupAt === null && !state.isReminderDismissed,
  },
});

export const { recordBackup, dismissBackupReminder } = backupSlice.actions;
export const { selectLastBackupAt, selectIsReminderEnabled } = backupSlice.selectors;
