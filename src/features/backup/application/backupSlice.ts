import { createSlice } from '@reduxjs/toolkit';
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
  reducers: {},
  selectors: { selectLastBackupAt: (state) => state.lastBackupAt },
});

export const { selectLastBackupAt } = backupSlice.selectors;
